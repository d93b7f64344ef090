import {
  fillField,
  findText,
  goOffline,
  goOnline,
  openDocument,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from './support/actions';
import { expect, test } from './support/fixtures';
import { findActivityType, openUnplannedEntry, pickYesterdaysPeriod, publishPotting } from './support/planning';

test('acceptance check 4: a clock-in and an activity made offline reach the server once', async ({
  nursery,
  openApp,
}) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  await publishPotting(nursery, 0, [worker]);
  const page = await openApp(worker);
  await expect(findText(page, 'of 2,000 pots')).toBeVisible();
  await page.waitForLoadState('networkidle');
  await goOffline(page);

  await pressButton(page, 'Clock in');
  await pressButton(page, /^Potting/);
  await page.getByRole('tab', { name: 'Already done' }).click();
  await fillField(page, 'Quantity', '120');
  await pressButton(page, 'Save');
  await expect(findText(page, '2 waiting to send')).toBeVisible();
  await page.reload();
  await expect(findText(page, '120 of 2,000 pots')).toBeVisible();
  await goOnline(page);

  await expect(findText(page, 'waiting to send')).toBeHidden();
  await expect(findText(page, '120 of 2,000 pots')).toBeVisible();
  expect(await worker.call('listRecentActivityEntries', undefined)).toMatchObject([{ qty: 120 }]);
  expect((await worker.call('getClockState', undefined)).events).toMatchObject([{ kind: 'in' }]);
});

test("acceptance check 7: yesterday's plan is copied and published in 3 taps, and its workers are told", async ({
  nursery,
  openApp,
}) => {
  const supervisor = await nursery.createMember('supervisor', 'Sanne de Wit');
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  await publishPotting(nursery, -1, [worker]);
  const workerPage = await openApp(worker);
  await expect(findText(workerPage, 'No assignments today')).toBeVisible();
  const page = await openApp(supervisor);

  await pressButton(page, 'Planner');
  await pressButton(page, 'Copy from yesterday');
  await pressButton(page, 'Publish');

  await expect(findText(page, 'Published')).toBeVisible();
  await expect(findText(workerPage, '0 of 2,000 pots')).toBeVisible();
  await openTab(workerPage, 'Inbox');
  await expect(workerPage.getByRole('button', { name: /You have new work planned/ })).toHaveCount(2);
});

test('acceptance check 10: an unacknowledged safety item opens before the activity is logged', async ({
  nursery,
  openApp,
}) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const item = await nursery.admin.call('createKnowledgeItem', {
    createKnowledgeItemInput: {
      clientId: crypto.randomUUID(),
      title: { en: 'Hedge trimmers' },
      body: { en: 'Wear eye protection.' },
      isSafety: true,
    },
  });
  const { id, name, unit, iconName } = await findActivityType(nursery, 'Trimming');
  await nursery.admin.call('updateActivityType', {
    activityTypeId: id,
    updateActivityTypeInput: { name, unit, iconName, safetyItemIds: [item.id], isArchived: false },
  });
  const page = await openApp(worker);

  await openUnplannedEntry(page, 'Trimming');
  await expect(findText(page, 'Wear eye protection.')).toBeVisible();
  await pressButton(page, 'Acknowledge');
  await pressButton(page, 'Save');

  await expect.poll(() => worker.call('listRecentActivityEntries', undefined)).toMatchObject([{ activityTypeId: id }]);
});

test('planned work starts in 2 taps, and its timer survives a restart', async ({ nursery, openApp }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const assignment = await publishPotting(nursery, 0, [worker]);
  const page = await openApp(worker);

  await pressButton(page, /^Potting/);
  await pressButton(page, 'Start');
  await expect(findText(page, /^Started today/)).toBeVisible();
  await page.reload();
  await pressButton(page, 'Finish');
  await fillField(page, 'Quantity', '40');
  await pressButton(page, 'Save');

  await expect(findText(page, '40 of 2,000 pots')).toBeVisible();
  await expect(findText(page, /^Started today/)).toBeHidden();
  await expect
    .poll(() => worker.call('listRecentActivityEntries', undefined))
    .toMatchObject([{ assignmentId: assignment.id }]);
});

test('an edit after publishing shows the worker what changed', async ({ nursery, openApp }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  await publishPotting(nursery, 0, [worker]);
  const workerPage = await openApp(worker);
  const page = await openApp(nursery.admin);

  await pressButton(page, 'Planner');
  await pressButton(page, /^Potting/);
  await pickDate(page, 'Start', '13:00');
  await pressButton(page, 'Save');

  await expect(findText(page, 'Version 2')).toBeVisible();
  await pressButton(workerPage, 'Plan changed · Potting is now at 13:00');
  await pressButton(workerPage, 'Got it');
  await expect.poll(async () => (await worker.call('getSchedule', undefined)).changes).toEqual([]);
});

test('a crew is planned with only the planning module on, and the printed plan keeps text as text', async ({
  nursery,
  openApp,
}) => {
  const { memberId } = await nursery.createMember('worker', 'Marta Kowalska');
  await nursery.admin.call('createCrew', {
    createCrewInput: { clientId: crypto.randomUUID(), name: 'Crew <b>A</b>', memberIds: [memberId] },
  });
  const { name, defaultLanguage, timeZone, weekStartsOn } = (await nursery.admin.call('getProfile', undefined))
    .organization;
  await nursery.admin.call('updateOrganization', {
    settingsInput: { name, defaultLanguage, timeZone, weekStartsOn, modules: ['planning'] },
  });
  const page = await openApp(nursery.admin);

  await pressButton(page, 'Planner');
  await pressButton(page, 'Add work or a crew');
  await selectOption(page, 'Activity', 'Potting');
  await page.getByRole('checkbox', { name: /^Crew/ }).click();
  await pressButton(page, 'Save');

  await expect(findText(page, '1 person will be told')).toBeVisible();
  await expect((await openDocument(page, 'Print')).getByText('Crew <b>A</b> · Marta Kowalska')).toBeVisible();
});

test('an overlap names the other entry, and can be logged once that one is voided', async ({ nursery, openApp }) => {
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openUnplannedEntry(page, 'Potting');
  await pickYesterdaysPeriod(page, '07:00', '10:00');
  await pressButton(page, 'Save');
  await openUnplannedEntry(page, 'Watering');
  await pickYesterdaysPeriod(page, '09:00', '11:00');
  await pressButton(page, 'Save');
  await expect(findText(page, 'This overlaps Potting, 07:00–10:00')).toBeVisible();

  await page.reload();
  await pressButton(page, 'Work done');
  await pressButton(page, /^Potting/);
  await pressButton(page, 'Void entry');
  await fillField(page, 'Reason', 'Wrong day');
  await pressButton(page, 'Void entry');
  await expect(page.getByRole('button', { name: /^Potting.*Voided/ })).toBeVisible();
  await openUnplannedEntry(page, 'Watering');
  await pickYesterdaysPeriod(page, '09:00', '11:00');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: /^Watering.*09:00–11:00/ })).toBeVisible();
});
