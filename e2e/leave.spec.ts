import type { Person } from '@/dev/accounts';

import { fillField, findText, openTab, pickDate, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';
import { createWorker, getDateFromMonday, requestAnnualLeave } from './support/leave';

const NEXT_MONDAY = 7;

async function listRequests(person: Person) {
  return (await person.call('listLeaveRequests', {})).items;
}

test('acceptance check 5: a request above the balance is blocked with a balance message', async ({
  openApp,
  nursery,
}) => {
  const worker = await createWorker(nursery, 16);
  const page = await openApp(worker);

  await pressButton(page, 'Leave');
  await expect(findText(page, 'No leave requests')).toBeVisible();
  await pressButton(page, 'Request leave');
  await pickDate(page, 'First day', getDateFromMonday(NEXT_MONDAY));
  await pickDate(page, 'Last day', getDateFromMonday(NEXT_MONDAY + 2));
  await pressButton(page, 'Send request');

  await expect(findText(page, 'Not enough balance: this needs 24 h and 16 h is available.')).toBeVisible();
  expect(await listRequests(worker)).toEqual([]);
});

test('a worker asks for part of a day, sees what is left, and cancels the request', async ({ openApp, nursery }) => {
  const worker = await createWorker(nursery, 16);
  const page = await openApp(worker);

  await pressButton(page, 'Leave');
  await pressButton(page, 'Request leave');
  await pickDate(page, 'First day', getDateFromMonday(NEXT_MONDAY));
  await page.getByRole('switch', { name: 'Part of the day' }).click();
  await fillField(page, 'Hours off', '2,5');
  await expect(findText(page, '13 h 30 min')).toBeVisible();
  await pressButton(page, 'Send request');
  await expect(findText(page, '2 h 30 min pending')).toBeVisible();
  await pressButton(page, /Pending/);
  await pressButton(page, 'Cancel request');
  await pressButton(page, 'Cancel request');

  await expect(findText(page, 'Cancelled by Marta Kowalska')).toBeVisible();
});

test.describe('on a phone in America/Vancouver', () => {
  test.use({ timezoneId: 'America/Vancouver' });

  test('a picked date is stored and shown as that date', async ({ openApp, nursery }) => {
    const worker = await createWorker(nursery, 8);
    const page = await openApp(worker);
    expect(await page.evaluate(() => Intl.DateTimeFormat().resolvedOptions().timeZone)).toBe('America/Vancouver');

    await pressButton(page, 'Leave');
    await pressButton(page, 'Request leave');
    await pickDate(page, 'First day', '2027-02-15');
    await pressButton(page, 'Send request');

    await expect(findText(page, 'Mon 15 Feb')).toBeVisible();
    expect(await listRequests(worker)).toMatchObject([{ from: '2027-02-15', to: '2027-02-15' }]);
  });
});

test('an admin grants leave to an area at once', async ({ openApp, nursery }) => {
  const worker = await createWorker(nursery, 8);
  await nursery.createMember('worker', 'Ion Popa');
  const page = await openApp(nursery.admin);

  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Leave balances');
  await pressButton(page, 'Change balances');
  await page.getByRole('radio', { name: 'Tunnels' }).click();
  await fillField(page, 'Hours per person', '160');
  await expect(findText(page, '+320 h')).toBeVisible();
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Ion Popa.*160 h/ })).toBeVisible();
  expect((await worker.call('listLeaveBalances', {}))[0]?.minutes).toBe(168 * 60);
});

test('an admin reverses a mistaken grant from the ledger', async ({ openApp, nursery }) => {
  const worker = await createWorker(nursery, 1600);
  const page = await openApp(nursery.admin);

  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Leave balances');
  await pressButton(page, /Marta Kowalska/);
  await pressButton(page, /Grant/);
  await fillField(page, 'Reason', 'One zero too many');
  await pressButton(page, 'Reverse');

  await expect(findText(page, 'Grant · reversed')).toBeVisible();
  expect((await worker.call('listLeaveBalances', {}))[0]?.minutes).toBe(0);
});

test('a holiday that an admin adds costs no leave', async ({ openApp, nursery }) => {
  const worker = await createWorker(nursery, 8);
  const date = getDateFromMonday(NEXT_MONDAY);
  const page = await openApp(nursery.admin);

  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Holidays');
  await pressButton(page, 'Add holiday');
  await fillField(page, 'Name', 'Open day');
  await pickDate(page, 'Date', date);
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /Open day/ })).toBeVisible();
  await expect(requestAnnualLeave(worker, date)).rejects.toThrow('leave.no_working_time');
});
