import { cleanup, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, ProblemError, type MemoryServer } from '@/dev/memoryServer';
import { createDirectoryState } from '@/dev/memoryServer/accounts';
import { addKnowledgeItem } from '@/dev/memoryServer/knowledge';
import { addAssignment, addPlanningRoutes, createPlanningState } from '@/dev/memoryServer/planning';
import { fillField, pickNativeDate, pressButton, renderApp } from '@/test/renderApp';
import { addDays, getDateInZone } from '@/utils/dates';

function createServer(profile = buildProfile()) {
  const server = createMemoryServer(profile);
  addAssignment(server, { targetQty: 2000 });
  return { server, ...server.getState(createPlanningState) };
}

async function openRecordForm() {
  await pressButton(/^Potting/);
  await fireEvent.press(await screen.findByRole('tab', { name: 'Already done' }));
}

async function openCrewForm() {
  await pressButton(/^Work done/);
  await fireEvent.press(await screen.findByRole('tab', { name: 'My team' }));
  await pressButton('Log work');
}

async function saveQuantity(quantity: string) {
  await fillField('Quantity', quantity);
  await pressButton('Save');
}

async function restartApp(server: MemoryServer, isReachable: boolean) {
  await cleanup();
  server.isReachable = isReachable;
  await renderApp({ server, signsIn: false });
}

async function startAppOffline(server: MemoryServer) {
  await renderApp({ server });
  await screen.findByText('Potting');
  await restartApp(server, false);
}

test.each([
  ['nl', 'Al gedaan', 'Aantal', 'Opslaan'],
  ['pl', 'Już zrobione', 'Ilość', 'Zapisz'],
] as const)('a decimal comma typed in %s is stored as 2.5', async (language, modeLabel, quantityLabel, saveLabel) => {
  const { server, entries } = createServer(buildProfile('worker', { language }));
  await renderApp({ server });
  await pressButton(/^Potting/);
  await fireEvent.press(await screen.findByRole('tab', { name: modeLabel }));

  await fillField(quantityLabel, '2,5');
  await pressButton(saveLabel);

  await waitFor(() => expect(entries).toMatchObject([{ qty: 2.5 }]));
});

test('work logged offline counts towards the target at once, and is sent after a restart', async () => {
  const { server, entries } = createServer();
  await startAppOffline(server);

  await openRecordForm();
  await saveQuantity('120');
  expect(await screen.findByText('120 of 2,000 pots')).toBeOnTheScreen();
  await restartApp(server, true);

  await waitFor(() => expect(entries).toMatchObject([{ qty: 120 }]));
  expect(await screen.findByText('120 of 2,000 pots')).toBeOnTheScreen();
});

test('a running activity survives a restart', async () => {
  const { server } = createServer();
  await renderApp({ server });
  await pressButton(/^Potting/);
  await pressButton('Start');
  await screen.findByText(/^Started today/);

  await restartApp(server, false);

  expect(await screen.findByRole('button', { name: 'Finish' })).toBeOnTheScreen();
});

test('offline, the safety item opens first and its acknowledgement is sent before the entry', async () => {
  const { server, activityTypes, entries } = createServer();
  activityTypes[0]!.safetyItemIds = [addKnowledgeItem(server).id];
  await startAppOffline(server);

  await pressButton(/^Potting/);
  await pressButton('Acknowledge');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Already done' }));
  await saveQuantity('10');
  await screen.findByText('10 of 2,000 pots');
  await restartApp(server, true);

  await waitFor(() => expect(entries).toHaveLength(1));
  const writeNames = ['acknowledgeItem', 'createActivityEntry'];
  expect(server.calls.map(({ name }) => name).filter((name) => writeNames.includes(name))).toEqual(writeNames);
});

test('an entry waits while the acknowledgement that it needs is rejected', async () => {
  const { server, activityTypes } = createServer();
  activityTypes[0]!.safetyItemIds = [addKnowledgeItem(server).id];
  server.handle('acknowledgeItem', () => {
    throw new ProblemError(422, 'common.invalid');
  });
  await startAppOffline(server);
  await pressButton(/^Potting/);
  await pressButton('Acknowledge');
  await fireEvent.press(await screen.findByRole('tab', { name: 'Already done' }));
  await saveQuantity('10');
  await screen.findByText('10 of 2,000 pots');

  await restartApp(server, true);

  await screen.findByText("1 entry couldn't be sent");
  expect(server.listCalls('createActivityEntry')).toEqual([]);
});

test('a rejected entry is edited and sent again', async () => {
  const { server, entries } = createServer();
  server.handle('createActivityEntry', () => {
    throw new ProblemError(422, 'common.invalid');
  });
  await renderApp({ server });
  await openRecordForm();
  await saveQuantity('120');
  await pressButton('View');
  addPlanningRoutes(server);

  await pressButton(/^Edit/);
  await saveQuantity('12');

  await waitFor(() => expect(entries).toMatchObject([{ qty: 12 }]));
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Discard' })).toBeNull());
});

test("choosing planned work fills in a crew's people and times", async () => {
  const server = createMemoryServer(buildProfile('supervisor'));
  const { colleagues } = server.getState(createDirectoryState);
  colleagues.push({ ...server.profile.member, id: 'ion', displayName: 'Ion', hasAccount: false });
  const date = addDays(getDateInZone(Date.now(), server.profile.organization.timeZone), -1);
  addAssignment(server, { memberIds: ['ion'], date, start: '07:00', durationMin: 240 });
  await renderApp({ server });
  await openCrewForm();
  await pressButton(/^Date/);
  await pickNativeDate(new Date(`${date}T12:00`));

  await fireEvent.press(await screen.findByRole('checkbox', { name: '07:00 · Potting' }));

  for (const name of ['People: Ion', 'From: 07:00', 'To: 11:00']) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

test("a supervisor logs a crew's work offline as one shared quantity", async () => {
  const { server } = createServer(buildProfile('supervisor'));
  const colleague = { ...server.profile.member, roles: ['worker' as const], hasAccount: false };
  const { colleagues } = server.getState(createDirectoryState);
  colleagues.push({ ...colleague, id: 'ion', displayName: 'Ion' }, { ...colleague, id: 'bram', displayName: 'Bram' });
  await startAppOffline(server);
  await openCrewForm();

  await pressButton(/^People/);
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Ion/ }));
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Bram/ }));
  await pressButton('Done');
  await pressButton(/^Activity/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Potting/ }));
  await saveQuantity('600');
  await screen.findByText('Potting · 2 people');
  await restartApp(server, true);

  await waitFor(() =>
    expect(server.listCalls('createActivityEntry')).toMatchObject([
      { createActivityEntryInput: { memberIds: ['ion', 'bram'], qty: 600 } },
    ]),
  );
});

test('a supervisor logs work for a deactivated member of their area, without a briefing', async () => {
  const { server, activityTypes } = createServer(buildProfile('supervisor'));
  activityTypes[0]!.safetyItemIds = [addKnowledgeItem(server).id];
  const colleague = { ...server.profile.member, roles: ['worker' as const], hasAccount: false, active: false };
  const { colleagues } = server.getState(createDirectoryState);
  colleagues.push(
    { ...colleague, id: 'ion', displayName: 'Ion' },
    { ...colleague, id: 'bram', displayName: 'Bram', areaIds: ['other'] },
  );
  await renderApp({ server });
  await openCrewForm();

  await pressButton(/^People/);
  await fireEvent.press(await screen.findByRole('checkbox', { name: /Ion/ }));
  expect(screen.queryByRole('checkbox', { name: /Bram/ })).toBeNull();
  await pressButton('Done');
  await pressButton(/^Activity/);
  await fireEvent.press(await screen.findByRole('radio', { name: /Potting/ }));
  await saveQuantity('600');

  await waitFor(() =>
    expect(server.listCalls('createActivityEntry')).toMatchObject([
      { createActivityEntryInput: { memberIds: ['ion'] } },
    ]),
  );
});
