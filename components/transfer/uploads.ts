import type { PreviewImportApiArg } from '@/services/api';
import type { PickedDocument } from '@/services/device/adapters';

export type ImportOptions = Omit<PreviewImportApiArg, 'body'>;

export function buildUpload(file: PickedDocument, options: ImportOptions): PreviewImportApiArg {
  const body = new FormData();
  body.append('file', file.formPart);
  return { ...options, body: body as PreviewImportApiArg['body'] };
}
