import { act, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { scanCode, setCameraPermission } from '@/test/camera';
import { seedReviewList } from '@/test/collaboration';
import { openTab, pressButton, renderApp } from '@/test/renderApp';

import { mergeLists } from './items';

const colleaguesMark = { status: 'done', memberId: 'colleague', at: '2027-02-01T08:00:00Z', version: 1 } as const;

async function navigateToList() {
  await openTab('Crop');
  await pressButton(/^Review lists/);
  await pressButton(/Spring count/);
  await screen.findByRole('button', { name: 'Scan a label' });
}

async function openList() {
  const server = createMemoryServer(buildProfile());
  const list = seedReviewList(server);
  const { socket } = await renderApp({ server });
  await navigateToList();
  return { server, socket, list, firstItem: list.items[0]! };
}

test("a colleague's mark arrives through the list's room", async () => {
  const { socket, list, firstItem } = await openList();
  expect(socket.rooms).toContain(`reviewlist:${list.id}`);

  await act(() => socket.deliver('reviewlist:item', { ...firstItem, ...colleaguesMark }));

  expect(await screen.findByText('1 of 2 done')).toBeOnTheScreen();
});

test('a mark that was missed while the socket was down shows after reconnecting', async () => {
  const { socket, firstItem } = await openList();
  await act(() => socket.close());
  Object.assign(firstItem, colleaguesMark);

  await act(() => socket.connect());

  expect(await screen.findByText('1 of 2 done', {}, { timeout: 3000 })).toBeOnTheScreen();
});

test('a response does not undo a newer event', () => {
  const received = seedReviewList(createMemoryServer(buildProfile()));
  const cached = { ...received, items: received.items.map((item) => ({ ...item, ...colleaguesMark })) };

  expect(mergeLists(cached, received).items[0]).toMatchObject(colleaguesMark);
});

test('a list that was never opened can be worked offline after a restart', async () => {
  const server = createMemoryServer(buildProfile());
  const list = seedReviewList(server);
  await renderApp({ server });
  await waitFor(() => expect(server.listCalls('getReviewList')).not.toEqual([]));
  await openTab('Crop');
  await screen.unmount();
  server.isReachable = false;
  await renderApp({ server, signsIn: false });

  await navigateToList();
  await pressButton('Skip');
  expect(await screen.findByText(/^Skipped .* waiting to send$/)).toBeOnTheScreen();
  server.isReachable = true;

  await waitFor(() => expect(list.items.map(({ status }) => status)).toEqual(['open', 'skipped']));
});

test("scanning a batch's label opens it on the list", async () => {
  setCameraPermission('granted');
  const { server, firstItem } = await openList();

  await pressButton('Scan a label');
  await scanCode(`org:${server.profile.organization.id}:batch:${firstItem.batchId}`);
  await pressButton('The count is right');

  await waitFor(() => expect(firstItem.status).toBe('done'));
});
