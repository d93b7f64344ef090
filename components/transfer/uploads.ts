import { api, type PreviewImportApiArg } from '@/services/api';
import type { PickedDocument } from '@/services/device/adapters';

export type ImportOptions = Omit<PreviewImportApiArg, 'body'>;

// Without this header, axios labels the body as URL-encoded, which Android refuses to send.
function defineUpload(url: string) {
  const headers = { 'Content-Type': 'multipart/form-data' };
  return { query: ({ body, ...params }: PreviewImportApiArg) => ({ url, method: 'POST', body, params, headers }) };
}

export const { usePreviewImportMutation, useRunImportMutation } = api.enhanceEndpoints({
  endpoints: { previewImport: defineUpload('/imports/preview'), runImport: defineUpload('/imports') },
});

export function buildUpload(file: PickedDocument, options: ImportOptions): PreviewImportApiArg {
  const body = new FormData();
  body.append('file', file.formPart);
  return { ...options, body: body as PreviewImportApiArg['body'] };
}
