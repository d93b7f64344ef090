import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { createUpdatesState } from '@/dev/memoryServer/updates';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

function createServerWithUpdate() {
  const server = createMemoryServer(buildProfile());
  server.getState(createUpdatesState).updates.push({
    id: 'update-1',
    senderName: 'Sanne de Wit',
    title: { en: 'Frost tonight' },
    body: { en: 'Close the tunnels.' },
    requiresAck: true,
    allowsReply: true,
    createdAt: '2027-01-04T08:00:00Z',
    isOpen: true,
  });
  return server;
}

async function openUpdate() {
  const server = createServerWithUpdate();
  await renderApp({ server });
  await openTab('Inbox');
  await openTab('Updates');
  await pressButton(/Frost tonight/);
  await waitFor(() => expect(server.listCalls('markUpdateRead')).toHaveLength(1));
  return server;
}

test('the Inbox opens on the updates when only they are new', async () => {
  await renderApp({ server: createServerWithUpdate() });
  await screen.findByRole('tab', { name: 'Inbox, 1 new' });
  await openTab('Inbox');
  await openTab('Notifications');
  await openTab('Today');

  await openTab('Inbox');

  expect(await screen.findByText('Frost tonight')).toBeOnTheScreen();
});

test('opening an update does not acknowledge it', async () => {
  const server = await openUpdate();

  expect(await screen.findByRole('button', { name: 'Acknowledge' })).toBeEnabled();
  expect(server.listCalls('acknowledgeUpdate')).toEqual([]);
});

test('a reply that cannot be sent stays in its field', async () => {
  const server = await openUpdate();
  await pressButton('Reply');
  await fillField('Your reply', 'I can stay until six');
  server.isReachable = false;

  await pressButton('Send');

  expect(await screen.findByText('You need a connection to save this')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('I can stay until six')).toBeOnTheScreen();
});
