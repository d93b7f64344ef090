import type { Page } from '@playwright/test';

import { TIME_ZONE, type Person } from '@/dev/accounts';
import type { CreateAssignmentInput } from '@/services/api';
import { addDays, getDateInZone } from '@/utils/dates';

import { pickDate, pressButton, selectOption } from './actions';
import type { Nursery } from './fixtures';

export function getDate(dayOffset: number): string {
  return addDays(getDateInZone(Date.now(), TIME_ZONE), dayOffset);
}

export async function findActivityType({ admin }: Nursery, englishName: string) {
  const activityTypes = await admin.call('listActivityTypes', undefined);
  return activityTypes.find(({ name }) => name.en === englishName)!;
}

/** Publishes a plan of 2,000 pots from 07:00. */
export async function publishPotting(
  nursery: Nursery,
  dayOffset: number,
  people: Person[],
  overrides: Partial<CreateAssignmentInput> = {},
) {
  const planKey = { areaId: nursery.areaId, date: getDate(dayOffset) };
  const assignment = await nursery.admin.call('createAssignment', {
    ...planKey,
    createAssignmentInput: {
      clientId: crypto.randomUUID(),
      activityTypeId: (await findActivityType(nursery, 'Potting')).id,
      memberIds: people.map(({ memberId }) => memberId),
      start: '07:00',
      durationMin: 240,
      targetQty: 2000,
      ...overrides,
    },
  });
  await nursery.admin.call('publishPlan', { ...planKey, planRevisionInput: { baseRevision: 1 } });
  return assignment;
}

/** Opens the form for work that is already done, from Today. */
export async function openUnplannedEntry(page: Page, typeName: string): Promise<void> {
  await pressButton(page, /^Log (other )?work/);
  await page.getByRole('tab', { name: 'Already done' }).click();
  await selectOption(page, 'Activity', typeName);
}

/** Sets a period of yesterday, which is in the past at whatever hour the test runs. */
export async function pickYesterdaysPeriod(page: Page, start: string, end: string): Promise<void> {
  await pickDate(page, 'Date', getDate(-1));
  await pickDate(page, 'From', start);
  await pickDate(page, 'To', end);
  const nextDaySwitch = page.getByRole('switch', { name: 'Ended the next day', checked: true });
  if (await nextDaySwitch.isVisible()) await nextDaySwitch.click();
}
