import type { Page } from '@playwright/test';

import { TIME_ZONE } from '@/dev/accounts';
import { addWeeks, getDateInZone, getWeekNumber, getWeekOfDate } from '@/utils/dates';

import { fillField, findText, openDocument, openTab, pressButton, selectOption } from './support/actions';
import { expect, test, type Nursery } from './support/fixtures';

const currentWeek = getWeekOfDate(getDateInZone(Date.now(), TIME_ZONE));
const deliveryWeek = addWeeks(currentWeek, 2);
const weekLabel = `Week ${getWeekNumber(deliveryWeek)}`;
const weekOption = new RegExp(`^${weekLabel}\\b`);

/** Adds the product Lavender and the location Tunnel 1, and returns a function that adds a ready batch. */
async function createCatalogue({ admin, areaId }: Nursery) {
  const product = await admin.call('createProduct', {
    createProductInput: { clientId: crypto.randomUUID(), name: 'Lavender' },
  });
  const location = await admin.call('createLocation', {
    createLocationInput: { clientId: crypto.randomUUID(), areaId, code: 'T1', name: 'Tunnel 1' },
  });
  const { stages } = await admin.call('listCropTerms', undefined);
  const batchFields = { productId: product.id, locationId: location.id, stage: stages[0]!.id, isInForecast: false };
  return (code: string, quantity: number, readyWeek = currentWeek) =>
    admin.call('createBatch', {
      createBatchInput: { ...batchFields, clientId: crypto.randomUUID(), code, quantity, readyWeek },
    });
}

async function openProduct(page: Page) {
  await openTab(page, 'Sales');
  await pressButton(page, 'Lavender');
}

async function enterForecast(page: Page, qty: number) {
  await pressButton(page, 'Edit forecast');
  await fillField(page, weekLabel, String(qty));
  await pressButton(page, 'Save');
}

async function enterReservation(page: Page, qty: number) {
  await pressButton(page, 'New commitment');
  await fillField(page, 'Customer', 'Green & Co');
  await selectOption(page, 'Delivery week', weekOption);
  await fillField(page, 'Quantity', String(qty));
  await pressButton(page, 'Save');
}

type Figures = [forecast: number, physical: number, reserved: number, ordered: number, available: number];

async function expectFigures(page: Page, figures: Figures) {
  const labels = ['Forecast', 'Physical', 'Reserved', 'Ordered', 'Available'];
  const texts = figures.map((figure) => String(figure).replace('-', '−'));
  const name = [weekLabel, ...labels.map((label, index) => `${label} ${texts[index]}`)].join(', ');
  const row = page.getByRole('button', { name, exact: true });
  await expect(row.getByText(/^−?\d+$/)).toHaveText([String(getWeekNumber(deliveryWeek)), ...texts]);
}

test('acceptance check 9: forecast 100, physical 200 and reservations 250 leave 50 available', async ({
  openApp,
  nursery,
}) => {
  const createBatch = await createCatalogue(nursery);
  await createBatch('B-1', 200);
  const page = await openApp(await nursery.createMember('sales', 'Tom Visser'));

  await openProduct(page);
  await enterForecast(page, 100);
  await enterReservation(page, 250);

  await expectFigures(page, [100, 200, 250, 0, 50]);
});

test('a reservation beyond the stock is saved, and a warning names the week', async ({ openApp, nursery }) => {
  const createBatch = await createCatalogue(nursery);
  await createBatch('B-1', 200);
  const page = await openApp(await nursery.createMember('sales', 'Tom Visser'));

  await openProduct(page);
  await enterReservation(page, 290);

  await expect(page.getByRole('dialog').last()).toContainText(new RegExp(`Saved, but.*${weekLabel}−90`));
  await pressButton(page, 'Done');
  await expectFigures(page, [0, 200, 290, 0, -90]);
});

test('a sale runs from forecast to dispatch, through a loss and its replacement', async ({ openApp, nursery }) => {
  const createBatch = await createCatalogue(nursery);
  const seller = await nursery.createMember('sales', 'Tom Visser');
  const table = await openApp(seller);
  await openProduct(table);

  await test.step('forecast', async () => {
    await enterForecast(table, 600);
    await expectFigures(table, [600, 0, 0, 0, 600]);
  });

  await test.step('batch', async () => {
    const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
    await openTab(page, 'Crop');
    await pressButton(page, 'New batch');
    await selectOption(page, 'Product', 'Lavender');
    await selectOption(page, 'Location', 'Tunnel 1');
    await fillField(page, 'Quantity', '500');
    await selectOption(page, 'Expected ready', weekOption);
    await fillField(page, 'Code', 'B-1');
    await pressButton(page, 'Save');
    await expectFigures(table, [100, 500, 0, 0, 600]);
    await page.close();
  });

  await test.step('reservation', async () => {
    await enterReservation(table, 450);
    await expectFigures(table, [100, 500, 450, 0, 150]);
  });

  const sale = await openApp(seller);
  await test.step('order', async () => {
    await openTab(sale, 'Sales');
    await openTab(sale, 'Commitments');
    await pressButton(sale, 'Green & Co');
    await pressButton(sale, 'More');
    await pressButton(sale, 'Change to order');
    await expectFigures(table, [100, 500, 0, 450, 150]);
  });

  await test.step('assignment', async () => {
    await pressButton(sale, 'Assign as proposed');
    await expect(findText(sale, '450 assigned from B-1')).toBeVisible();
    await pressButton(sale, 'Back');
    await createBatch('B-2', 200, deliveryWeek);
    await expectFigures(table, [100, 700, 0, 450, 350]);
  });

  await test.step("a worker's loss", async () => {
    const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
    await openTab(page, 'Crop');
    await pressButton(page, /B-1/);
    await expect(findText(page, '50 free')).toBeVisible();
    await pressButton(page, 'Record loss');
    await fillField(page, 'Plants lost', '100');
    await page.getByRole('radio', { name: 'Frost' }).click();
    await pressButton(page, 'Record loss of 100');
    await expectFigures(table, [100, 600, 0, 450, 250]);
    await page.close();
  });

  await test.step('alert and replacement', async () => {
    await openTab(sale, 'Inbox');
    await pressButton(sale, new RegExp(`Green & Co is 50 short of Lavender for ${weekLabel}`));
    await pressButton(sale, 'Assign replacement');
    await expect(findText(sale, '50 assigned from B-2')).toBeVisible();
    await expect(table.getByRole('tab', { name: 'Sales', exact: true })).toBeVisible();
    await expectFigures(table, [100, 600, 0, 450, 250]);
  });

  await test.step('dispatch', async () => {
    await pressButton(sale, 'Delivery');
    await expect((await openDocument(sale, 'Share picking list')).locator('tbody tr')).toHaveText([
      /Tunnel 1\s*B-1\s*Lavender\s*400/,
      /Tunnel 1\s*B-2\s*Lavender\s*50/,
      /Total\s*450/,
    ]);
    await pressButton(sale, 'Dispatch');
    await pressButton(sale, 'Dispatch 450');
    await expect(findText(sale, 'Fulfilled')).toBeVisible();
    await expect((await openDocument(sale, 'Share PDF')).getByRole('heading').first()).toHaveText('Delivery note 1');
    await expectFigures(table, [100, 150, 0, 0, 250]);
  });
});

test('a partial dispatch of batches assigned by hand can be reversed', async ({ openApp, nursery }) => {
  const createBatch = await createCatalogue(nursery);
  const batch = await createBatch('B-1', 200);
  const page = await openApp(await nursery.createMember('sales', 'Tom Visser'));
  const getQuantity = async () => (await nursery.admin.call('getBatch', { batchId: batch.id })).batch.quantity;
  await openProduct(page);
  await enterReservation(page, 150);
  await openTab(page, 'Commitments');
  await pressButton(page, 'Green & Co');

  await pressButton(page, 'Assign by hand');
  await fillField(page, 'B-1', '201');
  await pressButton(page, 'Save');
  await expect(findText(page, 'The most allowed is 200')).toBeVisible();
  await fillField(page, 'B-1', '120');
  await pressButton(page, 'Save');
  await pressButton(page, 'Delivery Picking');
  await pressButton(page, 'Dispatch');
  await fillField(page, 'Lavender', '0');
  await pressButton(page, 'Dispatch 0');
  await expect(findText(page, 'Enter at least one quantity')).toBeVisible();
  await fillField(page, 'Lavender', '80');
  await pressButton(page, 'Dispatch 80');
  await expect.poll(getQuantity).toBe(120);

  await pressButton(page, 'Reverse');
  await fillField(page, 'Reason', 'Wrong lorry');
  await pressButton(page, 'Reverse');
  await expect.poll(getQuantity).toBe(200);
});
