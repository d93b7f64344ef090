import { fillField, findText, goOffline, openTab, pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { test } from '../support/fixtures';

test('received updates', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('andriy'));
  await openTab(page, 'Inbox');
  await openTab(page, 'Updates');
  await capture(page, 'updates');
  await pressButton(page, /Night frost/);
  await capture(page, 'updates-received');
  await pressButton(page, 'Reply');
  await fillField(page, 'Your reply', 'I can close Tunnel 2 and 3.');
  await capture(page, 'updates-reply');
  await goOffline(page);
  await openTab(page, 'Inbox');
  await openTab(page, 'Updates');
  await pressButton(page, /Night frost/);
  await capture(page, 'updates-received-offline');
});

test('sent updates', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await openTab(page, 'Inbox');
  await openTab(page, 'Updates');
  await capture(page, 'updates-supervisor');
  await pressButton(page, 'Sent');
  await capture(page, 'updates-sent');
  await pressButton(page, 'Night frost');
  await capture(page, 'updates-replies');
  await page.getByRole('tab', { name: 'Missing' }).click();
  await capture(page, 'updates-missing');
  await pressButton(page, 'Show the message');
  await capture(page, 'updates-message');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'New update');
  await fillField(page, 'Title', 'Lorry arrives at 06:30');
  await fillField(page, 'Message', 'Keep the path beside Tunnel 1 clear.');
  await capture(page, 'updates-compose');
});

test('no updates', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openTab(page, 'Inbox');
  await openTab(page, 'Updates');
  await capture(page, 'updates-empty');
  await captureQueryStates(page, 'updates-sent', '/sent-updates', () => pressButton(page, 'Sent'));
  await findText(page, 'Nothing sent yet').waitFor();
  await capture(page, 'updates-sent-empty');
});
