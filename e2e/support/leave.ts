import type { Page } from '@playwright/test';

import { TIME_ZONE, type Person } from '@/dev/accounts';
import type { LeaveRequest } from '@/services/api';
import { addDays, getDateInZone, getStartOfWeek } from '@/utils/dates';

import { pressButton } from './actions';
import type { Nursery } from './fixtures';

/** Returns the date `day` days after this week's Monday. */
export function getDateFromMonday(day: number): string {
  return addDays(getStartOfWeek(getDateInZone(Date.now(), TIME_ZONE), 1), day);
}

async function getAnnualLeaveId(person: Person): Promise<string> {
  return (await person.call('listLeaveTypes', undefined)).find(({ name }) => name.en === 'Annual leave')!.id;
}

async function grantAnnualLeave(admin: Person, { memberId }: Person, hours: number): Promise<void> {
  await admin.call('adjustLeaveBalances', {
    leaveAdjustmentInput: {
      clientId: crypto.randomUUID(),
      kind: 'grant',
      leaveTypeId: await getAnnualLeaveId(admin),
      memberIds: [memberId],
      minutes: hours * 60,
    },
  });
}

/** Adds a worker with a balance of annual leave. */
export async function createWorker(nursery: Nursery, hours: number, name = 'Marta Kowalska', areaId = nursery.areaId) {
  const worker = await nursery.createMember('worker', name, { areaIds: [areaId] });
  await grantAnnualLeave(nursery.admin, worker, hours);
  return worker;
}

export async function requestAnnualLeave(person: Person, date: string): Promise<LeaveRequest> {
  const leaveTypeId = await getAnnualLeaveId(person);
  const leaveRequestInput = { clientId: crypto.randomUUID(), leaveTypeId, from: date, to: date };
  return person.call('requestLeave', { leaveRequestInput });
}

export async function openLeaveApprovals(page: Page): Promise<void> {
  await pressButton(page, 'Approvals');
  await page.getByRole('tab', { name: /^Leave/ }).click();
}
