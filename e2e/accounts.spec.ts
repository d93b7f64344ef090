import { TEST_PASSWORD } from '@/dev/accounts';

import { findText, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test("a worker signs in on the server's page", async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp();

  await pressButton(page, 'Sign in');
  const [signInPage] = await Promise.all([page.waitForEvent('popup'), pressButton(page, 'Open the sign-in page')]);
  await signInPage.getByLabel('Username').fill(worker.username);
  await signInPage.getByLabel('Password').fill(TEST_PASSWORD);
  await signInPage.getByRole('button', { name: 'Sign in' }).click();

  await expect(findText(page, 'Hello, Marta')).toBeVisible();
});

test('a revoked session returns to sign-in', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await expect(findText(page, 'Hello, Marta')).toBeVisible();

  await worker.call('signOut', undefined);

  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
