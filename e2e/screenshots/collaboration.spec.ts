import type { Page } from '@playwright/test';

import { drawPlants, foliage } from '@/dev/demo/collaborationPhotos';

import { fillField, findText, goOffline, openDocument, openTab, pressButton, scanCode } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { expect, test } from '../support/fixtures';

async function openReviewLists(page: Page) {
  await openTab(page, 'Crop');
  await pressButton(page, 'Review lists');
}

async function openFeaturedBatch(page: Page) {
  await openTab(page, 'Crop');
  await pressButton(page, 'Scan a label');
  await scanCode(page, 'B-2714');
  await pressButton(page, /Tunnel 4/);
}

test('inbox', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await openTab(page, 'Inbox');
  await capture(page, 'inbox-notifications');
  await openTab(page, 'Discussions');
  await capture(page, 'inbox-discussions');
});

test('empty inbox and review lists', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await captureQueryStates(page, 'inbox', '/notifications', () => openTab(page, 'Inbox'));
  await page.reload();
  await openTab(page, 'Inbox');
  await capture(page, 'inbox-empty');
  await openTab(page, 'Discussions');
  await capture(page, 'inbox-discussions-empty');
  await openReviewLists(page);
  await capture(page, 'review-lists-empty');
  await captureQueryStates(page, 'review-lists', '/review-lists', () => openTab(page, 'Finished'));
});

test('discussion', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openTab(page, 'Inbox');
  await openTab(page, 'Discussions');
  await pressButton(page, /B-2714/);
  await expect(findText(page, 'the other rows look fine')).toBeVisible();
  await capture(page, 'discussion');
  await pressButton(page, 'Open photo 1');
  await capture(page, 'photo-viewer');
  await pressButton(page, 'Close');
  await pressButton(page, 'Taking part');
  await capture(page, 'discussion-participants');
  await pressButton(page, 'Close');
  await pressButton(page, 'Bring in colleagues');
  await page.getByRole('checkbox', { name: /Bram/ }).click();
  await capture(page, 'discussion-bring-in');
  await pressButton(page, 'Close');

  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a photo')]);
  await chooser.setFiles({ name: 'plants.png', mimeType: 'image/png', buffer: drawPlants(foliage.lavender) });
  await fillField(page, 'Message', 'This is how they look today.');
  await capture(page, 'discussion-draft');
  await page.evaluate(() => localStorage.setItem('dev:camera', 'blocked'));
  await pressButton(page, 'Take a photo');
  await capture(page, 'photo-permission');

  await goOffline(page);
  await openTab(page, 'Inbox');
  await openTab(page, 'Discussions');
  await pressButton(page, /B-2714/);
  await capture(page, 'discussion-offline');
});

test('empty discussion', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('ion'));
  await openTab(page, 'Crop');
  await pressButton(page, /B-2401/);
  await pressButton(page, 'Discussion');
  await capture(page, 'discussion-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Back');
  await pressButton(page, /B-2402/);
  await captureQueryStates(page, 'discussion-messages', '/threads/', () => pressButton(page, 'Discussion'));
});

test('review lists', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openReviewLists(page);
  await capture(page, 'review-lists');
  await pressButton(page, 'New review list');
  await capture(page, 'review-list-form');
  await pressButton(page, 'Back');
  await openTab(page, 'Finished');
  await capture(page, 'review-lists-finished');
  await openTab(page, 'Open');
  await pressButton(page, /Stock count, Tunnel 4/);
  await capture(page, 'review-list');
  await pressButton(page, 'Cancel the list');
  await capture(page, 'review-list-cancel');
  await pressButton(page, 'Close');
  await pressButton(page, 'Scan a label');
  await scanCode(page, 'T1-A');
  await capture(page, 'review-list-scan');
  await pressButton(page, 'Scan again');
  await scanCode(page, 'B-2714');
  await capture(page, 'review-list-item');

  await goOffline(page);
  await openReviewLists(page);
  await pressButton(page, /Stock count, Tunnel 4/);
  await page.getByRole('button', { name: 'Done', exact: true }).first().click();
  await capture(page, 'review-list-offline');
});

test('review list states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openReviewLists(page);
  await openTab(page, 'Finished');
  await captureQueryStates(page, 'review-list-finished', '/review-lists/', () => pressButton(page, /Completed$/));
});

test('labels', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openFeaturedBatch(page);
  await pressButton(page, 'More');
  await pressButton(page, 'Print label');
  for (let count = 1; count < 8; count++) await pressButton(page, 'Increase · Copies');
  await pressButton(page, 'Increase · Already used');
  await capture(page, 'labels');
  const documentPage = await openDocument(page, 'Print');
  await documentPage.locator('.page').screenshot({ path: 'screenshots/labels-a4.png' });
});
