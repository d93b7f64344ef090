import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { addKnowledgeItem } from '@/dev/memoryServer/knowledge';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

async function openBank() {
  await openTab('Me');
  await pressButton(/Knowledge bank/);
}

test('search matches words of the text, in any order', async () => {
  const server = createMemoryServer(buildProfile());
  addKnowledgeItem(server);
  addKnowledgeItem(server, { title: { en: 'Working in heat' }, body: { en: 'Drink water in the shade.' } });
  await renderApp({ server });
  await openBank();
  await screen.findByText('Safe use of hedge trimmers');

  await fillField('Search instructions', 'SHADE water');

  await waitFor(() => expect(screen.queryByText('Safe use of hedge trimmers')).toBeNull());
  expect(screen.getByText('Working in heat')).toBeOnTheScreen();
});

test('an offline acknowledgement keeps the version shown, and the newer version asks again', async () => {
  const server = createMemoryServer(buildProfile());
  const item = addKnowledgeItem(server);
  const { socket } = await renderApp({ server });
  await openBank();
  await pressButton(/Safe use of hedge trimmers/);
  server.isReachable = false;
  await pressButton('Acknowledge');
  await screen.findByText(/^Acknowledged on .* waiting to send$/);

  item.version = 2;
  server.isReachable = true;
  await act(() => socket.deliver('data:changed', { tags: ['Knowledge'] }));

  expect(await screen.findByText('This has changed since you last acknowledged it')).toBeOnTheScreen();
  await waitFor(() =>
    expect(server.listCalls('acknowledgeItem')).toMatchObject([{ acknowledgementInput: { version: 1 } }]),
  );
});

test('an edit is not saved until the admin says whether it is a new version', async () => {
  const server = createMemoryServer(buildProfile('admin'));
  const item = addKnowledgeItem(server);
  server.handle('updateKnowledgeItem', () => item);
  await renderApp({ server });
  await openBank();
  await pressButton(/Safe use of hedge trimmers/);
  await pressButton('More');
  await pressButton(/Edit/);

  await pressButton('Save');
  await screen.findByText('This is required');
  await fireEvent.press(screen.getByRole('radio', { name: 'New version' }));
  await pressButton('Save');

  await waitFor(() =>
    expect(server.listCalls('updateKnowledgeItem')).toMatchObject([
      { updateKnowledgeItemInput: { isNewVersion: true, baseRevision: 1 } },
    ]),
  );
});
