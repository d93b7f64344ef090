import type { LeaveAdjustmentInput, LeaveRequest } from '@/services/api';
import { addDays, countDaysBetween, getStartOfWeek, moment } from '@/utils/dates';

import { ApiCallError } from '../apiClient';
import { demoAbsences } from './clock';
import type { Demo } from './people';

type Username = keyof Demo['people'];
type TypeName = 'Annual leave' | 'Time off in lieu' | 'Unpaid leave' | 'Sick leave';
type LeaveDemo = Demo & { typeIds: Record<TypeName, string> };

/** Days count from this week's Monday. */
interface DemoLeave {
  username: Username;
  firstDay: number;
  lastDay: number;
  typeName?: TypeName;
  partDayMin?: number;
  reason?: string;
  outcome: LeaveRequest['status'] | 'recorded';
}

const HOURS = 60;
const supervisorNames = { Tunnels: 'sanne', Propagation: 'joost', Dispatch: 'femke' } as const;
const SICK_USERNAMES: Username[] = ['carmen', 'ruben'];
const holidayNames = {
  '01-01': 'New Year’s Day',
  '04-27': 'King’s Day',
  '05-05': 'Liberation Day',
  '12-25': 'Christmas Day',
  '12-26': 'Boxing Day',
};

const futureLeave: DemoLeave[] = [
  { username: 'marta', firstDay: 11, lastDay: 11, partDayMin: 150, reason: 'Dentist', outcome: 'approved' },
  { username: 'marta', firstDay: 14, lastDay: 16, reason: 'Long weekend', outcome: 'rejected' },
  { username: 'marta', firstDay: 28, lastDay: 32, reason: 'My sister’s wedding in Kraków', outcome: 'pending' },
  { username: 'marta', firstDay: 45, lastDay: 46, outcome: 'cancelled' },
  { username: 'marta', firstDay: 63, lastDay: 67, outcome: 'approved' },
  { username: 'piotr', firstDay: 30, lastDay: 36, outcome: 'approved' },
  { username: 'oksana', firstDay: 31, lastDay: 32, reason: 'Moving house', outcome: 'pending' },
  { username: 'ion', firstDay: 21, lastDay: 23, typeName: 'Unpaid leave', reason: 'Driving test', outcome: 'pending' },
  { username: 'sanne', firstDay: 49, lastDay: 53, outcome: 'pending' },
  { username: 'lotte', firstDay: 17, lastDay: 18, reason: 'College exams', outcome: 'pending' },
  { username: 'iryna', firstDay: 14, lastDay: 18, outcome: 'approved' },
  { username: 'diego', firstDay: 35, lastDay: 46, reason: 'Visiting family', outcome: 'pending' },
  { username: 'ana', firstDay: 24, lastDay: 25, outcome: 'approved' },
];

function getTodayIndex({ today }: Demo): number {
  return countDaysBetween(getStartOfWeek(today, 1), today);
}

async function createHolidays({ admin, today }: Demo) {
  const currentYear = Number(today.slice(0, 4));
  for (const year of [currentYear - 1, currentYear, currentYear + 1]) {
    for (const [monthAndDay, name] of Object.entries(holidayNames)) {
      const createHolidayInput = { clientId: crypto.randomUUID(), date: `${year}-${monthAndDay}`, name };
      await admin.call('createHoliday', { createHolidayInput });
    }
  }
}

async function adjustBalances({ admin, people, typeIds, getInstant }: LeaveDemo) {
  const everyone = [admin, ...Object.values(people)].map(({ memberId }) => memberId);
  const adjust = (dayOffset: number, input: Omit<LeaveAdjustmentInput, 'clientId' | 'leaveTypeId'>) =>
    admin.at(getInstant(dayOffset, '09:15')).call('adjustLeaveBalances', {
      leaveAdjustmentInput: { ...input, clientId: crypto.randomUUID(), leaveTypeId: typeIds['Annual leave'] },
    });
  await adjust(-80, { kind: 'grant', memberIds: everyone, minutes: 160 * HOURS, note: 'Yearly allowance' });
  await adjust(-70, {
    kind: 'correction',
    memberIds: [people.marta.memberId],
    minutes: -4 * HOURS,
    note: 'Half day taken before we used the app',
  });
  await adjust(-66, {
    kind: 'expiry',
    memberIds: [people.bram.memberId],
    minutes: 8 * HOURS,
    note: 'Not used in time',
  });
  await adjust(-16, { kind: 'payout', memberIds: [people.andriy.memberId], minutes: 16 * HOURS, note: 'On request' });
}

/** Shifts Luis's five working days, on a Friday or at the weekend, so that they include today and tomorrow. */
async function scheduleLuis({ admin, people, today }: Demo) {
  const todayIndex = moment.utc(today).isoWeekday() - 1;
  if (todayIndex < 4) return;
  const { memberId } = people.luis;
  const { displayName, roles, areaIds, startDate, contractMin, payrollNumber } = (
    await admin.call('getMember', { memberId })
  ).member;
  const firstIndex = todayIndex - 3;
  const workingMinutes = Array.from({ length: 7 }, (_, index) => ((index - firstIndex + 7) % 7 < 5 ? 8 * HOURS : 0));
  await admin.call('updateMember', {
    memberId,
    memberInput: { displayName, roles, areaIds, startDate, contractMin, payrollNumber, workingMinutes },
  });
}

async function storeLeave(demo: LeaveDemo, leave: DemoLeave) {
  const { typeName = 'Annual leave', partDayMin, reason, outcome } = leave;
  const person = demo.people[leave.username];
  const supervisor = demo.people[supervisorNames[person.areaName]];
  const firstOffset = leave.firstDay - getTodayIndex(demo);
  const from = addDays(demo.today, firstOffset);
  const to = addDays(from, leave.lastDay - leave.firstDay);
  const leaveRequestInput = {
    clientId: crypto.randomUUID(),
    leaveTypeId: demo.typeIds[typeName],
    from,
    to,
    partDayMin,
    reason,
  };
  if (outcome === 'recorded') {
    const recorder = supervisor.at(demo.getInstant(Math.min(firstOffset, -1), '07:20'));
    await recorder.call('recordLeave', { memberId: person.memberId, leaveRequestInput });
    return;
  }
  const requestOffset = outcome === 'pending' ? -1 : Math.min(firstOffset - 12, -4);
  const { id: requestId } = await person
    .at(demo.getInstant(requestOffset, '12:35'))
    .call('requestLeave', { leaveRequestInput });
  if (outcome === 'pending') return;

  const decider = supervisor.at(demo.getInstant(requestOffset + 1, '08:10'));
  if (outcome === 'rejected') {
    const leaveReasonInput = { reason: 'We pot the lavender that week. A week later is fine.' };
    await decider.call('rejectLeaveRequest', { requestId, leaveReasonInput });
    return;
  }
  await decider.call('approveLeaveRequest', { requestId });
  if (outcome === 'cancelled') {
    const canceller = person.at(demo.getInstant(requestOffset + 2, '18:05'));
    await canceller.call('cancelLeaveRequest', { requestId, leaveReasonInput: {} });
  }
}

/** A short period can fall wholly on holidays, and then needs no leave. */
function ignoreHolidayPeriod(error: unknown) {
  if (!(error instanceof ApiCallError && error.problem?.code === 'leave.no_working_time')) throw error;
}

export async function loadLeave(demo: Demo): Promise<void> {
  const leaveTypes = await demo.admin.call('listLeaveTypes', undefined);
  const typeIds = Object.fromEntries(leaveTypes.map(({ id, name }) => [name.en, id])) as LeaveDemo['typeIds'];
  const leaveDemo = { ...demo, typeIds };
  await createHolidays(demo);
  await adjustBalances(leaveDemo);
  await scheduleLuis(demo);

  const todayIndex = getTodayIndex(demo);
  const absences = demoAbsences.map((absence): DemoLeave =>
    SICK_USERNAMES.includes(absence.username)
      ? { ...absence, typeName: 'Sick leave', outcome: 'recorded' }
      : { ...absence, outcome: 'approved' },
  );
  const currentLeave: DemoLeave = {
    username: 'luis',
    firstDay: todayIndex,
    lastDay: todayIndex + 1,
    outcome: 'approved',
  };
  for (const leave of [...absences, currentLeave, ...futureLeave]) {
    await storeLeave(leaveDemo, leave).catch(ignoreHolidayPeriod);
  }
}
