import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './environment';

/** Finds text on the screen in front. Screens behind it stay in the DOM. */
export function findText(page: Page, text: string | RegExp): Locator {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true }).first();
}

/** Presses the button with this name, or with a name that starts with it. An open sheet comes last in the DOM. */
export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  const pattern =
    typeof name === 'string' ? new RegExp(`^${name.replace(/[.*+?^${}()|[\]\\]/g, '\\$&')}(?![a-z])`) : name;
  await page.getByRole('button', { name: pattern }).last().click();
}

export async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole('tab', { name: new RegExp(`^${name}(,|$)`) }).click();
}

export async function fillField(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('textbox', { name: label, exact: true }).last().fill(value);
}

/** Opens a SelectField or WeekField and picks an option. */
export async function selectOption(page: Page, label: string, option: string | RegExp): Promise<void> {
  await pressButton(page, `${label}:`);
  await page.getByRole('dialog').last().getByRole('radio', { name: option }).first().click();
}

/** Sets a DateField to "2027-02-15" or a TimeField to "07:00". */
export async function pickDate(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, `${label}:`);
  await page.getByLabel(/^Pick a (date|time)$/).fill(value);
  await pressButton(page, 'Done');
}

/** Shows a code to the open scanner. */
export async function scanCode(page: Page, text: string): Promise<void> {
  await fillField(page, 'Scanned text', text);
  await page.keyboard.press('Enter');
}

/** Presses a button that prints or shares a PDF, and returns the tab that shows the document. */
export async function openDocument(page: Page, buttonName: string): Promise<Page> {
  const [documentPage] = await Promise.all([page.waitForEvent('popup'), pressButton(page, buttonName)]);
  await documentPage.waitForLoadState();
  return documentPage;
}

/** Blocks the API's origin and restarts the app, which then shows its first tab from stored data. */
export async function goOffline(page: Page): Promise<void> {
  await page.route(`${API_URL}/**`, (route) => route.abort());
  await page.reload();
  await expect(findText(page, 'You’re offline')).toBeVisible();
}

export async function restartWithoutStoredData(page: Page): Promise<void> {
  await page.addInitScript(() => {
    for (const key of Object.keys(localStorage)) if (key.startsWith('dev:file:')) localStorage.removeItem(key);
  });
  await page.reload();
}

export async function goOnline(page: Page): Promise<void> {
  await page.unroute(`${API_URL}/**`);
  await expect(findText(page, 'You’re offline')).toBeHidden();
}
