import { Directory, File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';

import type { Photos } from './adapters';
import { downscalePhoto } from './downscalePhoto';
import { files } from './files';
import { toPermissionStatus } from './permissions';

const DIRECTORY_NAME = 'queued-photos';

// The path is built on each use, because iOS moves the document directory when the app is updated.
const getPath = (key: string) => `${DIRECTORY_NAME}/${key}.jpg`;

export const photos: Photos = {
  async requestPermission(source) {
    const request = source === 'camera' ? requestCameraPermissionsAsync : requestMediaLibraryPermissionsAsync;
    return toPermissionStatus(await request());
  },
  async pick(source) {
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
    return asset && (await downscalePhoto(asset)).uri;
  },
  async store(key, uri) {
    new Directory(Paths.document, DIRECTORY_NAME).create({ idempotent: true });
    await new File(uri).copy(new File(Paths.document, getPath(key)), { overwrite: true });
  },
  findStoredUri(key) {
    const file = new File(Paths.document, getPath(key));
    return file.exists ? file.uri : undefined;
  },
  remove: (key) => files.remove(getPath(key)),
  // React Native's FormData streams a file from this descriptor, which the DOM types do not describe.
  createFormPart: (uri) => Promise.resolve({ uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob),
};
