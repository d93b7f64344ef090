import type { Documents } from '@/services/device/adapters';
import type { Html } from '@/utils/html';

/** Opens the document in a new tab, where the browser can print it or save it as PDF. */
function openDocument(document: Html): Promise<void> {
  window.open(URL.createObjectURL(new Blob([document.markup], { type: 'text/html' })));
  return Promise.resolve();
}

export function pickBrowserFile(accept = ''): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept });
    input.onchange = () => resolve(input.files?.[0]);
    input.oncancel = () => resolve(undefined);
    input.click();
  });
}

export const documents: Documents = {
  print: openDocument,
  sharePdf: openDocument,
  shareFile({ fileName, contentType, content }) {
    Object.assign(document.createElement('a'), {
      href: `data:${contentType};base64,${content}`,
      download: fileName,
    }).click();
    return Promise.resolve();
  },
  async pick() {
    const file = await pickBrowserFile();
    return file && { name: file.name, byteCount: file.size, formPart: file };
  },
};
