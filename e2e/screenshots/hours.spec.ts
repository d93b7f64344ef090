import type { Page } from '@playwright/test';

import { addDays, getDateInZone, getStartOfWeek, getWeekNumber, getWeekOfDate } from '@/utils/dates';
import { TIME_ZONE } from '@/dev/accounts';

import { fillField, findText, openTab, pickDate, pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { expect, test } from '../support/fixtures';

function getWeekName(weekOffset: number): string {
  const weekStart = addDays(getStartOfWeek(getDateInZone(Date.now(), TIME_ZONE), 1), 7 * weekOffset);
  return `Week ${getWeekNumber(getWeekOfDate(weekStart))} `;
}

async function openWeek(page: Page, weekOffset: number) {
  await pressButton(page, new RegExp(`^${getWeekName(weekOffset)}`));
  await expect(findText(page, 'Days')).toBeVisible();
}

async function openPayroll(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Payroll');
}

test("a worker's hours", async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await pressButton(page, 'Hours');
  await capture(page, 'hours-weeks');
  await openWeek(page, 0);
  await capture(page, 'hours-week-open');
  await pressButton(page, 'Previous week');
  await pressButton(page, /Corrected/);
  await capture(page, 'hours-shift');
  await pressButton(page, 'Report a wrong time');
  await capture(page, 'hours-report');
  await pressButton(page, 'Close');
  await findText(page, /removed by/).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  await capture(page, 'hours-week-corrected');
  await pressButton(page, 'Previous week');
  await pressButton(page, 'Previous week');
  await capture(page, 'hours-week-approved');
  await findText(page, 'History').evaluate((element) => element.scrollIntoView());
  await capture(page, 'hours-week-history');
});

test('a rejected week', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('luis'));
  await pressButton(page, 'Hours');
  await openWeek(page, -2);
  await capture(page, 'hours-week-rejected');
  await pressButton(page, 'Submit again');
  await capture(page, 'hours-submit');
});

test('hours states', async ({ openApp }) => {
  const marta = await signInToDemo('marta');
  const page = await openApp(marta);
  await captureQueryStates(page, 'hours-states', `/members/${marta.memberId}/timesheets`, () =>
    pressButton(page, 'Hours'),
  );
  await page.reload();
  await pressButton(page, 'Hours');
  await captureQueryStates(page, 'hours-week', `/members/${marta.memberId}/timesheets/`, () =>
    pressButton(page, new RegExp(`^${getWeekName(0)}`)),
  );
});

test('timesheet approvals', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, /^Approvals/);
  await capture(page, 'approvals-timesheets');
  await pressButton(page, 'Approve all clean');
  await capture(page, 'approvals-confirm');
  await pressButton(page, 'Cancel');
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await capture(page, 'approvals-rejected');
  await page.getByRole('radio', { name: 'To decide' }).click();
  await pressButton(page, 'Open someone’s hours');
  await capture(page, 'approvals-members');
});

test('deciding a timesheet', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, /^Approvals/);
  await pressButton(page, /Piotr Nowak/);
  await capture(page, 'approvals-week-reported');
  await pressButton(page, 'Mark as resolved');
  await capture(page, 'approvals-resolve');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change approved hours');
  await fillField(page, 'Hours', '43');
  await pressButton(page, 'Approve');
  await capture(page, 'approvals-change-hours');
  await pressButton(page, 'Close');
  await pressButton(page, 'Discard');
  await pressButton(page, 'Add a shift');
  await page.getByRole('radio', { name: 'Sat' }).click();
  await pickDate(page, 'Start', '08:00');
  await pickDate(page, 'Finish', '11:00');
  await pressButton(page, 'Phone problem');
  await capture(page, 'approvals-add-shift');
});

test('correcting a shift', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, /^Approvals/);
  await pressButton(page, /Oksana Danylko/);
  await pressButton(page, /Typed in/);
  await capture(page, 'approvals-shift');
  await pressButton(page, 'Correct times');
  await capture(page, 'approvals-correct-shift');
});

test('approvals states', async ({ openApp, nursery }) => {
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await pressButton(page, /^Approvals/);
  await capture(page, 'approvals-empty');
  const otherPage = await openApp(await signInToDemo('sanne'));
  await captureQueryStates(otherPage, 'approvals-states', '/timesheet-approvals', () =>
    pressButton(otherPage, /^Approvals/),
  );
});

test('payroll', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openPayroll(page);
  await capture(page, 'payroll-periods');
  await pressButton(page, 'Show hours');
  await capture(page, 'payroll-statement');
  await pressButton(page, /Andriy Bondar/);
  await capture(page, 'payroll-member');
  await pressButton(page, 'Close');
  await pressButton(page, /not approved/);
  await capture(page, 'payroll-unapproved');
  await pressButton(page, 'Close');
  await pressButton(page, 'Export');
  await capture(page, 'payroll-export');
  await pressButton(page, 'Close');
  await pressButton(page, 'Mark as paid');
  await capture(page, 'payroll-mark-paid');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await pressButton(page, /Anna Brouwer/);
  await capture(page, 'payroll-paid');
});

test('payroll without hours', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openPayroll(page);
  await capture(page, 'payroll-periods-empty');
  await pressButton(page, 'Show hours');
  await capture(page, 'payroll-statement-empty');
  await pressButton(page, 'Back');
  await page.getByRole('radio', { name: 'This month' }).click();
  await captureQueryStates(page, 'payroll-statement', '/payroll/statement', () => pressButton(page, 'Show hours'));
});
