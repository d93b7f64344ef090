import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { TIME_ZONE } from '@/dev/accounts';
import { addWeeks, getDateInZone, getWeekNumber, getWeekOfDate } from '@/utils/dates';

import { fillField, findText, openDocument, openTab, pressButton } from './support/actions';
import { createEmptyOrganization, expect, test } from './support/fixtures';
import { openAdminRow, pickCsv, pickFile } from './support/transfer';

const currentWeek = getWeekOfDate(getDateInZone(Date.now(), TIME_ZONE));
const deliveryWeekNumber = getWeekNumber(addWeeks(currentWeek, 2));

async function finishImport(page: Page) {
  await pressButton(page, 'Import now');
  await expect(findText(page, 'Your file is in')).toBeVisible();
}

test('two files take an empty organization to a correct availability table', async ({ openApp }) => {
  const page = await openApp(await createEmptyOrganization());
  await openAdminRow(page, 'Import');

  await pressButton(page, 'Batches');
  await pickCsv(page, 'stock.csv', ['\uFEFFStock list', '', 'PLANT;Aantal', 'Lavender;1.250', 'Salvia;300']);
  await pressButton(page, 'Continue');
  await expect(findText(page, '“1.250” was read as 1250')).toBeVisible();
  await pressButton(page, 'Location:');
  await fillField(page, 'Name', 'Tunnel 1');
  await pressButton(page, 'Done');
  await expect(page.getByRole('button', { name: 'Location: Tunnel 1' })).toBeVisible();
  await finishImport(page);
  await pressButton(page, 'Done');

  await pressButton(page, 'Commitments');
  await pickCsv(page, 'orders.csv', [
    'Customer,Plant,Wk,Qty,Type',
    `Green & Co,lavender,wk ${deliveryWeekNumber},400,Order`,
    `Bloom,Lavender,W${deliveryWeekNumber},100,Reservation`,
  ]);
  await pressButton(page, 'Continue');
  await finishImport(page);
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');

  await openTab(page, 'Sales');
  await pressButton(page, 'Lavender');
  const name = new RegExp(
    `^Week ${deliveryWeekNumber}, Forecast 0, Physical 1,?250, Reserved 100, Ordered 400, Available 750$`,
  );
  await expect(page.getByRole('button', { name })).toBeVisible();
});

test('a staff list in a Western encoding ends in invitation slips', async ({ openApp }) => {
  const page = await openApp(await createEmptyOrganization());
  await openAdminRow(page, 'Import');
  await pressButton(page, 'People');

  await pickCsv(page, 'staff.csv', ['Nombre;Rol', 'José Núñez;Worker', 'Zoë Smit;Sales'], 'latin1');
  await page.getByRole('radio', { name: 'Western' }).click();
  await pressButton(page, 'Continue');
  await finishImport(page);
  await pressButton(page, 'Print invitation slips');
  const slips = await openDocument(page, 'Print');

  await expect(slips.getByRole('heading', { level: 2 })).toHaveText([/José Núñez|Zoë Smit/, /José Núñez|Zoë Smit/]);
});

test('an unknown column is mapped by hand, and a refused row is left out', async ({ openApp }) => {
  const admin = await createEmptyOrganization();
  const page = await openApp(admin);
  await openAdminRow(page, 'Import');
  await pressButton(page, 'Batches');

  await pickCsv(page, 'stock.csv', ['Plant;On the bench', 'Lavender;200', 'Salvia;12,5']);
  await expect(findText(page, 'Tap the column that holds: Quantity')).toBeVisible();
  await pressButton(page, 'On the bench');
  await page.getByRole('radio', { name: 'Quantity' }).click();
  await pressButton(page, 'Continue');
  await expect(findText(page, 'Row 3 · On the bench · “12,5”')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Import now' })).toBeDisabled();
  await page.getByRole('switch', { name: 'Leave out refused rows' }).click();
  await finishImport(page);

  expect((await admin.call('listProducts', undefined)).map(({ name }) => name)).toEqual(['Lavender']);
});

test('the exported workbook holds nothing new for its own organization', async ({ openApp, nursery }) => {
  await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(nursery.admin);
  await openAdminRow(page, 'Export');

  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share the workbook')]);
  await pressButton(page, 'Back');
  await pressButton(page, 'Import');
  await pressButton(page, 'People');
  await pickFile(page, download.suggestedFilename(), await readFile(await download.path()));
  await expect(page.getByRole('button', { name: 'Sheet: People' })).toBeVisible();
  await pressButton(page, 'Continue');

  await expect(page.getByRole('button', { name: 'Nothing to import' })).toBeDisabled();
});
