import type { Page } from '@playwright/test';

import { signInAs, type Person } from '@/dev/accounts';

import { fillField, findText, goOffline, goOnline, openTab, pressButton } from './support/actions';
import { listClockEvents } from './support/clock';
import { createBatch, recordEvent } from './support/crop';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function restartOffline(page: Page) {
  await expect(findText(page, 'Clocked out')).toBeVisible();
  await goOffline(page);
}

async function restartOfflineWithBatch(page: Page) {
  await openTab(page, 'Crop');
  await expect(findText(page, 'Lavender')).toBeVisible();
  await goOffline(page);
}

async function openBatch(page: Page) {
  await openTab(page, 'Crop');
  await pressButton(page, 'Lavender');
}

async function returnToToday(page: Page) {
  await expect(page.getByRole('dialog')).toBeHidden();
  await page.reload();
}

/** Starts the app with a new session, and returns the person with that session. */
async function restartAs(page: Page, { username }: Person): Promise<Person> {
  const person = (await signInAs(API_URL, username))!;
  await page.evaluate((token) => localStorage.setItem('dev:token', token), person.token);
  await page.reload();
  await expect(findText(page, 'Hello, ')).toBeVisible();
  return person;
}

test('a note containing U+0000 does not hold back a later clock event', async ({ openApp, nursery }) => {
  await createBatch(nursery.admin, nursery.areaId);
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await restartOfflineWithBatch(page);
  await openBatch(page);
  await pressButton(page, /Note or photo/);
  await fillField(page, 'Note', 'Aphids\u0000');
  await pressButton(page, 'Save');
  await returnToToday(page);
  await pressButton(page, 'Clock in');

  await goOnline(page);

  await expect.poll(() => listClockEvents(worker)).toHaveLength(1);
  await expect(findText(page, "1 entry couldn't be sent")).toBeVisible();
});

test('both clock events around a refused loss are stored', async ({ openApp, nursery }) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await restartOfflineWithBatch(page);
  await pressButton(page, 'Clock in');
  await openBatch(page);
  await pressButton(page, /Record loss$/);
  await fillField(page, 'Plants lost', '20');
  await page.getByRole('radio', { name: 'Root rot' }).click();
  await pressButton(page, 'Record loss of 20');
  await returnToToday(page);
  await pressButton(page, 'Clock out');
  await recordEvent(nursery.admin, batch, { kind: 'loss', qty: 490 });

  await goOnline(page);

  await expect.poll(() => listClockEvents(worker)).toMatchObject([{ kind: 'in' }, { kind: 'out' }]);
  await expect(findText(page, "1 entry couldn't be sent")).toBeVisible();
});

test('events queued under a revoked session keep their times after signing in again', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await restartOffline(page);
  for (const label of ['Clock in', 'Clock out', 'Clock in']) await pressButton(page, label);
  await expect(findText(page, '3 waiting to send')).toBeVisible();
  const revokedAt = Date.now();
  await worker.call('signOut', undefined);
  await goOnline(page);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();

  const signedInWorker = await restartAs(page, worker);

  await expect.poll(() => listClockEvents(signedInWorker)).toHaveLength(3);
  for (const event of await listClockEvents(signedInWorker)) expect(Date.parse(event.at)).toBeLessThan(revokedAt);
});

test('a queued event waits for its member while another uses the phone', async ({ openApp, nursery }) => {
  const marta = await nursery.createMember('worker', 'Marta Kowalska');
  const ion = await nursery.createMember('worker', 'Ion Popa');
  const page = await openApp(marta);
  await restartOffline(page);
  await pressButton(page, 'Clock in');
  await openTab(page, 'Me');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
  await goOnline(page);

  await restartAs(page, ion);
  await expect(findText(page, 'Clocked out')).toBeVisible();
  const signedInMarta = await restartAs(page, marta);

  await expect.poll(() => listClockEvents(signedInMarta)).toHaveLength(1);
  expect(await listClockEvents(ion)).toEqual([]);
});
