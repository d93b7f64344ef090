import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, ProblemError } from '@/dev/memoryServer';
import { buildTimesheetDetail, createHoursState } from '@/dev/memoryServer/hours';
import type { Profile } from '@/services/api';
import { fillField, pressButton, renderApp } from '@/test/renderApp';

const WEEK_START = '2026-11-02';

async function renderSupervisor(...excludedPermissions: Profile['permissions']) {
  const profile = buildProfile('supervisor');
  const permissions = profile.permissions.filter((permission) => !excludedPermissions.includes(permission));
  const server = createMemoryServer({ ...profile, permissions });
  const cleanWeek = buildTimesheetDetail('luis', WEEK_START, { recordedMin: 2407 });
  const longWeek = buildTimesheetDetail('ion', WEEK_START, { recordedMin: 3300, issues: ['long_shift'] });
  server.getState(createHoursState).weeks.push(cleanWeek, longWeek);
  await renderApp({ server });
  return { server, cleanSheet: cleanWeek.timesheet, longSheet: longWeek.timesheet };
}

test('approving all sends only the clean timesheets', async () => {
  const { cleanSheet, longSheet } = await renderSupervisor();

  await pressButton(/Approvals/);
  await pressButton('Approve all clean (1)');
  await pressButton('Approve');

  await waitFor(() => expect(cleanSheet.status).toBe('approved'));
  expect(longSheet.status).toBe('submitted');
});

test('changed hours are approved to the minute, and only with a reason', async () => {
  const { longSheet } = await renderSupervisor();
  await pressButton(/Approvals/);
  await pressButton(/Shift over 14 h/);
  await pressButton('Change approved hours');
  await fillField('Hours', '39');
  await fillField('Minutes', '7');

  await pressButton('Approve');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  await fillField('Reason', 'Forgot to clock out');
  await pressButton('Approve');

  await waitFor(() => expect(longSheet).toMatchObject({ status: 'approved', approvedMin: 2347 }));
});

test('without a connection it shows the retry message', async () => {
  const { server } = await renderSupervisor();
  await screen.findByRole('button', { name: /Approvals/ });
  server.isReachable = false;

  await pressButton(/Approvals/);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});

test('without the time module it shows leave and asks for no timesheet', async () => {
  const { server } = await renderSupervisor('time.record', 'time.manage');

  await pressButton(/Approvals/);

  expect(await screen.findByText('No leave requests')).toBeOnTheScreen();
  expect(server.calls.filter(({ name }) => name.includes('Timesheet'))).toEqual([]);
});

test('without the leave module it shows timesheets and asks for no leave', async () => {
  const { server } = await renderSupervisor('leave.request', 'leave.manage');

  await pressButton(/Approvals/);

  expect(await screen.findByText('Shift over 14 h')).toBeOnTheScreen();
  expect(server.calls.filter(({ name }) => name.includes('Leave'))).toEqual([]);
});

test('while the count of timesheets is unknown, the tile opens timesheets', async () => {
  const server = createMemoryServer(buildProfile('supervisor'));
  server.handle('getPendingTimesheetCount', () => {
    throw new ProblemError(500, 'common.internal');
  });
  server.handle('getPendingLeaveCount', () => ({ count: 1 }));
  await renderApp({ server });

  await pressButton(/Approvals.*1/);

  expect(await screen.findByRole('tab', { name: 'Timesheets', selected: true })).toBeOnTheScreen();
});

test.each([
  [0, 1, /^Leave/],
  [1, 1, /^Timesheets/],
  [100, 0, 'Timesheets 99+'],
])('with %i timesheets and %i leave requests pending, the tile opens %s', async (timesheetCount, leaveCount, name) => {
  const server = createMemoryServer(buildProfile('supervisor'));
  server.handle('getPendingTimesheetCount', () => ({ count: timesheetCount }));
  server.handle('getPendingLeaveCount', () => ({ count: leaveCount }));
  await renderApp({ server });

  await pressButton(/Approvals.*\d/);

  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
});
