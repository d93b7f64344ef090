import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Linking } from 'react-native';

import { buildProfile, createMemoryServer, ProblemError, type MemoryServer } from '@/dev/memoryServer';
import { createCollaborationState } from '@/dev/memoryServer/collaboration';
import { addBatch } from '@/dev/memoryServer/crop';
import { photos } from '@/services/device/photos';
import { readEntries } from '@/services/outbox';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

jest.mock('expo-image-picker');
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const picker = jest.mocked(ImagePicker);
const resize = jest.fn();
const cachedPhoto = new File(Paths.cache, 'downscaled.jpg');

function setPermission(granted: boolean, canAskAgain = true) {
  const response = { granted, canAskAgain, status: granted ? 'granted' : 'denied' } as ImagePicker.PermissionResponse;
  picker.requestCameraPermissionsAsync.mockResolvedValue(response);
  picker.requestMediaLibraryPermissionsAsync.mockResolvedValue(response);
}

function setCameraImage(width: number, height: number) {
  picker.launchCameraAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///camera.heic', width, height }],
  });
}

beforeEach(() => {
  jest.clearAllMocks();
  setPermission(true);
  setCameraImage(8000, 6000);
  cachedPhoto.create({ overwrite: true });
  const saveAsync = () => Promise.resolve({ uri: cachedPhoto.uri });
  const context = { resize, renderAsync: () => Promise.resolve({ saveAsync }) };
  jest.mocked(ImageManipulator).manipulate.mockReturnValue(context as never);
});

async function openNote() {
  const server = createMemoryServer(buildProfile());
  addBatch(server);
  await renderApp({ server });
  await openTab('Crop');
  await pressButton(/B-1001/);
  await pressButton(/Note or photo/);
  return server;
}

async function saveNoteWithPhoto() {
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 1' });
  await pressButton('Save');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Remove photo 1' })).toBeNull());
}

function listUploadedKeys(server: MemoryServer) {
  return [...server.getState(createCollaborationState).photoKeys];
}

async function waitForEmptyOutbox() {
  await waitFor(async () => expect(await readEntries()).toEqual([]));
}

test.each([
  { width: 8000, height: 6000, expectedCalls: [[{ width: 2048 }]] },
  { width: 6000, height: 8000, expectedCalls: [[{ height: 2048 }]] },
  { width: 1600, height: 1200, expectedCalls: [] },
])('a photo of $width × $height is saved with at most 2048 pixels a side', async ({ width, height, expectedCalls }) => {
  setCameraImage(width, height);

  expect(await photos.pick('camera')).toBe(cachedPhoto.uri);
  expect(resize.mock.calls).toEqual(expectedCalls);
});

test('a denied camera is explained, and can be allowed on the spot', async () => {
  setPermission(false);
  await openNote();

  await pressButton('Take a photo');
  expect(await screen.findByText('The camera is off')).toBeOnTheScreen();
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  setPermission(true);
  await pressButton('Allow camera');

  expect(await screen.findByRole('button', { name: 'Remove photo 1' })).toBeOnTheScreen();
});

test("a library that is denied for good leads to the phone's settings", async () => {
  setPermission(false, false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await openNote();

  await pressButton('Choose a photo');
  await pressButton('Open settings');

  expect(screen.getByText(/Turn on Photos for Growbench/)).toBeOnTheScreen();
  expect(openSettings).toHaveBeenCalled();
});

test('a photo is uploaded as multipart from its file, before the note that names it', async () => {
  // Node.js's FormData turns React Native's file descriptor into text, so it is read as it is appended.
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const server = await openNote();

  await saveNoteWithPhoto();
  await waitForEmptyOutbox();

  const [key] = listUploadedKeys(server);
  expect(appendPart).toHaveBeenCalledWith('file', {
    uri: `${Paths.document.uri}queued-photos/${key}.jpg`,
    name: 'photo.jpg',
    type: 'image/jpeg',
  });
  expect(server.listCalls('recordBatchEvent')[0]?.batchEventInput.photoKeys).toEqual([key]);
  expect(server.calls.map(({ name }) => name).filter((name) => /^(upload|record)/.test(name))).toEqual([
    'uploadPhoto',
    'recordBatchEvent',
  ]);
  await waitFor(() => expect(photos.findStoredUri(key!)).toBeUndefined());
});

test('a photo attached offline is uploaded once after a restart with an emptied cache directory', async () => {
  const server = await openNote();
  server.isReachable = false;
  await saveNoteWithPhoto();

  await screen.unmount();
  cachedPhoto.delete();
  server.isReachable = true;
  await renderApp({ server, signsIn: false });
  await waitForEmptyOutbox();

  expect(server.listCalls('uploadPhoto')).toHaveLength(1);
  expect(server.listCalls('recordBatchEvent')[0]?.batchEventInput.photoKeys).toEqual(listUploadedKeys(server));
});

test("a photo stays queued while the server's storage is unavailable", async () => {
  const server = await openNote();
  server.handle('uploadPhoto', () => {
    throw new ProblemError(503, 'media.storage_unavailable');
  });

  await saveNoteWithPhoto();
  await waitFor(() => expect(server.listCalls('uploadPhoto').length).toBeGreaterThan(1));

  const entries = await readEntries();
  expect(entries.map(({ failure }) => failure)).toEqual([undefined, undefined]);
  expect(photos.findStoredUri(entries[0]!.clientId)).toBeDefined();
  expect(server.listCalls('recordBatchEvent')).toEqual([]);
});

test('a queued photo whose file is gone is reported instead of being retried', async () => {
  const server = await openNote();
  server.isReachable = false;
  await saveNoteWithPhoto();

  await photos.remove((await readEntries())[0]!.clientId);

  expect(await screen.findByText(/This photo can't be read/)).toBeOnTheScreen();
});
