import { pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('reports', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, 'Reports');
  await capture(page, 'reports-losses');
  await page.getByRole('radio', { name: '52 weeks' }).click();
  await capture(page, 'reports-year');
  await page.getByRole('radio', { name: '8 weeks' }).click();
  await pressButton(page, 'Other dates');
  await capture(page, 'reports-period');
  await pressButton(page, 'Done');
  await page.getByRole('tab', { name: 'Counts' }).click();
  await page.getByRole('radio', { name: 'Location' }).click();
  await capture(page, 'reports-counts');
  await page.getByRole('tab', { name: 'Output' }).click();
  await capture(page, 'reports-output');
  await page.getByRole('tab', { name: 'Stock' }).click();
  await capture(page, 'reports-stock');
  const [download] = await Promise.all([page.waitForEvent('download'), pressButton(page, 'Share as Excel')]);
  expect(download.suggestedFilename()).toMatch(/^Stock .*\.xlsx$/);
});

test('reports without data', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await pressButton(page, 'Reports');
  await capture(page, 'reports-empty');
  await captureQueryStates(page, 'reports', '/reports/', () => page.getByRole('tab', { name: 'Stock' }).click());
});
