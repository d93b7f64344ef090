import type { PermissionStatus, Photos } from '@/services/device/adapters';
import { downscalePhoto } from '@/services/device/downscalePhoto';

import { pickBrowserFile } from './documents';

const KEY_PREFIX = 'dev:photo:';

const readBlob = async (uri: string) => (await fetch(uri)).blob();

function convertToDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** Both sources open the file chooser. Set localStorage's "dev:camera" to "blocked" for the denied state. */
export const photos: Photos = {
  requestPermission: () => Promise.resolve((localStorage.getItem('dev:camera') ?? 'granted') as PermissionStatus),
  async pick() {
    const file = await pickBrowserFile('image/*');
    if (!file) return undefined;
    const { width, height } = await createImageBitmap(file);
    return (await downscalePhoto({ uri: URL.createObjectURL(file), width, height })).uri;
  },
  store: async (key, uri) => localStorage.setItem(KEY_PREFIX + key, await convertToDataUrl(await readBlob(uri))),
  findStoredUri: (key) => localStorage.getItem(KEY_PREFIX + key) ?? undefined,
  remove: (key) => Promise.resolve(localStorage.removeItem(KEY_PREFIX + key)),
  createFormPart: readBlob,
};
