import type { Page } from '@playwright/test';

import { fillField, findText, goOffline, openTab, pressButton } from '../support/actions';
import { capture, captureQueryStates, signInToDemo } from '../support/capture';
import { test } from '../support/fixtures';
import { getDate } from '../support/planning';

async function openAdminRow(page: Page, name: string) {
  await openTab(page, 'Me');
  await pressButton(page, /^Admin/);
  await pressButton(page, name);
}

async function chooseFromMenu(page: Page, name: string) {
  await pressButton(page, 'More');
  await pressButton(page, name);
}

test('knowledge bank', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('marta'));
  await pressButton(page, 'Knowledge bank');
  await capture(page, 'knowledge-bank');
  await pressButton(page, 'Working at the potting machine');
  await capture(page, 'knowledge-item-acknowledged');
  await pressButton(page, 'Back');
  await pressButton(page, 'Safe use of hedge trimmers');
  await capture(page, 'knowledge-item');
  // The phone stays offline, so the demo keeps this item unacknowledged.
  await goOffline(page);
  await pressButton(page, 'Knowledge bank');
  await pressButton(page, 'Safe use of hedge trimmers');
  await pressButton(page, 'Acknowledge');
  await capture(page, 'knowledge-item-pending');
});

test('editing instructions', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openAdminRow(page, 'Knowledge bank');
  await pressButton(page, 'Working at the potting machine');
  await pressButton(page, 'More');
  await capture(page, 'knowledge-menu');
  await pressButton(page, 'Who has acknowledged');
  await capture(page, 'knowledge-acknowledgements');
  await pressButton(page, 'Back');
  await chooseFromMenu(page, 'Versions');
  await capture(page, 'knowledge-versions');
  await pressButton(page, 'Back');
  await chooseFromMenu(page, 'Edit');
  await page.getByRole('radio', { name: 'New version' }).click();
  await capture(page, 'knowledge-editor');
  await pressButton(page, 'Preview');
  await capture(page, 'knowledge-preview');
});

test('an empty checklist', async ({ openApp, nursery }) => {
  const page = await openApp(await nursery.createMember('worker', 'Daria Melnyk', { startDate: getDate(5) }));
  await findText(page, 'Nothing to read yet').waitFor();
  await capture(page, 'onboarding-empty');
});

test('an empty knowledge bank', async ({ openApp, nursery }) => {
  const page = await openApp(nursery.admin);
  await openAdminRow(page, 'Onboarding');
  await capture(page, 'onboarding-admin-empty');
  await pressButton(page, 'Back');
  await pressButton(page, 'Knowledge bank');
  await capture(page, 'knowledge-empty');
  await pressButton(page, 'New instruction');
  await fillField(page, 'Title', 'Driving the forklift');
  await pressButton(page, 'Save');
  await capture(page, 'knowledge-editor-invalid');
});

test('acknowledgement list states', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openAdminRow(page, 'Knowledge bank');
  await pressButton(page, 'Working in heat');
  await captureQueryStates(page, 'knowledge-acknowledgements', '/knowledge-items/', () =>
    chooseFromMenu(page, 'Who has acknowledged'),
  );
});

test('onboarding', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('daria'));
  await page.getByRole('button', { name: 'Continue' }).waitFor();
  await capture(page, 'onboarding');
  await pressButton(page, 'Continue');
  await capture(page, 'onboarding-step');
  await pressButton(page, 'Back');
  await openTab(page, 'Knowledge');
  await capture(page, 'onboarding-knowledge');
});

test('ordering the checklist', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('anna'));
  await openAdminRow(page, 'Onboarding');
  await capture(page, 'onboarding-admin');
  await pressButton(page, 'Edit checklist');
  await capture(page, 'onboarding-editor');
});

test('crew briefing', async ({ openApp }) => {
  const page = await openApp(await signInToDemo('sanne'));
  await pressButton(page, 'Crew');
  await page.getByRole('checkbox', { name: /^All/ }).click();
  await pressButton(page, /briefing/i);
  await capture(page, 'knowledge-briefing');
  await pressButton(page, 'Safe use of hedge trimmers');
  await capture(page, 'knowledge-briefing-form');
});
