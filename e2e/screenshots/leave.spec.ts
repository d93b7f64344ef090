import type { Page } from '@playwright/test';

import { fillField, findText, goOffline, openTab, pickDate, pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { createWorker, getDateFromMonday } from '../support/leave';

async function openAdminRow(page: Page, name: string) {
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, name);
}

test('leave, ledger and requests', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await pressButton(page, 'Leave');
  await capture(page, 'leave');
  await pressButton(page, 'Annual leave');
  await capture(page, 'leave-ledger');
  await pressButton(page, 'Back');
  await pressButton(page, /Rejected/);
  await capture(page, 'leave-request-rejected');
  await pressButton(page, 'Back');
  await pressButton(page, /Pending/);
  await pressButton(page, 'Cancel request');
  await capture(page, 'leave-request-cancel');
});

test('leave form', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await pressButton(page, 'Leave');
  await pressButton(page, 'Request leave');
  await pickDate(page, 'First day', getDateFromMonday(70));
  await page.getByRole('switch', { name: 'Part of the day' }).click();
  await capture(page, 'leave-form-part-day');
  await pickDate(page, 'Last day', getDateFromMonday(74));
  await expect(findText(page, 'left afterwards')).toBeVisible();
  await capture(page, 'leave-form');
  await pickDate(page, 'Last day', getDateFromMonday(116));
  await expect(findText(page, 'Not enough balance')).toBeVisible();
  await capture(page, 'leave-form-refused');
});

test('leave, empty and offline', async ({ openApp, nursery }) => {
  const page = await openApp(await createWorker(nursery, 160));
  await pressButton(page, 'Leave');
  await capture(page, 'leave-empty');
  await pressButton(page, 'Time off in lieu');
  await capture(page, 'leave-ledger-empty');
  await goOffline(page);
  await pressButton(page, 'Leave');
  await expect(findText(page, 'No leave requests')).toBeVisible();
  await capture(page, 'leave-offline');
});

test('ledger states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await pressButton(page, 'Leave');
  await captureQueryStates(page, 'leave-ledger', '/leave-types/', () => pressButton(page, 'Annual leave'));
});

test('balances', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openAdminRow(page, 'Leave balances');
  await capture(page, 'leave-admin-balances');
  await pressButton(page, /Andriy Bondar/);
  await pressButton(page, /Grant/);
  await capture(page, 'leave-admin-reversal');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Change balances');
  await page.getByRole('radio', { name: 'Expiry' }).click();
  await page.getByRole('radio', { name: 'Everyone' }).click();
  await page.getByRole('switch', { name: 'Everything above a limit' }).click();
  await fillField(page, 'Hours each person keeps', '120');
  await capture(page, 'leave-admin-adjustment');
});

test('leave types', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openAdminRow(page, 'Leave types');
  await capture(page, 'leave-admin-types');
  await pressButton(page, 'Add leave type');
  await capture(page, 'leave-admin-type');
});

test('holidays', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openAdminRow(page, 'Holidays');
  await capture(page, 'leave-admin-holidays');
  await pressButton(page, /King’s Day/);
  await capture(page, 'leave-admin-holiday');
});
