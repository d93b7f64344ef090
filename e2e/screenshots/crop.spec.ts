import type { Page } from '@playwright/test';

import { FEATURED_BATCH_CODE, RESTRICTED_LOCATION_CODE } from '@/dev/demo/crop';

import {
  fillField,
  findText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  scanCode,
  selectOption,
} from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { createBatch, createLocation, recordEvent } from '../support/crop';
import { expect, test } from '../support/fixtures';

async function closeSheet(page: Page, { hasInput = false } = {}) {
  await pressButton(page, 'Close');
  if (hasInput) await pressButton(page, 'Discard');
  await expect(page.getByRole('dialog')).toHaveCount(0);
}

async function openByCode(page: Page, code: string) {
  await openTab(page, 'Crop');
  await pressButton(page, 'Scan a label');
  await scanCode(page, code);
}

test('crop list', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openTab(page, 'Crop');
  await capture(page, 'crop-list');
  await pressButton(page, 'More');
  await capture(page, 'crop-list-menu');
  await closeSheet(page);
  await page.getByRole('searchbox').fill('tunnel 6');
  await capture(page, 'crop-list-search');
  await pressButton(page, 'Clear');
  await pressButton(page, 'Product');
  await capture(page, 'crop-list-filter-product');
  await page.getByRole('radio').first().click();
  await pressButton(page, 'Sown');
  await pressButton(page, 'Last 2 weeks');
  await capture(page, 'crop-list-filter-sown');
  await pressButton(page, 'Done');
  await capture(page, 'crop-list-no-matches');
});

test('crop list states', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openTab(page, 'Crop');
  await capture(page, 'crop-list-empty');
  for (const name of ['Locations', 'Products']) {
    await pressButton(page, 'More');
    await pressButton(page, name);
    await capture(page, `crop-setup-${name.toLowerCase()}-empty`);
    await pressButton(page, 'Back');
  }
  await captureQueryStates(page, 'crop-list', '/batches', () =>
    page.getByRole('checkbox', { name: 'Empty batches' }).click(),
  );
});

test('batch detail and its sheets', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openByCode(page, FEATURED_BATCH_CODE);
  await capture(page, 'crop-scan-choice');
  await pressButton(page, 'Tunnel 4');
  await capture(page, 'crop-batch');

  await pressButton(page, /Record loss$/);
  await fillField(page, 'Plants lost', '20');
  await page.getByRole('radio', { name: 'Root rot' }).click();
  await capture(page, 'crop-sheet-loss');
  await closeSheet(page, { hasInput: true });
  await pressButton(page, /Adjust quantity/);
  await page.getByRole('tab', { name: 'Trays' }).click();
  await fillField(page, 'Trays', '78');
  await pressButton(page, 'Set quantity');
  await capture(page, 'crop-sheet-count');
  await closeSheet(page, { hasInput: true });
  await pressButton(page, /Move$/);
  await page.getByRole('tab', { name: 'Part of it' }).click();
  await fillField(page, 'Plants to move', '120');
  await pressButton(page, 'Scan a location');
  await capture(page, 'crop-sheet-scan');
  await scanCode(page, RESTRICTED_LOCATION_CODE);
  await capture(page, 'crop-sheet-move');
  await closeSheet(page, { hasInput: true });
  await pressButton(page, /Update growth/);
  await capture(page, 'crop-sheet-growth');
  await closeSheet(page);
  await pressButton(page, /Note or photo/);
  await capture(page, 'crop-sheet-note');
  await closeSheet(page);
  await pressButton(page, 'More');
  await capture(page, 'crop-batch-menu');
  await pressButton(page, /Pot on/);
  await selectOption(page, 'New product', /Agapanthus/);
  await fillField(page, 'Pots made', '480');
  await selectOption(page, 'Expected ready', /Week/);
  await capture(page, 'crop-sheet-pot-on');
  await closeSheet(page, { hasInput: true });

  await page.mouse.move(195, 500);
  await page.mouse.wheel(0, 640);
  await capture(page, 'crop-batch-history');
  await pressButton(page, 'Loss · Root rot');
  await capture(page, 'crop-sheet-reversal');
  await closeSheet(page);
  await pressButton(page, 'More');
  await pressButton(page, /Edit code and dates/);
  await capture(page, 'crop-batch-edit');
});

test('batch history states', async ({ openApp, nursery: { admin, areaId, createMember } }) => {
  const { code } = await createBatch(admin, areaId);
  const page = await openApp(await createMember('sales', 'Tom Visser'));
  await captureQueryStates(page, 'crop-batch', '/batches/', () => openByCode(page, code));
});

test('scanning and locations', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openByCode(page, 'no such code');
  await capture(page, 'crop-scan-unknown');
  await pressButton(page, 'Type the code');
  await fillField(page, 'Code', RESTRICTED_LOCATION_CODE);
  await capture(page, 'crop-scan-typed');
  await pressButton(page, 'Search');
  await capture(page, 'crop-location');
  await pressButton(page, /Change or allow entry/);
  await capture(page, 'crop-location-restriction');
  await closeSheet(page);
  await pressButton(page, 'More');
  await capture(page, 'crop-location-menu');
  await pressButton(page, /Edit location/);
  await capture(page, 'crop-location-edit');
});

test('crop set-up', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openTab(page, 'Crop');
  await pressButton(page, 'New batch');
  await capture(page, 'crop-setup-batch');
  await pressButton(page, 'Back');
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Products');
  await capture(page, 'crop-setup-products');
  await pressButton(page, 'Agapanthus');
  await capture(page, 'crop-setup-product');
  await closeSheet(page);
  await pressButton(page, 'Back');
  await pressButton(page, 'Locations');
  await capture(page, 'crop-setup-locations');
  await pressButton(page, 'Back');
  await pressButton(page, 'Stages and reasons');
  await capture(page, 'crop-setup-terms');
  await pressButton(page, 'Growing');
  await capture(page, 'crop-setup-term');
});

test('a queued count and its conflict', async ({ openApp, nursery: { admin, areaId, createMember } }) => {
  const batch = await createBatch(admin, areaId, 1000);
  const { id: toLocationId } = await createLocation(admin, areaId, 'Bed 7');
  const page = await openApp(await createMember('worker', 'Marta Kowalska'));
  await openByCode(page, batch.code);
  await expect(findText(page, 'Started in')).toBeVisible();
  await goOffline(page);
  await openByCode(page, batch.code);
  await pressButton(page, /Adjust quantity/);
  await fillField(page, 'Plants counted', '990');
  await page.getByRole('radio', { name: 'Stock count' }).click();
  await pressButton(page, 'Set quantity');
  await expect(findText(page, '990 plants')).toBeVisible();
  await capture(page, 'crop-offline-pending');

  const split = await recordEvent(admin, batch, {
    kind: 'split',
    qty: 200,
    toLocationId,
    childBatchId: crypto.randomUUID(),
  });
  await goOnline(page);
  await expect(findText(page, /Couldn't send · Counted/)).toBeVisible();
  await capture(page, 'crop-offline-refused');
  await pressButton(page, /Couldn't send · Counted/);
  await capture(page, 'crop-offline-conflict');
  await pressButton(page, 'Back');
  await recordEvent(admin, split.batch, { kind: 'adjust', qty: 785, reason: 'Stock count' });
  await pressButton(page, /Couldn't send · Counted/);
  await expect(findText(page, 'their count already includes it')).toBeVisible();
  await capture(page, 'crop-offline-conflict-counted');
});
