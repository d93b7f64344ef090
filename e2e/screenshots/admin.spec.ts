import { fillField, findText, goOffline, openDocument, openTab, pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { API_URL } from '../support/environment';
import { createEmptyOrganization, expect, test } from '../support/fixtures';

test('a new organization', async ({ openApp }) => {
  const page = await openApp(await createEmptyOrganization());
  await expect(findText(page, 'Set up your nursery')).toBeVisible();
  await capture(page, 'admin-setup');
  await pressButton(page, 'Create an area');
  await capture(page, 'admin-areas-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Invite your people');
  await capture(page, 'admin-members-first');
  await openTab(page, 'Deactivated');
  await capture(page, 'admin-members-empty');
  await pressButton(page, 'Add person');
  await pressButton(page, 'Add and invite');
  await capture(page, 'admin-member-form');
  await fillField(page, 'Name', 'Marta Kowalska');
  await fillField(page, 'Sun', '0');
  await capture(page, 'admin-member-form-contract');
  await pressButton(page, 'Add and invite');
  await capture(page, 'admin-invitation');
  const slip = await openDocument(page, 'Print');
  await slip.setViewportSize({ width: 700, height: 400 });
  await slip.screenshot({ path: 'screenshots/print-invitation.png' });
});

test('admin', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await capture(page, 'admin');
  await pressButton(page, 'Settings and modules');
  await capture(page, 'admin-settings');
  await pressButton(page, 'Time zone');
  await capture(page, 'admin-time-zone');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Areas');
  await capture(page, 'admin-areas');
  await pressButton(page, 'Tunnels');
  await capture(page, 'admin-area');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'People');
  await capture(page, 'admin-members');
  await pressButton(page, 'Bram Jansen');
  await capture(page, 'admin-member');
  await pressButton(page, 'New invitation');
  await capture(page, 'admin-member-invite');
  await pressButton(page, 'Close');
  await pressButton(page, 'Deactivate');
  await capture(page, 'admin-member-deactivate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await captureQueryStates(page, 'admin-member', '/members/', () => pressButton(page, 'Ana Marinescu'));
});

test('Today of a supervisor', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await expect(findText(page, 'this week')).toBeVisible();
  await capture(page, 'today-supervisor');
});

test('the outbox', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await expect(page.getByRole('button', { name: 'Clock in' })).toBeVisible();
  await goOffline(page);
  await pressButton(page, 'Clock in');
  await pressButton(page, 'View');
  await capture(page, 'outbox-pending');
  await page.route(`${API_URL}/clock-events`, (route) =>
    route.fulfill({
      status: 409,
      json: { status: 409, code: 'clock.already_clocked_in', title: '' },
      headers: { 'Access-Control-Allow-Origin': '*' },
    }),
  );
  await expect(page.getByRole('button', { name: 'Discard' })).toBeVisible({ timeout: 60_000 });
  await capture(page, 'outbox-failed');
});

test("the server's sign-in page", async ({ page }) => {
  await page.goto(
    `${API_URL}/oauth/authorize?response_type=code&redirect_uri=growbench://sign-in&code_challenge_method=S256&code_challenge=${'a'.repeat(43)}`,
  );
  await page.getByLabel('Username').fill('nobody');
  await page.getByLabel('Password').fill('wrong password');
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await page.screenshot({ path: 'screenshots/auth-page.png' });
});
