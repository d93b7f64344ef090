import { fillField, findText, openTab, pressButton, scanCode } from './support/actions';
import { createEmptyOrganization, createUsername, expect, test } from './support/fixtures';

test('acceptance check 1: an admin sets up a new organization, and the worker sees an empty Today', async ({
  openApp,
}) => {
  const admin = await openApp(await createEmptyOrganization());
  await pressButton(admin, 'Create an area');
  await pressButton(admin, 'Add area');
  await fillField(admin, 'Name', 'Tunnels');
  await pressButton(admin, 'Save');
  await expect(findText(admin, '0 people')).toBeVisible();
  await pressButton(admin, 'Back');

  await pressButton(admin, 'Hang up a clock code');
  await pressButton(admin, 'Add site');
  await fillField(admin, 'Name', 'Tunnel gate');
  await pressButton(admin, 'Save');
  await expect(findText(admin, 'Tunnel gate')).toBeVisible();
  await admin.reload();

  await pressButton(admin, 'Invite your people');
  await pressButton(admin, 'Add person');
  await fillField(admin, 'Name', 'Marta Kowalska');
  await pressButton(admin, 'Add and invite');
  const code = await findText(admin, /^\w{4}-\w{4}-\w{4}$/).innerText();

  const worker = await openApp();
  await pressButton(worker, 'Scan my invitation');
  await scanCode(worker, code);
  await fillField(worker, 'Username', createUsername());
  await fillField(worker, 'Password', 'correct horse');
  await pressButton(worker, 'Create my account');

  await expect(findText(worker, 'No assignments today')).toBeVisible();
});

test("turning a module off removes its tab from a worker's open app", async ({ openApp, nursery }) => {
  const worker = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await expect(worker.getByRole('tab', { name: 'Crop' })).toBeVisible();
  const admin = await openApp(nursery.admin);

  await openTab(admin, 'Me');
  await pressButton(admin, 'Admin');
  await pressButton(admin, 'Settings and modules');
  await admin.getByRole('switch', { name: 'Crop' }).click();
  await pressButton(admin, 'Save');

  await expect(worker.getByRole('tab', { name: 'Crop' })).toBeHidden();
});

test('no cached record crosses when an account switches organization', async ({ openApp, nursery }) => {
  const otherAdmin = await createEmptyOrganization('Heathland Trees');
  const { code } = await otherAdmin.call('inviteMember', { memberId: otherAdmin.memberId, invitationInput: {} });
  await nursery.admin.call('acceptInvitation', { invitationCode: { code } });
  const page = await openApp();
  await page.evaluate((token) => localStorage.setItem('dev:token', token), nursery.admin.token);
  await page.reload();
  await pressButton(page, 'Test nursery');
  await pressButton(page, 'Create an area');
  await expect(findText(page, 'Tunnels')).toBeVisible();
  await pressButton(page, 'Back');

  // With the second organization's areas unreachable, only a cached list could show anything.
  await page.route('**/areas', (route) => route.abort());
  await openTab(page, 'Me');
  await pressButton(page, 'Organization');
  await page.getByRole('radio', { name: 'Heathland Trees' }).click();
  await pressButton(page, 'Create an area');

  await expect(findText(page, 'No connection')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Tunnels' })).toBeHidden();
});
