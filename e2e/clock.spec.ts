import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import {
  fillField,
  findText,
  goOffline,
  goOnline,
  openDocument,
  openTab,
  pressButton,
  scanCode,
} from './support/actions';
import { createSiteCode, listClockEvents, recordClockEvent } from './support/clock';
import { createNursery, expect, test } from './support/fixtures';

async function decodePrintedCode(documentPage: Page): Promise<string> {
  const { data, width, height } = PNG.sync.read(await documentPage.locator('.qr').first().screenshot());
  await documentPage.close();
  return jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '';
}

async function scanSite(page: Page, code: string) {
  await pressButton(page, /^Scan$/);
  await scanCode(page, code);
}

test('acceptance check 2: one tap and a scan clock in, and scanning again clocks out', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const code = await createSiteCode(nursery);
  const page = await openApp(worker);

  await scanSite(page, code);
  await expect(page.getByTestId('toast')).toBeHidden();
  await expect(findText(page, 'Clocked in · Tunnel gate')).toBeVisible();
  await scanSite(page, code);

  await expect(findText(page, /^Clocked out$/)).toBeVisible();
  await expect
    .poll(() => listClockEvents(worker))
    .toMatchObject([
      { kind: 'in', manual: false },
      { kind: 'out', manual: false },
    ]);
});

test('acceptance check 3: another organization’s code is rejected and stores nothing', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);

  await scanSite(page, await createSiteCode(await createNursery()));

  await expect(findText(page, 'This code belongs to another organization')).toBeVisible();
  await pressButton(page, 'Back');
  await expect(findText(page, 'Clocked out')).toBeVisible();
  expect(await listClockEvents(worker)).toEqual([]);
});

test('one tap clocks in, and a double tap does not clock out again', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);

  await page.getByRole('button', { name: 'Clock in' }).dblclick({ delay: 60 });

  await expect(page.getByRole('button', { name: 'Clock out' })).toBeEnabled();
  await expect.poll(() => listClockEvents(worker)).toMatchObject([{ kind: 'in', manual: true }]);
});

test('a shift scanned offline survives a restart and is stored once', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const code = await createSiteCode(nursery);
  const page = await openApp(worker);
  await expect(findText(page, 'Clocked out')).toBeVisible();
  await goOffline(page);

  await scanSite(page, code);
  await expect(findText(page, 'Saved on this phone')).toBeVisible();
  await page.reload();
  await expect(findText(page, 'Clocked in · Tunnel gate')).toBeVisible();
  await pressButton(page, 'Clock out');
  await goOnline(page);

  await expect.poll(() => listClockEvents(worker)).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
});

test('a forgotten clock-out asks for the finish time, which the supervisor accepts', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Ion Popa');
  await recordClockEvent(worker, 'in', 24);
  const board = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await pressButton(board, /On site/);
  await expect(findText(board, 'Ion Popa never clocked out')).toBeVisible();
  const page = await openApp(worker);

  await scanSite(page, await createSiteCode(nursery));
  await pressButton(page, 'Starting a new shift');
  await pressButton(page, 'Save and clock in');
  await pressButton(board, /Typed time/);
  await pressButton(board, 'The time is right');

  await expect(findText(board, 'Typed time')).toBeHidden();
  await expect(findText(board, 'Tunnels 1')).toBeVisible();
});

test('the board shows a clock-in within 5 seconds and prints the roll call', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta <b>Kowalska');
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await pressButton(page, /On site/);
  await expect(findText(page, 'Nobody is on site')).toBeVisible();

  await recordClockEvent(worker, 'in', 0);

  await expect(findText(page, 'Marta <b>Kowalska')).toBeVisible({ timeout: 5000 });
  await expect((await openDocument(page, 'Print roll call')).getByText('Marta <b>Kowalska')).toBeVisible();
});

test('a printed poster clocks until its code is replaced', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Sites');
  await pressButton(page, 'Add site');
  await fillField(page, 'Name', 'Tunnel gate');
  await pressButton(page, 'Save');
  const code = await decodePrintedCode(await openDocument(page, 'Print poster'));
  expect(await recordClockEvent(nursery.admin, 'in', 0, { code })).toMatchObject({ manual: false });

  await pressButton(page, /Replace the code/);
  await pressButton(page, 'Replace the code');

  await expect(findText(page, 'Last replaced')).toBeVisible();
  await expect(recordClockEvent(nursery.admin, 'out', 0, { code })).rejects.toThrow('clock.invalid_code');
});

test('a supervisor clocks a worker offline with a printed badge', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Bram Jansen');
  const supervisor = await nursery.createMember('supervisor', 'Sanne de Wit');
  const page = await openApp(supervisor);
  await pressButton(page, 'Crew');
  await pressButton(page, 'Badges');
  await pressButton(page, /Bram Jansen/);
  const code = await decodePrintedCode(await openDocument(page, 'Print'));
  await expect(page.getByRole('button', { name: 'Revoke badge' })).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Crew');
  await pressButton(page, 'Scan badges');
  await scanCode(page, code);
  await pressButton(page, 'Clock in (1)');
  await expect(findText(page, /In since .* waiting to send/)).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => listClockEvents(worker))
    .toMatchObject([{ kind: 'in', manual: false, enteredBy: supervisor.memberId }]);
});
