import { expect, type Page } from '@playwright/test';

import { fillField, findText, goOffline, openTab, pressButton } from './actions';

export async function openBatch(page: Page) {
  await openTab(page, 'Crop');
  await pressButton(page, 'Lavender');
  await expect(findText(page, 'History')).toBeVisible();
}

export async function recordLoss(page: Page, qty: number) {
  await pressButton(page, /Record loss$/);
  await fillField(page, 'Plants lost', String(qty));
  await page.getByRole('radio', { name: 'Root rot' }).click();
  await pressButton(page, `Record loss of ${qty}`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

export async function recordCount(page: Page, qty: number) {
  await pressButton(page, /Adjust quantity/);
  await fillField(page, 'Plants counted', String(qty));
  await page.getByRole('radio', { name: 'Stock count' }).click();
  await pressButton(page, 'Set quantity');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the batch once, so that the phone has it, and then restarts without a connection. */
export async function openBatchOffline(page: Page) {
  await openBatch(page);
  await expect(findText(page, 'Started in Tunnel 4')).toBeVisible();
  await goOffline(page);
  await openBatch(page);
}
