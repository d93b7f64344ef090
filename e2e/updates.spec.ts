import { fillField, findText, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

test("acceptance check 11: a worker's acknowledgement raises the sender's count by 1", async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  await nursery.createMember('worker', 'Ion Popa');
  await nursery.createMember('sales', 'Tom Visser');
  const senderPage = await openApp(nursery.admin);
  await openTab(senderPage, 'Inbox');
  await openTab(senderPage, 'Updates');
  await pressButton(senderPage, 'New update');
  await fillField(senderPage, 'Title', 'Frost tonight');
  await fillField(senderPage, 'Message', 'Close the tunnels.');
  await senderPage.getByRole('checkbox', { name: 'Worker' }).click();
  await senderPage.getByRole('switch', { name: 'Ask to acknowledge' }).click();
  await expect(findText(senderPage, 'Goes to 2 people')).toBeVisible();
  await pressButton(senderPage, 'Send');
  await expect(findText(senderPage, '0 of 2 acknowledged')).toBeVisible();

  const workerPage = await openApp(worker);
  await openTab(workerPage, 'Inbox');
  await openTab(workerPage, 'Updates');
  await pressButton(workerPage, /Frost tonight/);
  await pressButton(workerPage, 'Acknowledge');

  await expect(findText(senderPage, '1 of 2 acknowledged')).toBeVisible();
  await expect(findText(senderPage, 'Marta Kowalska')).toBeHidden();
  await expect(findText(senderPage, 'Ion Popa')).toBeVisible();
});
