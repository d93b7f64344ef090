import type { Page } from '@playwright/test';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

import { drawPlants, foliage } from '@/dev/demo/collaborationPhotos';

import {
  fillField,
  findText,
  goOffline,
  goOnline,
  openDocument,
  openTab,
  pressButton,
  scanCode,
  selectOption,
} from './support/actions';
import { expect, test, type Nursery } from './support/fixtures';

const LIVE_UPDATE_TIMEOUT_MS = 5000;

/** Creates B-1 (Lavender) and B-2 (Rosemary), of 500 each, in Tunnel 4. */
async function createBatches({ admin, areaId }: Nursery) {
  const { stages } = await admin.call('listCropTerms', undefined);
  const location = await admin.call('createLocation', {
    createLocationInput: { clientId: crypto.randomUUID(), areaId, code: 'T4', name: 'Tunnel 4' },
  });
  async function createBatch(code: string, name: string) {
    const product = await admin.call('createProduct', {
      createProductInput: { clientId: crypto.randomUUID(), name, size: '2 L' },
    });
    const fields = { code, productId: product.id, locationId: location.id, stage: stages[0]!.id, quantity: 500 };
    return admin.call('createBatch', {
      createBatchInput: { ...fields, clientId: crypto.randomUUID(), isInForecast: false },
    });
  }
  return {
    location,
    lavender: await createBatch('B-1', 'Lavender'),
    rosemary: await createBatch('B-2', 'Rosemary <b>&'),
  };
}

async function createReviewList(nursery: Nursery) {
  const batches = await createBatches(nursery);
  await nursery.admin.call('createReviewList', {
    createReviewListInput: { clientId: crypto.randomUUID(), name: 'Spring count', locationIds: [batches.location.id] },
  });
  return batches;
}

async function openReviewList(page: Page) {
  await openTab(page, 'Crop');
  await pressButton(page, 'Review lists');
  await pressButton(page, /Spring count/);
  await expect(page.getByRole('button', { name: 'Skip' })).toHaveCount(2);
}

async function openBatch(page: Page, code: string) {
  await openTab(page, 'Crop');
  await pressButton(page, new RegExp(`${code} ·`));
}

async function attachPhoto(page: Page) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), pressButton(page, 'Choose a photo')]);
  await chooser.setFiles({ name: 'plants.png', mimeType: 'image/png', buffer: drawPlants(foliage.lavender) });
  await expect(page.getByRole('button', { name: 'Remove photo 1' })).toBeVisible();
}

async function expectLoadedPhoto(page: Page) {
  const image = page.getByRole('button', { name: 'Open photo 1' }).locator('img').first();
  await expect(image).toHaveJSProperty('naturalWidth', 480);
}

for (const isSocketBlocked of [false, true]) {
  test(`acceptance check 12: a mark reaches a colleague within 5 seconds, ${isSocketBlocked ? 'with the socket blocked' : 'over the socket'}`, async ({
    nursery,
    openApp,
  }) => {
    await createReviewList(nursery);
    const markerPage = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
    const watcherPage = await openApp(await nursery.createMember('worker', 'Ion Popa'));
    const frames: string[] = [];
    watcherPage.on('websocket', (socket) => socket.on('framereceived', ({ payload }) => frames.push(String(payload))));
    if (isSocketBlocked) await watcherPage.routeWebSocket(/socket\.io/, (socket) => socket.close());
    await watcherPage.reload();
    await openReviewList(watcherPage);
    await openReviewList(markerPage);

    await markerPage.getByRole('button', { name: 'Done', exact: true }).first().click();

    await expect(findText(watcherPage, /^Done · Marta/)).toBeVisible({ timeout: LIVE_UPDATE_TIMEOUT_MS });
    await expect(findText(watcherPage, '1 of 2 done')).toBeVisible();
    expect(frames.some((frame) => frame.includes('reviewlist:item'))).toBe(!isSocketBlocked);
  });
}

test('a supervisor makes a list from a location, and the worker opens it from the Inbox', async ({
  nursery,
  openApp,
}) => {
  await createBatches(nursery);
  const workerPage = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  const page = await openApp(await nursery.createMember('supervisor', 'Sanne de Wit'));
  await openTab(page, 'Crop');
  await pressButton(page, 'Review lists');
  await pressButton(page, 'New review list');
  for (const [field, option] of [
    ['Locations:', /Tunnel 4/],
    ['Tell colleagues:', /Marta/],
  ] as const) {
    await pressButton(page, field);
    await page.getByRole('checkbox', { name: option }).click();
    await pressButton(page, 'Done');
  }
  await pressButton(page, 'Create list');
  await expect(findText(page, '0 of 2 done')).toBeVisible();

  await workerPage.getByRole('tab', { name: 'Inbox, 1 new' }).click();
  await pressButton(workerPage, /Sanne de Wit asks you to help/);

  await expect(findText(workerPage, '0 of 2 done')).toBeVisible();
  await pressButton(workerPage, 'Back');
  await expect(workerPage.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('a count that is corrected offline after a scan marks the batch as done', async ({ nursery, openApp }) => {
  const { rosemary } = await createReviewList(nursery);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openReviewList(page);
  await goOffline(page);
  await openReviewList(page);

  await pressButton(page, 'Scan a label');
  await scanCode(page, `org:${nursery.admin.orgId}:batch:${rosemary.id}`);
  await pressButton(page, 'Correct the count');
  await fillField(page, 'Plants counted', '470');
  await page.getByRole('radio', { name: 'Stock count' }).click();
  await pressButton(page, 'Set quantity to 470');
  await expect(page.getByRole('button', { name: /470.*Done · Marta.*waiting to send/ })).toBeVisible();
  await goOnline(page);

  await expect.poll(async () => (await nursery.admin.call('listReviewLists', {})).items[0]?.doneCount).toBe(1);
  expect((await nursery.admin.call('getBatch', { batchId: rosemary.id })).batch.quantity).toBe(470);
});

test('a colleague who is brought into a discussion sees the photo and answers live', async ({ nursery, openApp }) => {
  await createBatches(nursery);
  const salesPage = await openApp(await nursery.createMember('sales', 'Tom Visser'));
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatch(page, 'B-1');
  await pressButton(page, 'Discussion');
  await attachPhoto(page);
  await fillField(page, 'Message', 'Is this root rot?');
  await pressButton(page, 'Send');
  await expect(page.getByRole('textbox', { name: 'Message' })).toHaveValue('');
  await pressButton(page, 'Bring in colleagues');
  await page.getByRole('checkbox', { name: /Tom Visser/ }).click();
  await pressButton(page, 'Add and notify');

  await salesPage.getByRole('tab', { name: 'Inbox, 2 new' }).click();
  await pressButton(salesPage, /Marta Kowalska brought you into the discussion on Lavender/);
  await expectLoadedPhoto(salesPage);
  await fillField(salesPage, 'Message', 'It looks like it');
  await pressButton(salesPage, 'Send');

  await expect(findText(page, 'It looks like it')).toBeVisible({ timeout: LIVE_UPDATE_TIMEOUT_MS });
  await pressButton(salesPage, 'Back');
  await expect(salesPage.getByRole('tab', { name: 'Inbox', exact: true })).toBeVisible();
});

test('scrolling up in a long discussion loads its earliest message', async ({ nursery, openApp }) => {
  const { lavender } = await createBatches(nursery);
  for (let number = 1; number <= 55; number++) {
    const threadMessageInput = { clientId: crypto.randomUUID(), text: `Message ${number}.` };
    await nursery.admin.call('postThreadMessage', { contextType: 'batch', contextId: lavender.id, threadMessageInput });
  }
  const page = await openApp(nursery.admin);
  await openBatch(page, 'B-1');
  await pressButton(page, 'Discussion');
  await findText(page, 'Message 55.').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(findText(page, 'Message 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ timeout: 20_000 });
});

test('a photo attached offline survives a restart and reaches the batch', async ({ nursery, openApp }) => {
  const { lavender } = await createBatches(nursery);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatch(page, 'B-1');
  await goOffline(page);
  await openBatch(page, 'B-1');
  await pressButton(page, 'Note or photo');
  await attachPhoto(page);
  await pressButton(page, 'Save');
  await expectLoadedPhoto(page);

  await page.reload();
  await expect(findText(page, 'You’re offline')).toBeVisible();
  await goOnline(page);

  const listPhotoKeys = async () =>
    (await nursery.admin.call('listBatchEvents', { batchId: lavender.id })).items.flatMap(({ photoKeys }) => photoKeys);
  await expect.poll(listPhotoKeys).toHaveLength(1);
  await openBatch(page, 'B-1');
  await expectLoadedPhoto(page);
});

async function openLabelSheet(page: Page, code: string) {
  await openBatch(page, code);
  await pressButton(page, 'More');
  await pressButton(page, 'Print label');
}

test("a printed label's QR code opens its batch", async ({ nursery, openApp }) => {
  await createBatches(nursery);
  const page = await openApp(nursery.admin);
  await openLabelSheet(page, 'B-2');
  const label = (await openDocument(page, 'Print')).locator('.label');
  await expect(label).toHaveText(/Rosemary <b>&\s+2 L\s+B-2/);

  // Three times the screen's 96 dpi is about a label printer's resolution.
  await label.page().addStyleTag({ content: 'body { zoom: 3; }' });
  const { data, width, height } = PNG.sync.read(await label.screenshot());
  const scannedText = jsQR(new Uint8ClampedArray(data), width, height)?.data ?? '';
  await page.reload();
  await openTab(page, 'Crop');
  await pressButton(page, 'Scan a label');
  await scanCode(page, scannedText);

  await expect(page.getByRole('heading', { name: 'B-2' })).toBeVisible();
});

for (const { paper, copyCount, expectedPageCount } of [
  { paper: /A4 sheet, 99/, copyCount: 9, expectedPageCount: 2 },
  { paper: /Label roll, 89/, copyCount: 3, expectedPageCount: 3 },
]) {
  test(`${copyCount} labels on "${paper.source}" make a PDF of ${expectedPageCount} pages`, async ({
    nursery,
    openApp,
  }) => {
    await createBatches(nursery);
    const page = await openApp(nursery.admin);
    await openLabelSheet(page, 'B-1');
    await selectOption(page, 'Paper', paper);
    for (let count = 1; count < copyCount; count++) await pressButton(page, 'Increase · Copies');

    const pdf = await (await openDocument(page, 'Share PDF')).pdf({ preferCSSPageSize: true });

    expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(expectedPageCount);
  });
}
