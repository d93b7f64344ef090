import { act, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import { AREA_ID, buildProfile, createMemoryServer, ORG_ID, ProblemError } from '@/dev/memoryServer';
import { createClockRecords } from '@/dev/memoryServer/clock';
import { scanCode, setCameraPermission } from '@/test/camera';
import { pressButton, renderApp } from '@/test/renderApp';

const SITE_ID = '00000000-0000-4000-8000-0000000000a1';
const SITE_CODE = `org:${ORG_ID}:site:${SITE_ID}:0123456789abcdef`;
const HOUR_MS = 3_600_000;

async function renderClock({ hoursClockedIn }: { hoursClockedIn?: number } = {}) {
  const server = createMemoryServer(buildProfile());
  const { events, sites } = server.getState(createClockRecords);
  sites.push({ id: SITE_ID, areaId: AREA_ID, name: 'Tunnel gate' });
  if (hoursClockedIn) {
    const at = new Date(Date.now() - hoursClockedIn * HOUR_MS).toISOString();
    events.push({
      id: 'open',
      memberId: server.profile.member.id,
      kind: 'in',
      at,
      receivedAt: at,
      manual: true,
      flags: [],
    });
  }
  await renderApp({ server });
  await screen.findByRole('button', { name: 'Scan' });
  return { server, events };
}

test('30 scanner callbacks record one event', async () => {
  setCameraPermission('granted');
  const { server } = await renderClock();
  await pressButton('Scan');
  const { onBarcodeScanned } = (await screen.findByTestId('camera')).props as {
    onBarcodeScanned: (result: object) => void;
  };

  await act(() =>
    Array.from({ length: 30 }, () => onBarcodeScanned({ data: SITE_CODE, nativeEvent: { data: SITE_CODE } })),
  );

  await waitFor(() => expect(screen.queryByText(/waiting to send/)).toBeNull());
  expect((await screen.findAllByText('Clocked in · Tunnel gate'))[0]).toBeOnTheScreen();
  expect(server.listCalls('recordClockEvent')).toHaveLength(1);
});

test('another organization’s code is refused offline, and nothing is queued', async () => {
  setCameraPermission('granted');
  const { server } = await renderClock();
  server.isReachable = false;

  await pressButton('Scan');
  await scanCode(SITE_CODE.replace(ORG_ID, SITE_ID));

  expect(await screen.findByText('This code belongs to another organization')).toBeOnTheScreen();
  expect(screen.queryByText(/waiting to send/, { includeHiddenElements: true })).toBeNull();
});

test('a denied camera offers manual clocking', async () => {
  setCameraPermission('denied');
  const { events } = await renderClock();

  await pressButton('Scan');
  await screen.findByText('The camera is off');
  await pressButton('Clock in without scanning');

  await waitFor(() => expect(events).toMatchObject([{ kind: 'in', manual: true }]));
});

test('a denied camera can be asked for again', async () => {
  setCameraPermission('denied');
  await renderClock();
  await pressButton('Scan');
  await screen.findByText('The camera is off');

  setCameraPermission('granted');
  await pressButton('Allow camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
  expect(Camera.requestCameraPermissionsAsync).toHaveBeenCalled();
});

test('a camera that is denied for good leads to the phone’s settings', async () => {
  setCameraPermission('blocked');
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderClock();

  await pressButton('Scan');
  await pressButton('Open settings');

  expect(openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Clock in without scanning' })).toBeOnTheScreen();
});

test('a scan on the day after a forgotten clock-out stores a typed finish and a new start', async () => {
  setCameraPermission('granted');
  const { server } = await renderClock({ hoursClockedIn: 24 });

  await pressButton('Scan');
  await scanCode(SITE_CODE);
  await pressButton('Starting a new shift');
  await pressButton('Save and clock in');

  await waitFor(() =>
    expect(server.listCalls('recordClockEvent').map((call) => call.clockEventInput)).toMatchObject([
      { kind: 'out', isTyped: true },
      { kind: 'in', code: SITE_CODE },
    ]),
  );
});

test('"Finishing now" stores only the clock-out', async () => {
  const { events } = await renderClock({ hoursClockedIn: 15 });

  await pressButton('Clock out');
  await pressButton('Finishing now');

  await waitFor(() => expect(events.map((event) => event.kind)).toEqual(['in', 'out']));
});

test('an event made offline shows at once and is sent after a restart with its original time', async () => {
  const { server, events } = await renderClock();
  server.isReachable = false;
  await pressButton('Clock in');
  await screen.findByText('Saved on this phone, waiting to send');
  await screen.unmount();
  const restartTime = new Date().toISOString();

  server.isReachable = true;
  await renderApp({ server });

  await waitFor(() => expect(events).toHaveLength(1));
  const { at, sentAt } = server.listCalls('recordClockEvent')[0]!.clockEventInput;
  expect([at <= restartTime, sentAt >= restartTime]).toEqual([true, true]);
});

test('a rejected scan is sent again as a manual event', async () => {
  setCameraPermission('granted');
  const { server } = await renderClock();
  server.handle('recordClockEvent', () => {
    throw new ProblemError(422, 'clock.invalid_code');
  });
  await pressButton('Scan');
  await scanCode(SITE_CODE);

  await pressButton('View');
  await pressButton(/^Edit/);
  await pressButton('Send again');

  await waitFor(() => expect(server.listCalls('recordClockEvent')).toHaveLength(2));
  const [rejected, resent] = server.listCalls('recordClockEvent').map((call) => call.clockEventInput);
  expect(resent).toMatchObject({ clientId: rejected?.clientId, at: rejected?.at });
  expect(resent?.code).toBeUndefined();
});
