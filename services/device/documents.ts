import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents } from './adapters';

const MARGIN_POINTS = 42;
// iOS takes page margins from this option, and Android from the document's @page rule.
const A4_PAGE = {
  width: 595,
  height: 842,
  margins: { top: MARGIN_POINTS, right: MARGIN_POINTS, bottom: MARGIN_POINTS, left: MARGIN_POINTS },
};

function createCacheFile(fileName: string): File {
  const file = new File(Paths.cache, fileName.replace(/[\\/:*?"<>|%#[\]{}^`]/g, '-'));
  if (file.exists) file.delete();
  return file;
}

export const documents: Documents = {
  async print(document, pageSize = A4_PAGE) {
    // iOS rejects when the user closes the print dialog.
    await printAsync({ html: document.markup, ...pageSize }).catch((error: { code?: string }) => {
      if (error.code !== 'ERR_PRINT_INCOMPLETE') throw new Error('Printing failed', { cause: error });
    });
  },
  async sharePdf(document, fileName, pageSize = A4_PAGE) {
    const { uri } = await printToFileAsync({ html: document.markup, ...pageSize });
    const file = createCacheFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareFile({ fileName, contentType, content }) {
    const file = createCacheFile(fileName);
    file.write(content, { encoding: 'base64' });
    await shareAsync(file.uri, { mimeType: contentType });
  },
  async pick() {
    const asset = (await getDocumentAsync()).assets?.[0];
    if (!asset) return undefined;
    // React Native's FormData streams a file from this descriptor, which the DOM types do not describe.
    const descriptor = { uri: asset.uri, name: asset.name, type: asset.mimeType ?? 'application/octet-stream' };
    return { name: asset.name, byteCount: asset.size ?? 0, formPart: descriptor as unknown as Blob };
  },
};
