import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { formatBadgeCode } from '@/components/clock';
import { buildProfile, createMemoryServer, ORG_ID } from '@/dev/memoryServer';
import { createClockRecords } from '@/dev/memoryServer/clock';
import { scanCode, setCameraPermission } from '@/test/camera';
import { pressButton, renderApp } from '@/test/renderApp';

const BADGE_ID = '00000000-0000-4000-8000-0000000000b1';
const REVOKED_BADGE_ID = '00000000-0000-4000-8000-0000000000b2';

async function renderCrew({ minutesClockedIn }: { minutesClockedIn?: number } = {}) {
  setCameraPermission('granted');
  const server = createMemoryServer(buildProfile('supervisor'));
  const { events, roster } = server.getState(createClockRecords);
  roster.members.push(
    { memberId: 'ion', displayName: 'Ion Popa', badgeId: BADGE_ID },
    { memberId: 'luis', displayName: 'Luis Herrera' },
  );
  roster.crews.push({ id: 'crew', name: 'Crew A', memberIds: ['ion', 'luis', 'outsider'] });
  if (minutesClockedIn !== undefined) {
    const at = new Date(Date.now() - minutesClockedIn * 60_000).toISOString();
    events.push({ id: 'open', memberId: 'ion', kind: 'in', at, receivedAt: at, manual: true, flags: [] });
  }
  await renderApp({ server });
  await pressButton(/^Crew/);
  await screen.findByText('Ion Popa');
  return server;
}

const selectCrew = () => fireEvent.press(screen.getByRole('checkbox', { name: 'Crew A (2)' }));

test('clocking a crew in skips those who are in already', async () => {
  const server = await renderCrew({ minutesClockedIn: 0 });

  await selectCrew();
  await pressButton('Clock in (1)');

  await waitFor(() => expect(server.listCalls('recordCrewClockEvent')).toMatchObject([{ memberId: 'luis' }]));
});

test('a crew clocked offline shows as pending', async () => {
  const server = await renderCrew();
  server.isReachable = false;

  await selectCrew();
  await pressButton('Clock in (2)');

  await waitFor(() => expect(screen.getAllByText(/^In since .* waiting to send$/)).toHaveLength(2));
});

test('offline, clocking a crew out includes members stored as clocked out', async () => {
  const server = await renderCrew();
  await screen.unmount();
  server.isReachable = false;
  await renderApp({ server, signsIn: false });
  await pressButton(/^Crew/);
  await screen.findByText(/this list may be out of date/);

  await selectCrew();
  await pressButton('Clock out (2)');

  await waitFor(() => expect(screen.getAllByText('Clocked out · waiting to send')).toHaveLength(2));
});

test('offline, a crew is not clocked in twice from the same phone', async () => {
  const server = await renderCrew();
  server.isReachable = false;
  await selectCrew();
  await pressButton('Clock in (2)');
  await screen.findByText(/this list may be out of date/);
  await screen.findByRole('button', { name: 'Scan badges' });

  await selectCrew();

  expect(screen.getByRole('button', { name: 'Clock in (0)' })).toBeDisabled();
});

test('a scanned badge travels with the event', async () => {
  const server = await renderCrew();

  await pressButton('Scan badges');
  await scanCode(formatBadgeCode(ORG_ID, BADGE_ID));
  await pressButton('Clock in (1)');

  await waitFor(() =>
    expect(server.listCalls('recordCrewClockEvent')).toMatchObject([
      { memberId: 'ion', crewClockEventInput: { badgeId: BADGE_ID } },
    ]),
  );
});

test.each([
  ['Log work', 'Log work for a crew'],
  ['Safety briefing', 'No safety instructions yet'],
])('"%s" opens its screen', async (buttonName, expectedText) => {
  await renderCrew();

  await selectCrew();
  await pressButton(buttonName);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a revoked badge picks nobody', async () => {
  await renderCrew();

  await pressButton('Scan badges');
  await scanCode(formatBadgeCode(ORG_ID, REVOKED_BADGE_ID));

  expect(await screen.findByText(/This badge was revoked/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Pick from the list' })).toBeOnTheScreen();
});

test('a crew member’s forgotten clock-out is asked about instead of being closed now', async () => {
  const server = await renderCrew({ minutesClockedIn: 24 * 60 });

  await selectCrew();
  await pressButton('Clock out (1)');

  expect(await screen.findByText('Finishing now, or starting a new shift?')).toBeOnTheScreen();
  expect(server.listCalls('recordCrewClockEvent')).toEqual([]);
});
