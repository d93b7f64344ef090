import type { Page } from '@playwright/test';

import { formatLabelPayload } from '@/components/crop/labelCodes';
import { addWeeks, getWeekNumber, getWeekOfDate } from '@/utils/dates';

import {
  fillField,
  findText,
  goOffline,
  goOnline,
  openTab,
  pressButton,
  scanCode,
  selectOption,
} from './support/actions';
import { createBatch, createLocation, createProduct, getQuantity, recordEvent } from './support/crop';
import { expect, test } from './support/fixtures';

async function openBatch(page: Page, name: string | RegExp = 'Lavender') {
  await openTab(page, 'Crop');
  await pressButton(page, name);
  await expect(findText(page, 'History')).toBeVisible();
}

async function recordLoss(page: Page, qty: number) {
  await pressButton(page, /Record loss$/);
  await fillField(page, 'Plants lost', String(qty));
  await page.getByRole('radio', { name: 'Root rot' }).click();
  await pressButton(page, `Record loss of ${qty}`);
  await expect(page.getByRole('dialog')).toBeHidden();
}

async function recordCount(page: Page, qty: number) {
  await pressButton(page, /Adjust quantity/);
  await fillField(page, 'Plants counted', String(qty));
  await page.getByRole('radio', { name: 'Stock count' }).click();
  await pressButton(page, 'Set quantity');
  await expect(page.getByRole('dialog')).toBeHidden();
}

/** Opens the batch once, so that the phone has it, and then restarts without a connection. */
async function openBatchOffline(page: Page) {
  await openBatch(page);
  await expect(findText(page, 'Started in Tunnel 4')).toBeVisible();
  await goOffline(page);
  await openBatch(page);
}

test('acceptance check 8: a loss needs a reason, lowers the quantity and shows in the history', async ({
  nursery,
  openApp,
}) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatch(page);

  await pressButton(page, /Record loss$/);
  await fillField(page, 'Plants lost', '20');
  await pressButton(page, 'Record loss of 20');
  await expect(findText(page, 'Choose a reason')).toBeVisible();
  expect(await getQuantity(nursery.admin, batch.id)).toBe(500);

  await page.getByRole('radio', { name: 'Root rot' }).click();
  await pressButton(page, 'Record loss of 20');
  await expect(findText(page, '480 plants')).toBeVisible();
  await expect(findText(page, 'Loss · Root rot')).toBeVisible();
  await expect(findText(page, '−20')).toBeVisible();
  await expect.poll(() => getQuantity(nursery.admin, batch.id)).toBe(480);
});

test('a loss after scanning takes three taps and the number', async ({ nursery, openApp }) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(nursery.admin);
  await openTab(page, 'Crop');
  await pressButton(page, 'Scan a label');
  await scanCode(page, formatLabelPayload({ orgId: nursery.admin.orgId, kind: 'batch', id: batch.id }));

  await recordLoss(page, 20);

  await expect.poll(() => getQuantity(nursery.admin, batch.id)).toBe(480);
});

test('a supervisor creates a product, a location and a batch from one form', async ({ nursery, openApp }) => {
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await openTab(page, 'Crop');
  await expect(findText(page, 'No batches yet')).toBeVisible();
  await pressButton(page, 'New batch');
  await pressButton(page, 'Add a product');
  await fillField(page, 'Name', 'Salvia');
  await pressButton(page, 'Save');
  await pressButton(page, 'Add a location');
  await fillField(page, 'Name', 'Bed 7');
  await fillField(page, 'Code', 'B7');
  await pressButton(page, 'Save');
  await expect(page.getByRole('dialog')).toBeHidden();
  await fillField(page, 'Quantity', '1200');
  await pressButton(page, 'Save');

  await expect(findText(page, '1,200 plants')).toBeVisible();
  await expect(findText(page, 'Started in Bed 7')).toBeVisible();
});

test('search works offline after a restart, and ignores accents and word order', async ({ nursery, openApp }) => {
  await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(nursery.admin);
  await openBatch(page);
  await goOffline(page);
  await openTab(page, 'Crop');

  await page.getByRole('searchbox').fill('rosemary');
  await expect(findText(page, 'No batches match')).toBeVisible();
  await page.getByRole('searchbox').fill('tunnel LÁVEN');
  await expect(findText(page, 'B-1001 · Tunnel 4')).toBeVisible();
});

test('losses of 20 and 30 queued on one batch give 450 without a prompt', async ({ nursery, openApp }) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(nursery.admin);
  await openBatchOffline(page);

  await recordLoss(page, 20);
  await recordLoss(page, 30);
  await expect(findText(page, '450 plants')).toBeVisible();
  await goOnline(page);

  await expect.poll(() => getQuantity(nursery.admin, batch.id)).toBe(450);
  await expect(findText(page, 'waiting to send')).toBeHidden();
  await expect(findText(page, "Couldn't send")).toBeHidden();
});

test("a queued count of 990 is carried forward by a colleague's move of 200", async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  const batch = await createBatch(admin, areaId, 1000);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatchOffline(page);
  await recordCount(page, 990);
  const childBatchId = crypto.randomUUID();
  await recordEvent(admin, batch, {
    kind: 'split',
    qty: 200,
    childBatchId,
    toLocationId: (await createLocation(admin, areaId, 'Bed 7')).id,
  });

  await goOnline(page);
  await pressButton(page, /Couldn't send · Counted 990/);
  await expect(findText(page, 'Part moved to Bed 7')).toBeVisible();
  await expect(findText(page, /^790$/)).toBeVisible();
  await pressButton(page, 'Re-apply');

  await expect.poll(() => getQuantity(admin, batch.id)).toBe(790);
  expect(await getQuantity(admin, childBatchId)).toBe(200);
});

test('a queued count of 480 is carried forward by a dispatch of 200', async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  const batch = await createBatch(admin, areaId);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatchOffline(page);
  await recordCount(page, 480);
  const order = {
    clientId: crypto.randomUUID(),
    customerName: 'Green & Co',
    type: 'order',
    week: getWeekOfDate(new Date().toISOString()),
  } as const;
  const { commitments } = await admin.call('createCommitments', {
    createCommitmentsInput: { ...order, lines: [{ productId: batch.productId, qty: 200 }] },
  });
  const commitmentId = commitments[0]!.id;
  await admin.call('setAllocations', {
    commitmentId,
    allocationsInput: { allocations: [{ batchId: batch.id, qty: 200 }] },
  });
  await admin.call('createDispatch', {
    createDispatchInput: { clientId: crypto.randomUUID(), lines: [{ commitmentId, batchId: batch.id, qty: 200 }] },
  });

  await goOnline(page);
  await pressButton(page, /Couldn't send · Counted 480/);
  await pressButton(page, 'Re-apply');

  await expect.poll(() => getQuantity(admin, batch.id)).toBe(280);
});

test('a split made offline can be edited before it is sent', async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  await createBatch(admin, areaId);
  await createLocation(admin, areaId, 'Bed 7');
  const page = await openApp(admin);
  await openBatchOffline(page);

  await pressButton(page, /Move$/);
  await page.getByRole('tab', { name: 'Part of it' }).click();
  await fillField(page, 'Plants to move', '200');
  await selectOption(page, 'Move to', 'Bed 7');
  await pressButton(page, 'Move 200');
  await pressButton(page, /^Bed 7/);
  await expect(findText(page, '200 plants')).toBeVisible();
  await recordLoss(page, 5);
  await goOnline(page);

  await expect(findText(page, 'B-1001-2')).toBeVisible();
  await expect
    .poll(async () => (await admin.call('searchBatches', {})).items.map(({ quantity }) => quantity))
    .toEqual([300, 195]);
});

test('potting on shows the forecast that results, and lowers it', async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  await createBatch(admin, areaId, 6000);
  const { id: productId } = await createProduct(admin, 'Lavender', '5 L');
  const week = addWeeks(getWeekOfDate(new Date().toISOString()), 3);
  await admin.call('setForecasts', { productId, forecastsInput: { weeks: [{ week, qty: 2500 }] } });
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatch(page);

  await pressButton(page, 'More');
  await pressButton(page, /Pot on/);
  await selectOption(page, 'New product', /Lavender 5/);
  await fillField(page, 'Pots made', '2000');
  await selectOption(page, 'Expected ready', new RegExp(`^Week ${getWeekNumber(week)} `));
  await expect(findText(page, 'the forecast goes from 2,500 to 500')).toBeVisible();
  await pressButton(page, 'Pot on');

  await expect.poll(() => admin.call('getBatchForecast', { productId, week })).toEqual({ qty: 500 });
});

test('a supervisor reverses a mistaken loss', async ({ nursery, openApp }) => {
  await recordEvent(nursery.admin, await createBatch(nursery.admin, nursery.areaId), { kind: 'loss', qty: 200 });
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await openBatch(page);

  await pressButton(page, 'Loss · Frost');
  await fillField(page, 'Reason', 'Wrong batch');
  await pressButton(page, 'Reverse');

  await expect(findText(page, '500 plants')).toBeVisible();
  await expect(findText(page, 'Entry reversed · Wrong batch')).toBeVisible();
});

test("an entry restriction set offline shows on the location's batches, and reaches colleagues", async ({
  nursery,
  openApp,
}) => {
  await createBatch(nursery.admin, nursery.areaId);
  const colleaguePage = await openApp(nursery.admin);
  await openBatch(colleaguePage);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatchOffline(page);

  await pressButton(page, 'Lavender');
  await pressButton(page, /Restrict entry/);
  await pressButton(page, /^12\sh/);
  await pressButton(page, 'Save');
  await expect(findText(page, /^Do not enter$/)).toBeVisible();
  await goOnline(page);

  await expect(findText(colleaguePage, 'Do not enter until')).toBeVisible();
});
