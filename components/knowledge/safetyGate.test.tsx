import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { addKnowledgeItem, createKnowledgeState } from '@/dev/memoryServer/knowledge';
import { addAssignment, createPlanningState } from '@/dev/memoryServer/planning';
import { pressButton, renderApp } from '@/test/renderApp';

/** Today's assignment requires one safety item for each title. */
function createServerWithItems(...titles: string[]) {
  const server = createMemoryServer(buildProfile());
  addAssignment(server);
  const items = titles.map((en) => addKnowledgeItem(server, { title: { en } }));
  server.getState(createPlanningState).activityTypes[0]!.safetyItemIds = items.map(({ id }) => id);
  const listAcknowledgedIds = () => server.getState(createKnowledgeState).acknowledgements.map(({ itemId }) => itemId);
  return { server, itemIds: items.map(({ id }) => id), listAcknowledgedIds };
}

test('each required item opens in turn before the activity starts', async () => {
  const { server, itemIds, listAcknowledgedIds } = createServerWithItems('Gloves', 'Ladders', 'Sprays');
  await renderApp({ server });
  await pressButton(/^Potting/);

  for (const [index, name] of ['Gloves', 'Ladders', 'Sprays'].entries()) {
    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
    expect(screen.getByText(`Instruction ${index + 1} of 3`)).toBeOnTheScreen();
    await screen.findByRole('button', { name: 'Acknowledge', disabled: false });
    await pressButton('Acknowledge');
  }
  await waitFor(() => expect(screen.queryByText('Read this first')).toBeNull());
  await pressButton('Start');

  expect(await screen.findByText(/^Started today/)).toBeOnTheScreen();
  await waitFor(() => expect(listAcknowledgedIds()).toEqual(itemIds));
});

test('a double tap does not acknowledge the next item', async () => {
  const { server, itemIds, listAcknowledgedIds } = createServerWithItems('Gloves', 'Ladders');
  await renderApp({ server });
  await pressButton(/^Potting/);

  await pressButton('Acknowledge');
  await screen.findByText('Instruction 2 of 2');
  await pressButton('Acknowledge');

  await screen.findByRole('button', { name: 'Acknowledge', disabled: false });
  expect(screen.getByRole('heading', { name: 'Ladders' })).toBeOnTheScreen();
  await waitFor(() => expect(listAcknowledgedIds()).toEqual([itemIds[0]]));
});

test('after closing the gate midway, starting opens only the remaining item', async () => {
  const { server, itemIds, listAcknowledgedIds } = createServerWithItems('Gloves', 'Ladders');
  await renderApp({ server });
  await pressButton(/^Potting/);
  await pressButton('Acknowledge');
  await screen.findByText('Instruction 2 of 2');
  await pressButton('Close');

  await pressButton('Start');

  expect(await screen.findByRole('heading', { name: 'Ladders' })).toBeOnTheScreen();
  expect(screen.queryByText(/^Instruction \d/)).toBeNull();
  expect(screen.queryByText(/^Started today/)).toBeNull();
  await pressButton('Acknowledge');
  expect(await screen.findByText(/^Started today/)).toBeOnTheScreen();
  await waitFor(() => expect(listAcknowledgedIds()).toEqual(itemIds));
});
