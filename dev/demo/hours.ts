import { addDays, combineDateAndTime, getStartOfWeek } from '@/utils/dates';

import { TIME_ZONE, type Person } from '../accounts';
import type { Demo } from './people';

/** Weeks count from the current one. The clock's demo data starts six weeks ago. */
const FIRST_WEEK = -6;
const LAST_PAID_WEEK = -4;
const LAST_APPROVED_WEEK = -2;

function getDate(demo: Demo, week: number, dayIndex = 0): string {
  return addDays(getStartOfWeek(demo.today, 1), 7 * week + dayIndex);
}

function getInstant(demo: Demo, week: number, dayIndex: number, time: string): string {
  return combineDateAndTime(getDate(demo, week, dayIndex), time, TIME_ZONE);
}

/** Each supervisor approves on the Monday after the week, and the admin then approves the supervisors. */
async function approveWeek(demo: Demo, week: number, excludedId?: string) {
  const { sanne, joost, femke } = demo.people;
  for (const approver of [sanne, joost, femke, demo.admin]) {
    const client = approver.at(getInstant(demo, week + 1, 0, '09:20'));
    const { items } = await client.call('listTimesheetApprovals', {});
    const timesheets = items
      .filter((sheet) => sheet.weekStart === getDate(demo, week) && sheet.memberId !== excludedId)
      .map(({ memberId, weekStart, recordedMin }) => ({ memberId, weekStart, recordedMin }));
    if (timesheets.length > 0) await client.call('approveCleanTimesheets', { bulkApprovalInput: { timesheets } });
  }
}

async function changeApprovedHours(
  demo: Demo,
  member: Person,
  week: number,
  instant: string,
  changeMin: number,
  reason: string,
) {
  const sheet = { memberId: member.memberId, weekStart: getDate(demo, week) };
  const client = demo.people.sanne.at(instant);
  const { recordedMin } = (await client.call('getTimesheet', sheet)).timesheet;
  const timesheetApprovalInput = { recordedMin, approvedMin: recordedMin + changeMin, reason };
  await client.call('approveTimesheet', { ...sheet, timesheetApprovalInput });
}

async function markPeriodPaid(demo: Demo) {
  const dates = { from: getDate(demo, FIRST_WEEK), to: getDate(demo, LAST_PAID_WEEK, 6) };
  const admin = demo.admin.at(getInstant(demo, LAST_PAID_WEEK + 1, 1, '14:05'));
  const { checksum } = await admin.call('getPayrollStatement', dates);
  await admin.call('markPayrollPaid', { payrollPaymentInput: { ...dates, checksum, clientId: crypto.randomUUID() } });
}

async function createReports(demo: Demo) {
  const { marta, piotr, sanne } = demo.people;
  const report = await marta.at(getInstant(demo, -1, 1, '16:50')).call('createTimeReport', {
    timeReportInput: {
      clientId: crypto.randomUUID(),
      date: getDate(demo, -1, 1),
      kind: 'wrong_time',
      message: 'I clocked out and then helped with the lorry',
    },
  });
  await sanne.at(getInstant(demo, -1, 1, '18:00')).call('resolveTimeReport', {
    reportId: report.id,
    timeReportResolutionInput: { reply: 'Added, thank you' },
  });
  await piotr.at(getInstant(demo, -1, 5, '12:30')).call('createTimeReport', {
    timeReportInput: {
      clientId: crypto.randomUUID(),
      date: getDate(demo, -1, 5),
      kind: 'missing_shift',
      message: 'I watered the tunnels from 08:00 to 11:00. My phone was flat.',
    },
  });
}

export async function loadHours(demo: Demo): Promise<void> {
  const { marta, luis, andriy, sanne } = demo.people;
  for (let week = FIRST_WEEK; week <= LAST_APPROVED_WEEK; week++) {
    await approveWeek(demo, week, week === LAST_APPROVED_WEEK ? luis.memberId : undefined);
    if (week === LAST_PAID_WEEK) await markPeriodPaid(demo);
  }
  const mondayMorning = getInstant(demo, -1, 0, '09:40');
  await changeApprovedHours(demo, marta, -3, getInstant(demo, -2, 0, '09:35'), 45, 'Frost call on Wednesday night');
  // This week has been paid, so the next period shows the difference as an adjustment.
  await changeApprovedHours(
    demo,
    andriy,
    LAST_PAID_WEEK,
    mondayMorning,
    -120,
    'Left for the dentist without clocking out',
  );
  await sanne.at(mondayMorning).call('rejectTimesheet', {
    memberId: luis.memberId,
    weekStart: getDate(demo, LAST_APPROVED_WEEK),
    timesheetRejectionInput: { reason: 'You left at noon on Thursday. Please report the right time.' },
  });
  await createReports(demo);
}
