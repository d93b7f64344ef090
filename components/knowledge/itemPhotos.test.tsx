import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { buildProfile, createMemoryServer, ProblemError, type MemoryServer } from '@/dev/memoryServer';
import { createCollaborationState } from '@/dev/memoryServer/collaboration';
import { addKnowledgeItem } from '@/dev/memoryServer/knowledge';
import { photos } from '@/services/device/photos';
import { API_URL, openTab, pressButton, renderApp } from '@/test/renderApp';

async function openItem(server: MemoryServer) {
  const pickingPhotos: typeof photos = {
    ...photos,
    requestPermission: () => Promise.resolve('granted'),
    pick: () => Promise.resolve('file:///picked.jpg'),
  };
  await renderApp({ server, adapters: { photos: pickingPhotos } });
  await openTab('Me');
  await pressButton(/Knowledge bank/);
  await pressButton(/Safe use of hedge trimmers/);
}

/** Opens the editor of an item with two photos, removes the first and takes a new one. */
async function replaceFirstPhoto() {
  const server = createMemoryServer(buildProfile('admin'));
  const item = addKnowledgeItem(server, { photoKeys: ['removed', 'retained'] });
  server.handle('updateKnowledgeItem', () => item);
  await openItem(server);
  await pressButton('More');
  await pressButton(/Edit/);
  await fireEvent.press(await screen.findByRole('radio', { name: 'Small correction' }));
  await pressButton('Remove photo 1');
  await pressButton('Take a photo');
  await screen.findByRole('button', { name: 'Remove photo 2' });
  return server;
}

test("an item's photos are cached on disk for offline reading, and are shown on the item", async () => {
  const prefetch = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);
  const server = createMemoryServer(buildProfile());
  addKnowledgeItem(server, { photoKeys: ['guard'] });

  await openItem(server);

  expect(await screen.findByRole('button', { name: 'Open photo 1' })).toBeOnTheScreen();
  expect(prefetch).toHaveBeenCalledWith([`${API_URL}/media/guard?size=thumbnail`, `${API_URL}/media/guard?size=full`], {
    cachePolicy: 'disk',
    headers: { Authorization: 'Bearer member-token' },
  });
});

test('saving uploads only the new photo, in the knowledge scope', async () => {
  const appendPart = jest.spyOn(FormData.prototype, 'append');
  const server = await replaceFirstPhoto();

  await pressButton('Save');

  await waitFor(() => expect(server.listCalls('updateKnowledgeItem')).toHaveLength(1));
  const uploadedKeys = [...server.getState(createCollaborationState).photoKeys];
  expect(uploadedKeys).toHaveLength(1);
  expect(appendPart).toHaveBeenCalledWith('scope', 'knowledge');
  expect(server.listCalls('updateKnowledgeItem')[0]?.updateKnowledgeItemInput.photoKeys).toEqual([
    'retained',
    ...uploadedKeys,
  ]);
});

test('a refused upload saves nothing and leaves the photos in the form', async () => {
  const server = await replaceFirstPhoto();
  server.handle('uploadPhoto', () => {
    throw new ProblemError(422, 'media.unreadable');
  });

  await pressButton('Save');

  expect(await screen.findByText(/This photo can't be read/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Remove photo 2' })).toBeOnTheScreen();
  expect(server.listCalls('updateKnowledgeItem')).toEqual([]);
});
