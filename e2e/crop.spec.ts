import { formatLabelPayload } from '@/components/crop/labelCodes';
import { addWeeks, getWeekNumber, getWeekOfDate } from '@/utils/dates';

import { fillField, findText, openTab, pressButton, scanCode, selectOption } from './support/actions';
import { createBatch, createProduct, getQuantity, recordEvent } from './support/crop';
import { openBatch, recordLoss } from './support/cropActions';
import { expect, test } from './support/fixtures';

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
  await expect(findText(page, 'No batches in stock')).toBeVisible();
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

test("an open batch shows a colleague's loss", async ({ nursery, openApp }) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatch(page);
  await expect(findText(page, 'Started in Tunnel 4')).toBeVisible();

  await recordEvent(nursery.admin, batch, { kind: 'loss', qty: 20 });

  await expect(findText(page, 'Loss · Frost')).toBeVisible();
  await expect(findText(page, '480 plants')).toBeVisible();
});
