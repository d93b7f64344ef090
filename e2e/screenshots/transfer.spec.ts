import { TIME_ZONE } from '@/dev/accounts';
import { addWeeks, getDateInZone, getWeekNumber, getWeekOfDate } from '@/utils/dates';

import { findText, pressButton } from '../support/actions';
import { capture, captureQueryStates } from '../support/capture';
import { API_URL } from '../support/environment';
import { createEmptyOrganization, expect, test } from '../support/fixtures';
import { openAdminRow, pickCsv } from '../support/transfer';

const weekNumber = getWeekNumber(addWeeks(getWeekOfDate(getDateInZone(Date.now(), TIME_ZONE)), 6));

test('importing a stock list', async ({ openApp }) => {
  const page = await openApp(await createEmptyOrganization());
  await openAdminRow(page, 'Import');
  await capture(page, 'transfer-kinds');
  await pressButton(page, 'Forecasts');
  await pickCsv(page, 'Forecast.csv', [`Plant;Pot;wk ${weekNumber}`, "Lavender 'Hidcote';2 L;3000"]);
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import now');
  await pressButton(page, 'Done');

  await pressButton(page, 'Batches');
  await capture(page, 'transfer-file');
  await pickCsv(page, 'Stock spring.csv', [
    'Plant;Pot;Qty;Tunnel;Potted;Ready;Price;Stage',
    `Lavender 'Hidcote';2 L;1.250;Tunnel 1;03/04/2026;wk ${weekNumber};2,40;In bud`,
    "Salvia 'Caradonna';1 L;860;Tunnel 2;;;1,95",
    "Geranium 'Rozanne';2 L;420;;;;3,10",
    'Rosemary;9 cm;2400;Tunnel 2;;;0,85',
    'Thyme;9 cm;12,5;Tunnel 2;;;0,85',
  ]);
  await capture(page, 'transfer-columns');
  await pressButton(page, 'Price');
  await capture(page, 'transfer-column-sheet');
  await pressButton(page, 'Close');
  await pressButton(page, 'Continue');
  await capture(page, 'transfer-preview');
  await page.getByRole('switch', { name: 'Keep the forecasts' }).scrollIntoViewIfNeeded();
  await capture(page, 'transfer-preview-defaults');
  await pressButton(page, 'Location:');
  await capture(page, 'transfer-location-sheet');
  await pressButton(page, 'Close');
  await findText(page, 'Ignored columns').scrollIntoViewIfNeeded();
  await capture(page, 'transfer-preview-lists');
  await page.getByRole('button', { name: 'Show more' }).first().click();
  await capture(page, 'transfer-list-sheet');
  await pressButton(page, 'Done');

  let releaseRequest = () => {};
  const isCaptured = new Promise<void>((resolve) => (releaseRequest = resolve));
  await page.route(`${API_URL}/imports?*`, (route) => isCaptured.then(() => route.continue()));
  await page.getByRole('switch', { name: 'Leave out refused rows' }).click();
  await pressButton(page, 'Import now');
  await capture(page, 'transfer-progress');
  releaseRequest();
  await expect(findText(page, 'Your file is in')).toBeVisible();
  await capture(page, 'transfer-result');
});

test('importing people, after files that cannot be read', async ({ openApp }) => {
  const page = await openApp(await createEmptyOrganization());
  await openAdminRow(page, 'Import');
  await pressButton(page, 'People');
  await captureQueryStates(page, 'transfer-columns', '/imports/', () => pickCsv(page, 'Staff.csv', ['Name', 'Marta']));
  await pickCsv(page, 'Staff.xlsx', ['not a workbook']);
  await capture(page, 'transfer-unreadable');
  await pickCsv(page, 'Staff.csv', ['Nombre;Zona', 'José Núñez;Túneles', 'Zoë Smit;Túneles'], 'latin1');
  await capture(page, 'transfer-encoding');
  await page.getByRole('radio', { name: 'Western' }).click();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Import now');
  await expect(findText(page, 'Your file is in')).toBeVisible();
  await capture(page, 'transfer-result-people');
});

test('export', async ({ openApp }) => {
  const page = await openApp(await createEmptyOrganization());
  await openAdminRow(page, 'Export');
  await capture(page, 'transfer-export');
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await pressButton(page, 'Share the workbook');
  await capture(page, 'transfer-export-offline');
});
