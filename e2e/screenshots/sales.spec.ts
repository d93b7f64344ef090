import type { Page } from '@playwright/test';

import { PARTLY_DISPATCHED_CUSTOMER, SHORT_CUSTOMER, UNASSIGNED_CUSTOMER } from '@/dev/demo/sales';

import {
  fillField,
  findText,
  openDocument,
  openTab,
  pressButton,
  restartWithoutStoredData,
  selectOption,
} from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { expect, test } from '../support/fixtures';

async function openFeaturedProduct(page: Page) {
  await openTab(page, 'Sales');
  await page.getByRole('searchbox', { name: 'Search products' }).fill('hidcote 2 l');
  await pressButton(page, /^Lavender ‘Hidcote’ 2.L/);
}

async function openCommitment(page: Page, customerName: string) {
  await openTab(page, 'Sales');
  await openTab(page, 'Commitments');
  await pressButton(page, 'Customer');
  await page.getByRole('searchbox').last().fill(customerName);
  await page.getByRole('dialog').getByRole('button', { name: customerName }).click();
  await pressButton(page, /Order|Reservation/);
}

async function captureDocument(page: Page, buttonName: string, name: string) {
  const documentPage = await openDocument(page, buttonName);
  await documentPage.setViewportSize({ width: 680, height: 960 });
  await documentPage.screenshot({ path: `screenshots/${name}.png` });
  await documentPage.close();
}

test('availability', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await openTab(page, 'Sales');
  await capture(page, 'sales-products');
  await pressButton(page, 'Share availability list');
  await capture(page, 'sales-share');
  await captureDocument(page, 'Share PDF', 'sales-document-availability');
  await pressButton(page, 'Close');
  await openFeaturedProduct(page);
  await capture(page, 'sales-availability');
  await pressButton(page, 'Product and weeks');
  await capture(page, 'sales-availability-range');
  await pressButton(page, 'Done');
  await page
    .getByRole('button', { name: /^Week \d+, Forecast/ })
    .nth(4)
    .click();
  await capture(page, 'sales-week');
  await pressButton(page, 'Edit forecast');
  await capture(page, 'sales-forecast');
});

test('availability states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await captureQueryStates(page, 'sales-states', '/availability', () => restartWithoutStoredData(page));
});

test('commitments and demand', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await openTab(page, 'Sales');
  await openTab(page, 'Demand');
  await capture(page, 'sales-demand');
  await openTab(page, 'Commitments');
  await capture(page, 'sales-commitments');
  await pressButton(page, 'Customer');
  await capture(page, 'sales-commitments-customers');
  await pressButton(page, 'Close');
  await pressButton(page, 'New commitment');
  await selectOption(page, 'Product', /./);
  await fillField(page, 'Quantity', '120');
  await capture(page, 'sales-new');
});

test('assignment', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await openCommitment(page, UNASSIGNED_CUSTOMER);
  await capture(page, 'sales-commitment');
  await pressButton(page, 'Assign by hand');
  await capture(page, 'sales-assign');
  await pressButton(page, 'Back');
  await pressButton(page, 'More');
  await capture(page, 'sales-commitment-menu');
  await pressButton(page, 'Cancel reservation');
  await capture(page, 'sales-commitment-cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'More');
  await pressButton(page, 'Edit');
  await capture(page, 'sales-commitment-edit');
  await pressButton(page, 'Back');
  await pressButton(page, /All their commitments/);
  await capture(page, 'sales-customer');
});

test('commitment states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await captureQueryStates(page, 'sales-commitment', '/commitments/', () => openCommitment(page, SHORT_CUSTOMER));
});

test('shortage', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await openCommitment(page, SHORT_CUSTOMER);
  await expect(findText(page, 'Assign replacement')).toBeVisible();
  await capture(page, 'sales-shortage');
  await findText(page, /^Order · /).scrollIntoViewIfNeeded();
  await capture(page, 'sales-shortage-history');
});

test('delivery', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('tom'));
  await openCommitment(page, PARTLY_DISPATCHED_CUSTOMER);
  await pressButton(page, 'Delivery Picking');
  await capture(page, 'sales-delivery');
  await captureDocument(page, 'Share picking list', 'sales-document-picking');
  await captureDocument(page, 'Share PDF', 'sales-document-note');
  await capture(page, 'sales-delivery-notes');
  await pressButton(page, 'Reverse');
  await capture(page, 'sales-delivery-reverse');
  await pressButton(page, 'Close');
  await pressButton(page, 'Edit delivery');
  await capture(page, 'sales-delivery-edit');
  await pressButton(page, 'Back');
  await pressButton(page, 'Dispatch');
  await capture(page, 'sales-dispatch');
});

test('a new nursery, and the warning', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openTab(page, 'Sales');
  await capture(page, 'sales-empty-products');
  await openTab(page, 'Commitments');
  await capture(page, 'sales-empty-commitments');
  await openTab(page, 'Demand');
  await capture(page, 'sales-empty-demand');
  await nursery.admin.call('createProduct', {
    createProductInput: { clientId: crypto.randomUUID(), name: 'Rosemary', size: '9 cm', iconName: 'herb' },
  });
  await pressButton(page, 'New commitment');
  await pressButton(page, 'Save');
  await capture(page, 'sales-new-errors');
  await fillField(page, 'Customer', 'Green & Co');
  await selectOption(page, 'Product', 'Rosemary');
  await fillField(page, 'Quantity', '90');
  await pressButton(page, 'Save');
  await expect(findText(page, 'Saved, but')).toBeVisible();
  await capture(page, 'sales-warning');
});
