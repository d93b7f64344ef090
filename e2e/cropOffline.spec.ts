import { getWeekOfDate } from '@/utils/dates';

import { fillField, findText, goOffline, goOnline, openTab, pressButton, selectOption } from './support/actions';
import { createBatch, createLocation, getQuantity, recordEvent } from './support/crop';
import { openBatch, openBatchOffline, recordCount, recordLoss } from './support/cropActions';
import { createEmptyOrganization, expect, test } from './support/fixtures';

test('search works offline after a restart, and ignores accents and word order', async ({ nursery, openApp }) => {
  await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(nursery.admin);
  await openBatch(page);
  await goOffline(page);
  await openTab(page, 'Crop');

  await page.getByRole('searchbox').fill('rosemary');
  await expect(findText(page, 'No batches match')).toBeVisible();
  await page.getByRole('searchbox').fill('tunnel LÁVEN');
  await expect(findText(page, 'B-1001 · Tunnel 4')).toBeVisible();
});

test('losses of 20 and 30 queued on one batch give 450 without a prompt', async ({ nursery, openApp }) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const page = await openApp(nursery.admin);
  await openBatchOffline(page);

  await recordLoss(page, 20);
  await recordLoss(page, 30);
  await expect(findText(page, '450 plants')).toBeVisible();
  await goOnline(page);

  await expect.poll(() => getQuantity(nursery.admin, batch.id)).toBe(450);
  await expect(findText(page, 'waiting to send')).toBeHidden();
  await expect(findText(page, "Couldn't send")).toBeHidden();
});

test("a queued count of 990 is carried forward by a colleague's move of 200", async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  const batch = await createBatch(admin, areaId, 1000);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatchOffline(page);
  await recordCount(page, 990);
  const childBatchId = crypto.randomUUID();
  await recordEvent(admin, batch, {
    kind: 'split',
    qty: 200,
    childBatchId,
    toLocationId: (await createLocation(admin, areaId, 'Bed 7')).id,
  });

  await goOnline(page);
  await pressButton(page, /Couldn't send · Counted 990/);
  await expect(findText(page, 'Part moved to Bed 7')).toBeVisible();
  await expect(findText(page, /^790$/)).toBeVisible();
  await pressButton(page, 'Re-apply');

  await expect.poll(() => getQuantity(admin, batch.id)).toBe(790);
  expect(await getQuantity(admin, childBatchId)).toBe(200);
});

test('a queued count of 480 is carried forward by a dispatch of 200', async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  const batch = await createBatch(admin, areaId);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatchOffline(page);
  await recordCount(page, 480);
  const order = {
    clientId: crypto.randomUUID(),
    customerName: 'Green & Co',
    type: 'order',
    week: getWeekOfDate(new Date().toISOString()),
  } as const;
  const { commitments } = await admin.call('createCommitments', {
    createCommitmentsInput: { ...order, lines: [{ productId: batch.productId, qty: 200 }] },
  });
  const commitmentId = commitments[0]!.id;
  await admin.call('setAllocations', {
    commitmentId,
    allocationsInput: { allocations: [{ batchId: batch.id, qty: 200 }] },
  });
  await admin.call('createDispatch', {
    createDispatchInput: { clientId: crypto.randomUUID(), lines: [{ commitmentId, batchId: batch.id, qty: 200 }] },
  });

  await goOnline(page);
  await pressButton(page, /Couldn't send · Counted 480/);
  await pressButton(page, 'Re-apply');

  await expect.poll(() => getQuantity(admin, batch.id)).toBe(280);
});

test('a split made offline can be edited before it is sent', async ({ nursery, openApp }) => {
  const { admin, areaId } = nursery;
  await createBatch(admin, areaId);
  await createLocation(admin, areaId, 'Bed 7');
  const page = await openApp(admin);
  await openBatchOffline(page);

  await pressButton(page, /Move$/);
  await page.getByRole('tab', { name: 'Part of it' }).click();
  await fillField(page, 'Plants to move', '200');
  await selectOption(page, 'Move to', 'Bed 7');
  await pressButton(page, 'Move 200');
  await pressButton(page, /^Bed 7/);
  await expect(findText(page, '200 plants')).toBeVisible();
  await recordLoss(page, 5);
  await goOnline(page);

  await expect(findText(page, 'B-1001-2')).toBeVisible();
  await expect
    .poll(async () => (await admin.call('searchBatches', {})).items.map(({ quantity }) => quantity))
    .toEqual([300, 195]);
});

test("an entry restriction set offline shows on the location's batches, and reaches colleagues", async ({
  nursery,
  openApp,
}) => {
  await createBatch(nursery.admin, nursery.areaId);
  const colleaguePage = await openApp(nursery.admin);
  await openBatch(colleaguePage);
  const page = await openApp(await nursery.createMember('worker', 'Marta Kowalska'));
  await openBatchOffline(page);

  await pressButton(page, 'Lavender');
  await pressButton(page, /Restrict entry/);
  await pressButton(page, /^12\sh/);
  await pressButton(page, 'Save');
  await expect(findText(page, /^Do not enter$/)).toBeVisible();
  await goOnline(page);

  await expect(findText(colleaguePage, 'Do not enter until')).toBeVisible();
});

test('a note containing U+0000 is refused once, and the clock event behind it syncs', async ({ nursery, openApp }) => {
  await createBatch(nursery.admin, nursery.areaId);
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await openBatchOffline(page);
  await pressButton(page, /Note or photo/);
  await fillField(page, 'Note', 'Aphids\u0000');
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await pressButton(page, 'Clock in');

  await goOnline(page);

  await expect(findText(page, "1 entry couldn't be sent")).toBeVisible();
  await expect.poll(async () => (await worker.call('getClockState', undefined)).events).toHaveLength(1);
});

test('a refused loss between two clock events holds back neither', async ({ nursery, openApp }) => {
  const batch = await createBatch(nursery.admin, nursery.areaId);
  const worker = await nursery.createMember('worker', 'Marta Kowalska');
  const page = await openApp(worker);
  await openBatchOffline(page);
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await pressButton(page, 'Clock in');
  await openBatch(page);
  await recordLoss(page, 20);
  await pressButton(page, 'Back');
  await openTab(page, 'Today');
  await pressButton(page, 'Clock out');
  await recordEvent(nursery.admin, batch, { kind: 'loss', qty: 495 });

  await goOnline(page);

  await expect.poll(async () => (await worker.call('getClockState', undefined)).events).toHaveLength(2);
  await expect(findText(page, "1 entry couldn't be sent")).toBeVisible();
  await pressButton(page, 'View');
  await expect(findText(page, 'Loss · Root rot · −20')).toBeVisible();
});

test('no batch crosses when an account switches organization', async ({ nursery, openApp }) => {
  await createBatch(nursery.admin, nursery.areaId);
  const otherAdmin = await createEmptyOrganization('Heathland Trees');
  const { code } = await otherAdmin.call('inviteMember', { memberId: otherAdmin.memberId, invitationInput: {} });
  await nursery.admin.call('acceptInvitation', { invitationCode: { code } });
  const page = await openApp(nursery.admin);
  await pressButton(page, 'Test nursery');
  await openBatch(page);
  await pressButton(page, 'Back');

  // With sync unreachable, only a stored catalogue could show a batch.
  await page.route('**/batch-sync*', (route) => route.abort());
  await openTab(page, 'Me');
  await pressButton(page, 'Organization');
  await page.getByRole('radio', { name: 'Heathland Trees' }).click();
  await expect(findText(page, 'Create an area')).toBeVisible();
  await openTab(page, 'Crop');

  await expect(findText(page, 'No connection')).toBeVisible();
  await expect(page.getByText('B-1001')).toHaveCount(0);
});
