import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import { createSessionToken, signInAs, type Person } from '@/dev/accounts';

import { API_URL } from './environment';
import { addFontScaleStyle, listTextLayoutFaults } from './textLayout';

const MIN_TARGET_SIZE = 48;
const TRANSITION_MS = 400;
const LONGEST_LANGUAGE = 'uk';
const LARGE_FONT_SCALE = 1.3;
const CONTROL_SELECTOR =
  'input, textarea, select, [role=button], [role=tab], [role=radio], [role=checkbox], [role=switch]';

export async function signInToDemo(username: string): Promise<Person> {
  const person = await signInAs(API_URL, username);
  if (!person) throw new Error(`The demo account ${username} has no membership`);
  return person;
}

/** Signs in without selecting an organization. */
export async function startDemoSession(username: string): Promise<{ token: string }> {
  return { token: await createSessionToken(API_URL, username) };
}

function changeLanguage(page: Page, language: string): Promise<void> {
  return page.evaluate(
    (code) => (globalThis as unknown as { changeLanguage: (code: string) => Promise<void> }).changeLanguage(code),
    language,
  );
}

async function listAccessibilityFaults(page: Page): Promise<string[]> {
  const rules = [
    'color-contrast',
    'button-name',
    'label',
    'select-name',
    'image-alt',
    'role-img-alt',
    'aria-command-name',
    'aria-toggle-field-name',
    'nested-interactive',
  ];
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .exclude('[aria-hidden="true"]')
    .withRules(rules)
    .analyze();
  const smallTargets = await page.evaluate(
    ([selector, minSize]) =>
      [...document.querySelectorAll<HTMLElement>(selector)]
        .filter((control) => !control.closest('[aria-hidden="true"]') && control.offsetWidth > 0)
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => `target under ${minSize}: ${control.ariaLabel ?? control.innerText}`),
    [CONTROL_SELECTOR, MIN_TARGET_SIZE] as const,
  );
  return [
    ...violations.flatMap(({ id, nodes }) =>
      nodes.map((node) => `${id}: ${node.html.slice(-120)} ${node.failureSummary}`),
    ),
    ...smallTargets,
  ];
}

/**
 * Saves screenshots/<name>.png, and screenshots/narrow/<name>.png at 320 wide in the longest language with text
 * at 130 %. It also fails the test on an unlabelled control, contrast below AA, a target under 48, or a word of
 * the narrow copy that is split or overflows.
 */
export async function capture(page: Page, name: string, { isLoading = false } = {}): Promise<void> {
  if (!isLoading) await expect(page.getByRole('progressbar', { name: 'Loading' })).toHaveCount(0);
  await expect(page.getByTestId('toast')).toBeHidden();
  await page.waitForTimeout(TRANSITION_MS);
  await page.screenshot({ path: `screenshots/${name}.png` });
  expect.soft(await listAccessibilityFaults(page), `accessibility of ${name}`).toEqual([]);

  await page.setViewportSize({ width: 320, height: 693 });
  await changeLanguage(page, LONGEST_LANGUAGE);
  const fontScaleStyle = await addFontScaleStyle(page, LARGE_FONT_SCALE);
  await page.waitForTimeout(TRANSITION_MS / 2);
  await page.screenshot({ path: `screenshots/narrow/${name}.png` });
  expect.soft(await listTextLayoutFaults(page), `text layout of narrow/${name}`).toEqual([]);
  await fontScaleStyle.evaluate((element: Element) => element.remove());
  await changeLanguage(page, 'en');
  await page.setViewportSize({ width: 390, height: 844 });
}

/**
 * Captures the loading, error and offline states of the screen that `open` shows, whose data comes from
 * `path`, a prefix or a pattern.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  path: string | RegExp,
  open: () => Promise<void>,
): Promise<void> {
  const matchesPath = (url: URL) =>
    url.origin === API_URL && (typeof path === 'string' ? url.pathname.startsWith(path) : path.test(url.pathname));
  const problem = { status: 500, code: 'common.internal', title: 'Internal server error' };
  let releaseResponse = () => {};
  const isReleased = new Promise<void>((resolve) => (releaseResponse = resolve));
  await page.route(matchesPath, async (route) => {
    await isReleased;
    await route.fulfill({ status: 500, json: problem, headers: { 'Access-Control-Allow-Origin': '*' } });
  });
  await open();
  await capture(page, `${name}-loading`, { isLoading: true });
  releaseResponse();
  await capture(page, `${name}-error`);

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.unroute(matchesPath);
  await page.getByRole('button', { name: 'Try again' }).first().click();
  await capture(page, `${name}-offline`);
  await page.unroute(`${API_URL}/**`);
}
