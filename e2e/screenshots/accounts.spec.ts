import { fillField, findText, goOffline, openTab, pressButton, scanCode } from '../support/actions';
import { capture, captureQueryStates, signInToDemo, startDemoSession } from '../support/capture';
import { expect, test } from '../support/fixtures';

test('welcome and invitation', async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const { code } = await nursery.admin.call('inviteMember', { memberId: worker.memberId, invitationInput: {} });
  const page = await openApp();
  await expect(findText(page, 'Growbench')).toBeVisible();
  await capture(page, 'auth-welcome');
  await pressButton(page, 'Scan my invitation');
  await capture(page, 'auth-invitation-scan');
  await scanCode(page, code);
  await fillField(page, 'Password', 'short');
  await pressButton(page, 'Create my account');
  await capture(page, 'auth-invitation');
});

test('organization picker', async ({ openApp }) => {
  const page = await openApp(await startDemoSession('pieter'));
  await expect(findText(page, 'Heathland Trees')).toBeVisible();
  await capture(page, 'auth-organizations');
});

test('not linked', async ({ openApp }) => {
  const page = await openApp(await startDemoSession('jonas'));
  await expect(findText(page, 'not linked')).toBeVisible();
  await capture(page, 'auth-not-linked');
});

test('me', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openTab(page, 'Me');
  await capture(page, 'me');
  await pressButton(page, 'Email');
  await capture(page, 'me-email');
  await pressButton(page, 'Close');
  await pressButton(page, 'Language');
  await capture(page, 'me-language');
  await pressButton(page, 'Close');
  await pressButton(page, 'Change password');
  await capture(page, 'me-password');
  await goOffline(page);
  await openTab(page, 'Me');
  await pressButton(page, 'Waiting to send');
  await capture(page, 'outbox-empty');
});

test('organization picker states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openTab(page, 'Me');
  await captureQueryStates(page, 'auth-organizations', '/me/memberships', () => pressButton(page, 'Organization'));
});
