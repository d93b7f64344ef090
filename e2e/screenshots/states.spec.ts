// The loading, error and offline states of the screens that need no data of their own to show them.
import type { Page } from '@playwright/test';

import { openTab, pressButton, restartWithoutStoredData } from '../support/actions';
import { captureQueryStates, signInToDemo } from '../support/capture';
import { test } from '../support/fixtures';

/** A step opens a tab, or presses the button with this name. */
type Step = { tab: string } | string | RegExp;

const admin: Step[] = [{ tab: 'Me' }, 'Admin'];
const sales: Step = { tab: 'Sales' };
const inbox: Step = { tab: 'Inbox' };
const lavender = /^Lavender ‘Hidcote’ 2.L/;

const screens: [name: string, username: string, path: string | RegExp, steps: Step[]][] = [
  ['today', 'marta', /^\/(clock|me\/schedule)/, []],
  ['leave', 'marta', /^\/leave-(balances|requests)/, ['Leave']],
  ['leave-request', 'marta', '/leave-requests/', ['Leave', /Pending/]],
  ['leave-balances', 'anna', '/leave-types/', [...admin, 'Leave balances']],
  ['leave-types', 'anna', '/leave-types', [...admin, 'Leave types']],
  ['holidays', 'anna', '/holidays', [...admin, 'Holidays']],
  ['payroll', 'anna', '/payroll/periods', [...admin, 'Payroll']],
  ['sites', 'anna', '/sites', [...admin, 'Sites']],
  ['people', 'anna', /^\/members$/, [...admin, 'People']],
  ['areas', 'anna', '/areas', [...admin, 'Areas']],
  ['crews', 'anna', '/crews', [...admin, 'Crews']],
  ['activity-types', 'anna', '/activity-types', [...admin, 'Activity types']],
  ['products', 'anna', '/products', [...admin, 'Products']],
  ['locations', 'anna', '/locations', [...admin, 'Locations']],
  ['crop-terms', 'anna', '/crop-terms', [...admin, 'Stages and reasons']],
  ['starters', 'anna', '/onboarding', [...admin, 'Onboarding']],
  ['onboarding', 'daria', '/onboarding', []],
  ['knowledge', 'marta', '/knowledge-items', ['Knowledge bank']],
  ['updates', 'marta', '/updates', [inbox, { tab: 'Updates' }]],
  ['sent-update', 'sanne', '/sent-updates/', [inbox, { tab: 'Updates' }, 'Sent', 'Night frost']],
  ['discussions', 'marta', '/threads', [inbox, { tab: 'Discussions' }]],
  ['product-availability', 'tom', '/availability/', [sales, lavender]],
  ['availability-week', 'tom', /^\/availability\/.+\//, [sales, lavender, /^Week \d/]],
  ['commitments', 'tom', '/commitments', [sales, { tab: 'Commitments' }]],
  ['demand', 'tom', '/demand', [sales, { tab: 'Demand' }]],
  ['delivery', 'tom', /\/delivery$/, [sales, { tab: 'Commitments' }, /Order/, 'Delivery']],
];

async function openScreen(page: Page, steps: Step[]) {
  await restartWithoutStoredData(page);
  for (const step of steps) {
    await (typeof step === 'object' && 'tab' in step ? openTab(page, step.tab) : pressButton(page, step));
  }
}

for (const [name, username, path, steps] of screens) {
  test(`${name} states`, async ({ openApp }) => {
    const page = await openApp(await signInToDemo(username));
    await captureQueryStates(page, `states-${name}`, path, () => openScreen(page, steps));
  });
}
