import type { Page } from '@playwright/test';

import { moment } from '@/utils/dates';

import {
  fillField,
  findText,
  goOffline,
  openDocument,
  openTab,
  pickDate,
  pressButton,
  selectOption,
} from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { getDate, openUnplannedEntry, pickYesterdaysPeriod, publishPotting } from '../support/planning';

async function openPlan(page: Page, dayOffset: number) {
  await pickDate(page, 'Date', getDate(dayOffset));
  const name = moment.utc(getDate(dayOffset)).format('dddd D MMMM');
  await expect(page.getByRole('radio', { name })).toBeChecked();
}

test("a worker's day", async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await expect(findText(page, '1,240 of 2,000 pots')).toBeVisible();
  await capture(page, 'activity-today');
  await pressButton(page, 'Plan changed');
  await capture(page, 'activity-plan-changed');
  await pressButton(page, 'Close');
  await pressButton(page, /^Trimming/);
  await capture(page, 'activity-safety-gate');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, /^Potting/);
  await capture(page, 'activity-start');
  await page.getByRole('tab', { name: 'Already done' }).click();
  await capture(page, 'activity-record');
  await page.getByRole('tab', { name: 'Doing it now' }).click();
  await pressButton(page, 'Start');
  await capture(page, 'activity-running');
  await pressButton(page, 'Finish');
  await fillField(page, 'Quantity', '240');
  await capture(page, 'activity-finish');
});

test("a worker's plan and history", async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await pressButton(page, moment.utc(getDate(1)).format('dddd D MMMM'));
  await capture(page, 'activity-schedule');
  await pressButton(page, 'Back');
  await pressButton(page, 'Work done');
  await capture(page, 'activity-history');
  await page
    .getByRole('button', { name: /^Potting/ })
    .first()
    .click();
  await pressButton(page, 'Void entry');
  await capture(page, 'activity-void');
});

test('restricted entry', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('andriy'));
  await expect(findText(page, 'No entry until')).toBeVisible();
  await capture(page, 'activity-today-restricted');
});

test('an empty day, and work logged offline', async ({ openApp, nursery }) => {
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await expect(findText(page, 'No assignments today')).toBeVisible();
  await capture(page, 'activity-today-empty');
  await goOffline(page);
  await openUnplannedEntry(page, 'Potting');
  await pickYesterdaysPeriod(page, '07:00', '10:00');
  await pressButton(page, 'Save');
  await openUnplannedEntry(page, 'Watering');
  await pickYesterdaysPeriod(page, '09:00', '11:00');
  await pressButton(page, 'Save');
  await capture(page, 'activity-overlap');
  await page.reload();
  await pressButton(page, 'Work done');
  await capture(page, 'activity-history-pending');
});

test('history states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, 'Work done');
  await capture(page, 'activity-history-empty');
  const openTeam = () => page.getByRole('tab', { name: 'My team' }).click();
  await captureQueryStates(page, 'activity-history', '/activity-entries', openTeam);
});

test("a team's work", async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, 'Work done');
  await page.getByRole('tab', { name: 'My team' }).click();
  await capture(page, 'activity-team');
  await page
    .getByRole('button', { name: /^Potting · Elena/ })
    .first()
    .click();
  await capture(page, 'activity-entry');
  await pressButton(page, 'Close');
  await pressButton(page, 'Log work');
  await pressButton(page, 'People:');
  for (const name of ['Bram', 'Elena', 'Ion']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Done');
  await page.getByRole('checkbox', { name: '07:00 · Potting' }).click();
  await fillField(page, 'Quantity', '600');
  await capture(page, 'activity-crew');
});

test('planner', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, 'Planner');
  await capture(page, 'planner-published');
  await (await openDocument(page, 'Print')).screenshot({ path: 'screenshots/planner-print.png' });
  await openPlan(page, 2);
  await capture(page, 'planner-draft');
  await pressButton(page, /^Potting/);
  await capture(page, 'planner-assignment');
  await pressButton(page, 'People:');
  await expect(page.getByRole('checkbox', { name: 'Bram Jansen' })).toBeChecked();
  await capture(page, 'planner-people');
  await pressButton(page, 'Done');
  await pressButton(page, 'Back');
  await openPlan(page, 3);
  await capture(page, 'planner-empty');
  await pressButton(page, 'Copy a plan');
  await capture(page, 'planner-copy');
});

test('planner states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await captureQueryStates(page, 'planner', '/areas/', () => pressButton(page, 'Planner'));
});

test("a colleague's edit", async ({ openApp, nursery }) => {
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const { id, activityTypeId, memberIds, durationMin } = await publishPotting(nursery, 0, [worker]);
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await pressButton(page, 'Planner');
  await pressButton(page, /^Potting/);
  await selectOption(page, 'Activity', 'Spacing');
  await nursery.admin.call('updateAssignment', {
    assignmentId: id,
    updateAssignmentInput: { activityTypeId, memberIds, durationMin, start: '09:00', baseRevision: 1 },
  });
  await expect(findText(page, 'A colleague has just changed')).toBeVisible();
  await capture(page, 'planner-conflict');
  await pressButton(page, 'Use theirs');
  await pressButton(page, 'Remove');
  await capture(page, 'planner-removal');
});

test('crews and activity types', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openTab(page, 'Me');
  await pressButton(page, 'Admin');
  await pressButton(page, 'Crews');
  await capture(page, 'planner-crews');
  await pressButton(page, 'Crew A');
  await capture(page, 'planner-crew');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');
  await pressButton(page, 'Activity types');
  await capture(page, 'planner-activity-types');
  await pressButton(page, 'Trimming');
  await capture(page, 'planner-activity-type');
});

test('a supervisor without an area, and an organization without crews', async ({ openApp, nursery }) => {
  const supervisorPage = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit', { areaIds: [] }));
  await pressButton(supervisorPage, 'Planner');
  await capture(supervisorPage, 'planner-no-area');
  const page = await openApp(nursery.admin);
  await pressButton(page, 'Planner');
  await pressButton(page, 'Crews');
  await capture(page, 'planner-crews-empty');
});
