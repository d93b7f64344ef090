import type { Person } from '@/dev/accounts';

import { fillField, findText, goOffline, goOnline, openTab, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

function createItem(admin: Person, title: string, isSafety = true) {
  return admin.call('createKnowledgeItem', {
    createKnowledgeItemInput: {
      clientId: crypto.randomUUID(),
      title: { en: title },
      body: { en: 'Wear gloves.' },
      isSafety,
    },
  });
}

test('a safety item is read and acknowledged offline after a restart', async ({ openApp, nursery }) => {
  const { id: itemId } = await createItem(nursery.admin, 'Hedge trimmers');
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await pressButton(page, 'Knowledge bank');
  await expect(findText(page, 'Hedge trimmers')).toBeVisible();

  await goOffline(page);
  await pressButton(page, 'Knowledge bank');
  await pressButton(page, 'Hedge trimmers');
  await pressButton(page, 'Acknowledge');
  await expect(findText(page, /Acknowledged on .* waiting to send/)).toBeVisible();
  await goOnline(page);

  await expect.poll(() => worker.call('listAcknowledgements', undefined)).toMatchObject([{ itemId, version: 1 }]);
});

test('a new version asks an open phone for the acknowledgement again', async ({ openApp, nursery }) => {
  await createItem(nursery.admin, 'Hedge trimmers');
  const workerPage = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  const adminPage = await openApp(nursery.admin);
  for (const page of [workerPage, adminPage]) {
    await pressButton(page, 'Knowledge bank');
    await pressButton(page, 'Hedge trimmers');
  }
  await pressButton(workerPage, 'Acknowledge');

  await pressButton(adminPage, 'More');
  await pressButton(adminPage, 'Edit');
  await adminPage.getByRole('radio', { name: 'New version' }).click();
  await fillField(adminPage, 'Text', 'Wear a visor.');
  await pressButton(adminPage, 'Save');

  await expect(findText(workerPage, 'Wear a visor.')).toBeVisible();
  await expect(workerPage.getByRole('button', { name: 'Acknowledge', exact: true })).toBeVisible();
});

test('a new starter works through the checklist in the order that the admin set', async ({ openApp, nursery }) => {
  await createItem(nursery.admin, 'Fire');
  await createItem(nursery.admin, 'Welcome', false);
  const adminPage = await openApp(nursery.admin);
  await openTab(adminPage, 'Me');
  for (const name of [/^Admin/, 'Onboarding', 'Edit checklist', 'Add or remove']) await pressButton(adminPage, name);
  for (const name of ['Fire', 'Welcome']) await adminPage.getByRole('checkbox', { name }).click();
  for (const name of ['Done', 'Move up: Welcome', 'Save']) await pressButton(adminPage, name);
  await expect(findText(adminPage, 'Saved')).toBeVisible();

  const page = await openApp(await nursery.createMember('worker', 'Daria Melnyk', { startDate: '2035-03-01' }));
  await pressButton(page, 'Continue');
  await pressButton(page, 'Mark as read');
  await expect(findText(page, '1 of 2 done')).toBeVisible();
  await pressButton(page, 'Continue');
  await pressButton(page, 'Acknowledge');

  await expect(findText(page, '2 of 2 done')).toBeVisible();
  await expect(findText(adminPage, '2 of 2 done')).toBeVisible();
});
