import { screen } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, type MemoryServer } from '@/dev/memoryServer';
import { ANNUAL_LEAVE, createLeaveState } from '@/dev/memoryServer/leave';
import { createApiClient } from '@/dev/apiClient';
import { API_URL, pickNativeDate, pressButton, renderApp } from '@/test/renderApp';
import { addDays, getDateInZone } from '@/utils/dates';

function createServerWithBalance(): MemoryServer {
  const server = createMemoryServer(buildProfile());
  server.getState(createLeaveState).balances.push({
    memberId: server.profile.member.id,
    leaveTypeId: ANNUAL_LEAVE.id,
    leaveType: ANNUAL_LEAVE,
    minutes: 5760,
    grantedMin: 9600,
    pendingMin: 0,
  });
  return server;
}

async function openLeave(server: MemoryServer) {
  await renderApp({ server, signsIn: server.isReachable });
  await pressButton(/^Leave/);
}

async function pickFirstDay(localTime: Date) {
  await pressButton(/^First day/);
  await pickNativeDate(localTime);
}

test('a day picked late in the evening on the native picker is sent as that date', async () => {
  const server = createServerWithBalance();
  await openLeave(server);

  await pressButton('Request leave');
  await pickFirstDay(new Date(2027, 1, 15, 23, 30));
  await pressButton('Send request');

  expect(await screen.findByText('Pending')).toBeOnTheScreen();
  expect(server.getState(createLeaveState).requests).toMatchObject([{ from: '2027-02-15', to: '2027-02-15' }]);
});

test('a refused quote is shown in hours and keeps the request from being sent', async () => {
  const server = createServerWithBalance();
  const parameters = { costMin: 1440, availableMin: 990 };
  const refusal = { status: 409, code: 'leave.insufficient_balance' as const, title: '', parameters };
  server.handle('getLeaveQuote', () => ({ minutes: 1440, availableMin: 990, days: [], holidays: [], refusal }));
  await openLeave(server);

  await pressButton('Request leave');
  await pickFirstDay(new Date(2027, 1, 15));
  await screen.findByText('Not enough balance: this needs 24 h and 16 h 30 min is available.');
  await pressButton('Send request');

  expect(server.listCalls('requestLeave')).toEqual([]);
});

test('balances and requests stay readable after an offline restart, and asking waits for a connection', async () => {
  const server = createServerWithBalance();
  await openLeave(server);
  await screen.findByText('96 h');
  await screen.unmount();

  server.isReachable = false;
  await openLeave(server);

  expect(await screen.findByText('You need a connection to ask for leave')).toBeOnTheScreen();
  expect(screen.getByText('96 h')).toBeOnTheScreen();
  expect(screen.getByText('No leave requests')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Request leave' })).toBeDisabled();
});

test('Today shows only approved leave that includes today', async () => {
  const server = createServerWithBalance();
  const client = createApiClient(API_URL, 'member-token', { adapter: server.adapter });
  const today = getDateInZone(Date.now(), server.profile.organization.timeZone);
  const cases = [
    ['Current leave', 'approved', -1],
    ['Pending leave', 'pending', -1],
    ['Future leave', 'approved', 7],
    ['Past leave', 'approved', -7],
  ] as const;
  for (const [name, status, dayOffset] of cases) {
    const period = { from: addDays(today, dayOffset), to: addDays(today, dayOffset + 2) };
    await client.call('requestLeave', {
      leaveRequestInput: { clientId: name, leaveTypeId: ANNUAL_LEAVE.id, ...period },
    });
    Object.assign(server.getState(createLeaveState).requests.at(-1)!, { status, typeName: { en: name } });
  }

  await renderApp({ server });

  expect(await screen.findByRole('button', { name: /Current leave/ })).toBeOnTheScreen();
  expect(screen.queryByText(/(Pending|Future|Past) leave/)).toBeNull();
});
