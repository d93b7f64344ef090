import type { Page } from '@playwright/test';

import {
  findText,
  goOffline,
  openDocument,
  openTab,
  pickDate,
  pressButton,
  restartWithoutStoredData,
  scanCode,
} from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { createSiteCode, recordClockEvent } from '../support/clock';
import { expect, test } from '../support/fixtures';

async function captureDocument(page: Page, buttonName: string, name: string) {
  const documentPage = await openDocument(page, buttonName);
  await documentPage.setViewportSize({ width: 680, height: 1010 });
  await documentPage.screenshot({ path: `screenshots/${name}.png` });
  await documentPage.close();
}

async function openWithoutStoredData(page: Page, tileName: RegExp) {
  await restartWithoutStoredData(page);
  await pressButton(page, tileName);
}

async function openSites(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Sites');
}

test('clock and scanner', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await expect(findText(page, 'Clocked in · Tunnel gate')).toBeVisible();
  await capture(page, 'clock-in');
  await pressButton(page, /^Scan$/);
  await capture(page, 'clock-scan');
  await scanCode(page, `org:${crypto.randomUUID()}:site:${crypto.randomUUID()}:00`);
  await capture(page, 'clock-scan-rejected');
  await pressButton(page, 'Back');
  await page.evaluate(() => localStorage.setItem('dev:camera', 'blocked'));
  await pressButton(page, /^Scan$/);
  await capture(page, 'clock-camera-denied');
});

test('forgotten clock-out', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('ion'));
  await expect(findText(page, 'Forgot to clock out?')).toBeVisible();
  await capture(page, 'clock-forgotten');
  await pressButton(page, 'Clock out');
  await capture(page, 'clock-finish-question');
  await pressButton(page, 'Starting a new shift');
  await pickDate(page, 'Finish time', '05:00');
  await pressButton(page, 'Save and clock in');
  await capture(page, 'clock-finish-time');
});

test('rejected and pending events', async ({ openApp, nursery }) => {
  const code = await createSiteCode(nursery);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await expect(findText(page, 'Clocked out')).toBeVisible();
  await capture(page, 'clock-out');
  await pressButton(page, /^Scan$/);
  await scanCode(page, code.slice(0, -1));
  await expect(findText(page, "couldn't be sent")).toBeVisible();
  await pressButton(page, 'View');
  await pressButton(page, 'Edit and resend');
  await capture(page, 'clock-edit');
  await goOffline(page);
  await pressButton(page, 'Clock in');
  await capture(page, 'clock-pending');
});

test('sites', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openSites(page);
  await capture(page, 'sites');
  await pressButton(page, /Tunnel gate/);
  await capture(page, 'sites-poster');
  await captureDocument(page, 'Print poster', 'sites-poster-printed');
  await pressButton(page, /Replace the code/);
  await capture(page, 'sites-rotate');
  await pressButton(page, 'Cancel');
  await pressButton(page, 'Back');
  await captureQueryStates(page, 'sites-poster', '/sites/', () => pressButton(page, /Canteen/));
});

test('no sites', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openSites(page);
  await capture(page, 'sites-empty');
  await pressButton(page, 'Add site');
  await capture(page, 'sites-add');
});

test('board', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await pressButton(page, /On site/);
  await capture(page, 'board');
  await captureDocument(page, 'Print roll call', 'board-roll-call-printed');
  await page.getByRole('radio', { name: /^On leave/ }).click();
  await capture(page, 'board-on-leave');
  await page.getByRole('radio', { name: /^Not in yet/ }).click();
  await capture(page, 'board-not-in');
  await goOffline(page);
  await pressButton(page, /On site/);
  await capture(page, 'board-offline');
});

test('empty board and a flag', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Oksana Danylko');
  const page = await openApp(nursery.admin);
  await pressButton(page, /On site/);
  await capture(page, 'board-empty');
  await recordClockEvent(worker, 'in', 26);
  await recordClockEvent(worker, 'out', 18, { isTyped: true });
  await pressButton(page, /Typed time/);
  await capture(page, 'board-flag');
});

test('board and crew without stored data', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await captureQueryStates(page, 'board-states', '/board', () => openWithoutStoredData(page, /On site/));
  await captureQueryStates(page, 'crew-states', '/roster', () => openWithoutStoredData(page, /^Crew/));
});

test('crew and badges', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, 'Crew');
  await capture(page, 'crew');
  await page.getByRole('checkbox', { name: /^All/ }).click();
  await capture(page, 'crew-selected');
  await page.getByRole('checkbox', { name: /^All/ }).click();
  await pressButton(page, 'Scan badges');
  await pressButton(page, 'Badge: Bram Jansen');
  await pressButton(page, 'Badge: Elena Dumitru');
  await capture(page, 'crew-scan');
  await pressButton(page, 'Back');
  await pressButton(page, 'Badges');
  await capture(page, 'crew-badges');
  await pressButton(page, /Bram Jansen/);
  await capture(page, 'crew-badge');
  await pressButton(page, 'Close');
  await pressButton(page, 'Print badges');
  for (const name of [/Bram Jansen/, /Elena Dumitru/]) await page.getByRole('checkbox', { name }).last().click();
  await capture(page, 'crew-badges-print');
  await captureDocument(page, 'Print (2)', 'crew-badges-printed');
  await goOffline(page);
  await pressButton(page, 'Crew');
  await page.getByRole('checkbox', { name: /^All/ }).click();
  await capture(page, 'crew-offline');
});
