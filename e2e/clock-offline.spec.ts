import type { Page } from '@playwright/test';

import { signInAs, type Person } from '@/dev/accounts';

import { findText, goOffline, goOnline, openTab, pressButton } from './support/actions';
import { listClockEvents } from './support/clock';
import { API_URL } from './support/environment';
import { expect, test } from './support/fixtures';

async function restartOffline(page: Page) {
  await expect(findText(page, 'Clocked out')).toBeVisible();
  await goOffline(page);
}

async function signOut(page: Page) {
  await openTab(page, 'Me');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign out');
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
}

/** Starts a signed-out app with a new session, and returns the person with that session. */
async function restartAs(page: Page, { username }: Person): Promise<Person> {
  const person = (await signInAs(API_URL, username))!;
  await page.evaluate((token) => localStorage.setItem('dev:token', token), person.token);
  await page.reload();
  await expect(findText(page, 'Hello, ')).toBeVisible();
  return person;
}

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
  await signOut(page);
  await goOnline(page);

  await restartAs(page, ion);
  await expect(findText(page, 'Clocked out')).toBeVisible();
  await signOut(page);
  const signedInMarta = await restartAs(page, marta);

  await expect.poll(() => listClockEvents(signedInMarta)).toHaveLength(1);
  expect(await listClockEvents(ion)).toEqual([]);
});
