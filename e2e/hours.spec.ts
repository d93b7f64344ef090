import { readFile } from 'node:fs/promises';

import { TIME_ZONE, type Person } from '@/dev/accounts';
import { addDays, combineDateAndTime, getDateInZone, getStartOfWeek } from '@/utils/dates';

import { fillField, findText, goOffline, openTab, pickDate, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const lastMonday = addDays(getStartOfWeek(getDateInZone(Date.now(), TIME_ZONE), 1), -7);

async function recordEvent(member: Person, kind: 'in' | 'out', time: string) {
  const at = combineDateAndTime(lastMonday, time, TIME_ZONE);
  await member
    .at(at)
    .call('recordClockEvent', { clockEventInput: { clientId: crypto.randomUUID(), kind, at, sentAt: at } });
}

async function recordShift(member: Person, start = '07:00', finish = '15:30') {
  await recordEvent(member, 'in', start);
  await recordEvent(member, 'out', finish);
}

async function getSheet(reader: Person, { memberId }: Person) {
  return (await reader.call('getTimesheet', { memberId, weekStart: lastMonday })).timesheet;
}

test('a supervisor approves all clean timesheets in three taps', async ({ openApp, nursery }) => {
  const marta = await nursery.createMember('worker', 'Marta Kowalska');
  const luis = await nursery.createMember('worker', 'Luis Herrera');
  const ion = await nursery.createMember('worker', 'Ion Popa');
  await Promise.all([recordShift(marta), recordShift(luis), recordShift(ion, '05:00', '21:00')]);
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));

  await pressButton(page, /^Approvals/);
  await pressButton(page, 'Approve all clean (2)');
  await pressButton(page, 'Approve');

  await expect(findText(page, '2 timesheets approved')).toBeVisible();
  await expect(findText(page, 'Shift over 14 h')).toBeVisible();
  expect(await getSheet(marta, marta)).toMatchObject({ status: 'approved', approvedMin: 510 });
  expect(await getSheet(ion, ion)).toMatchObject({ status: 'submitted' });
});

test("a worker sees a rejection's reason and submits again", async ({ openApp, nursery }) => {
  const marta = await nursery.createMember('worker', 'Marta Kowalska');
  await recordShift(marta);
  const supervisorPage = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await pressButton(supervisorPage, /^Approvals/);
  await pressButton(supervisorPage, /Marta Kowalska/);
  await pressButton(supervisorPage, 'Reject');
  await fillField(supervisorPage, 'Reason', 'Tuesday is missing');
  await pressButton(supervisorPage, 'Reject');
  await expect(findText(supervisorPage, 'No timesheets to approve')).toBeVisible();
  const page = await openApp(marta);

  await pressButton(page, 'Hours');
  await pressButton(page, /Tuesday is missing/);
  await expect(findText(page, 'Rejected by Sanne de Wit')).toBeVisible();
  await pressButton(page, 'Submit again');
  await pressButton(page, 'Submit again');

  await expect(findText(supervisorPage, 'Marta Kowalska')).toBeVisible();
});

test('a supervisor adds a missing finish, resolves the report and approves', async ({ openApp, nursery }) => {
  const marta = await nursery.createMember('worker', 'Marta Kowalska');
  await recordEvent(marta, 'in', '07:00');
  await marta.call('createTimeReport', {
    timeReportInput: { clientId: crypto.randomUUID(), date: lastMonday, kind: 'missing_out' },
  });
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await pressButton(page, /^Approvals/);
  await pressButton(page, /Marta Kowalska/);
  await expect(page.getByRole('button', { name: 'Approve', exact: true })).toBeDisabled();

  await pressButton(page, /^07:00/);
  await pressButton(page, 'Correct times');
  await pickDate(page, 'Finish', '15:45');
  await pressButton(page, 'Forgot to clock');
  await pressButton(page, 'Save');
  await pressButton(page, 'Mark as resolved');
  await pressButton(page, 'Mark as resolved');
  await expect(findText(page, 'Resolved by Sanne de Wit')).toBeVisible();
  await pressButton(page, 'Approve');

  await expect(findText(page, 'No timesheets to approve')).toBeVisible();
  expect(await getSheet(marta, marta)).toMatchObject({ status: 'approved', approvedMin: 525, issues: [] });
});

test('approvals fail with a retry message when offline', async ({ openApp, nursery }) => {
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await expect(findText(page, 'Hello, Sanne')).toBeVisible();
  await goOffline(page);

  await pressButton(page, /^Approvals/);

  await expect(findText(page, 'Try again when you have signal')).toBeVisible();
});

test('an admin exports a period and marks it as paid', async ({ openApp, nursery }) => {
  const marta = await nursery.createMember('worker', 'Marta Kowalska', { payrollNumber: '0042' });
  await recordShift(marta);
  await nursery.admin.call('approveTimesheet', {
    memberId: marta.memberId,
    weekStart: lastMonday,
    timesheetApprovalInput: { recordedMin: 510, approvedMin: 510 },
  });
  const page = await openApp(nursery.admin);
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Payroll');
  await page.getByRole('radio', { name: 'Last week' }).click();
  await pressButton(page, 'Show hours');

  await pressButton(page, 'Export');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'CSV by week')]);
  await pressButton(page, 'Mark as paid');
  await pressButton(page, 'Mark as paid');

  expect(await readFile(await download.path(), 'utf8')).toContain(
    `0042,Marta Kowalska,${lastMonday},${addDays(lastMonday, 6)},Regular,8.5,8.5,0,8.5`,
  );
  await expect(findText(page, 'Marked as paid by Anna Brouwer')).toBeVisible();
});
