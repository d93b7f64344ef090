import { screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { createClockRecords } from '@/dev/memoryServer/clock';
import { buildTimesheetDetail, createHoursState } from '@/dev/memoryServer/hours';
import type { BoardAttention, BoardMember, ClockEvent, FlaggedClockEvent, OnSiteBoard } from '@/services/api';
import { pressButton, renderApp } from '@/test/renderApp';

// Monday 10:00 and the Sunday before it at 22:00, in Europe/Amsterdam.
const GENERATED_AT = '2027-02-08T09:00:00Z';
const SUNDAY_NIGHT = '2027-02-07T21:00:00Z';
const ION: BoardMember = { memberId: 'ion', displayName: 'Ion Popa', clockedInAt: SUNDAY_NIGHT, manual: false };
const TYPED_FINISH: FlaggedClockEvent = {
  id: 'finish',
  memberId: 'ion',
  kind: 'out',
  at: GENERATED_AT,
  receivedAt: GENERATED_AT,
  shiftStartAt: SUNDAY_NIGHT,
  manual: true,
  flags: ['typed_time'],
};

async function renderBoard(lists: Partial<OnSiteBoard>, attention: Partial<BoardAttention> = {}) {
  const server = createMemoryServer(buildProfile('supervisor'));
  const { board } = server.getState(createClockRecords);
  Object.assign(board, { generatedAt: GENERATED_AT, ...lists });
  Object.assign(board.attention, attention);
  await renderApp({ server });
  await pressButton(/^On site/);
  return server;
}

test.each([
  ['Planned until 12:00', { startAt: '2027-02-08T06:00:00Z', endAt: '2027-02-08T11:00:00Z', isLogged: false }],
  ['Planned from 13:00', { startAt: '2027-02-08T12:00:00Z', endAt: '2027-02-08T14:00:00Z', isLogged: false }],
  ['Logged until 09:45', { startAt: '2027-02-08T06:00:00Z', endAt: '2027-02-08T08:45:00Z', isLogged: true }],
])('work is shown as %s', async (expectedTiming, fields) => {
  await renderBoard({ onSite: [{ ...ION, work: { activityName: { en: 'Potting' }, ...fields } }] });

  expect(await screen.findByText(`Potting ${expectedTiming}`)).toBeOnTheScreen();
});

test.each([
  ['a member on site', { onSite: [ION] }, {}, [/Ion Popa/]],
  ['a flagged finish', {}, { flaggedEvents: [TYPED_FINISH] }, [/Typed time/, /Correct the times/]],
])('%s opens the week in which the shift began', async (_, lists, attention, buttonNames) => {
  const server = await renderBoard(lists, attention);

  for (const name of buttonNames) await pressButton(name);

  await waitFor(() => expect(server.listCalls('getTimesheet')).toEqual([{ memberId: 'ion', weekStart: '2027-02-01' }]));
});

test('a shift without a clock-out opens its correction', async () => {
  const server = await renderBoard({ overdueShifts: [{ ...ION, clockInId: 'start' }] });
  const week = buildTimesheetDetail('ion', '2027-02-01');
  const start: ClockEvent = { ...TYPED_FINISH, id: 'start', kind: 'in', at: SUNDAY_NIGHT };
  week.days[6]?.shifts.push({ memberId: 'ion', workDate: '2027-02-07', in: start, minutes: 0, isOpen: true });
  server.getState(createHoursState).weeks.push(week);

  await pressButton(/never clocked out/);

  expect(await screen.findByRole('button', { name: 'Start: 22:00' })).toBeOnTheScreen();
});

test('an overdue review list opens that list', async () => {
  const overdueReviewLists = [{ id: 'frost', name: 'Frost check', itemCount: 26, doneCount: 18 }];
  const server = await renderBoard({}, { overdueReviewLists });

  await pressButton(/Frost check is overdue/);

  await waitFor(() => expect(server.listCalls('getReviewList')).toContainEqual({ reviewListId: 'frost' }));
});

test.each([
  [0, /^Leave/],
  [1, /^Timesheets/],
])('with leave and %i timesheets pending, the approvals row opens %s', async (pendingTimesheetCount, name) => {
  await renderBoard({}, { pendingTimesheetCount, pendingLeaveCount: 1 });

  await pressButton(/to approve/);

  expect(await screen.findByRole('tab', { name, selected: true })).toBeOnTheScreen();
});
