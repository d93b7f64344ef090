import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildProfile, createMemoryServer, ORG_ID, ProblemError, type MemoryServer } from '@/dev/memoryServer';
import { addBatch, addLocation, addProduct, recordBatchEvent } from '@/dev/memoryServer/crop';
import type { Batch } from '@/services/api';
import { scanCode, setCameraPermission } from '@/test/camera';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

import { formatLabelPayload } from './labelCodes';

const formatBatchLabel = ({ id }: Batch, orgId = ORG_ID) => formatLabelPayload({ orgId, kind: 'batch', id });

function createServerWithBatch(role: 'worker' | 'supervisor' | 'sales' = 'worker') {
  const server = createMemoryServer(buildProfile(role));
  return { server, batch: addBatch(server) };
}

async function openScanner(server: MemoryServer, permission: 'granted' | 'blocked' = 'granted') {
  setCameraPermission(permission);
  await renderApp({ server });
  await openTab('Crop');
  await screen.findByText(/^\d batch/);
  await pressButton('Scan a label');
}

async function openBatch(server: MemoryServer) {
  const { socket } = await renderApp({ server });
  await openTab('Crop');
  await pressButton(/Lavender/);
  await screen.findByText('History');
  return {
    reconnect: () =>
      act(() => {
        server.isReachable = true;
        socket.close();
        socket.connect();
      }),
  };
}

async function recordLoss(qty: number) {
  await pressButton(/Record loss$/);
  await fillField('Plants lost', String(qty));
  await fireEvent.press(screen.getByRole('radio', { name: 'Root rot' }));
  await pressButton(`Record loss of ${qty}`);
  await waitFor(() => expect(screen.queryByLabelText('Plants lost')).toBeNull());
}

test("the nursery's own barcode opens its batch", async () => {
  const server = createMemoryServer(buildProfile());
  addBatch(server, { code: '00417' });
  await openScanner(server);

  await scanCode('00417');

  expect(await screen.findByRole('heading', { name: '00417' })).toBeOnTheScreen();
});

test('a label whose plants were split asks which location', async () => {
  const { server, batch } = createServerWithBatch();
  const { id: locationId } = addLocation(server, { code: 'B7', name: 'Bed 7' });
  addBatch(server, { productId: batch.productId, locationId, ancestorIds: [batch.id], quantity: 200 });
  await openScanner(server);

  await scanCode(formatBatchLabel(batch));
  await screen.findByText('Which location?');
  await pressButton(/^Bed 7/);

  expect(await screen.findByText('200 plants')).toBeOnTheScreen();
});

test("the nursery's own barcode asks which location while a split is still queued", async () => {
  const { server, batch } = createServerWithBatch();
  addLocation(server, { code: 'B7', name: 'Bed 7' });
  setCameraPermission('granted');
  await openBatch(server);
  server.isReachable = false;
  await pressButton(/Move$/);
  await fireEvent.press(screen.getByRole('tab', { name: 'Part of it' }));
  await fillField('Plants to move', '200');
  await pressButton(/^Move to/);
  await fireEvent.press(await screen.findByText('Bed 7'));
  await pressButton('Move 200');
  await screen.findByText('300 plants');
  await pressButton('Back');
  await pressButton('Scan a label');

  await scanCode(batch.code);
  await screen.findByText('Which location?');
  await pressButton(/^Tunnel 4/);

  expect(await screen.findByText('300 plants')).toBeOnTheScreen();
});

test("another organization's label is refused", async () => {
  const { server, batch } = createServerWithBatch();
  await openScanner(server);

  await scanCode(formatBatchLabel(batch, crypto.randomUUID()));

  expect(await screen.findByText('This label belongs to another organization.')).toBeOnTheScreen();
});

test('without the camera, a typed code opens its location', async () => {
  await openScanner(createServerWithBatch().server, 'blocked');

  await pressButton('Type the code');
  await fillField('Code', 't4');
  await pressButton('Search');

  expect(await screen.findByRole('heading', { name: 'Tunnel 4' })).toBeOnTheScreen();
});

test('sales reads a batch but cannot change it', async () => {
  await openBatch(createServerWithBatch('sales').server);

  expect(screen.queryByText('Record loss')).toBeNull();
});

test('a supervisor sees the labour per plant on the batch', async () => {
  const { server } = createServerWithBatch('supervisor');
  server.handle('getBatchLabour', () => ({ minutes: 750, minutesPerPlant: 1.5 }));

  await openBatch(server);

  expect(await screen.findByText('1.5 min of labour a plant')).toBeOnTheScreen();
});

test('a count in trays records trays × units plus loose plants', async () => {
  const { server, batch } = createServerWithBatch();
  await openBatch(server);

  await pressButton(/Adjust quantity/);
  await fireEvent.press(screen.getByRole('tab', { name: 'Trays' }));
  await fillField('Trays', '20');
  await fillField('Plants per tray', '24');
  await fillField('Loose plants', '7');
  await fireEvent.press(screen.getByRole('radio', { name: 'Stock count' }));
  await pressButton('Set quantity to 487');

  await waitFor(() => expect(batch.quantity).toBe(487));
});

test('a loss whose response was lost is shown once and stored once', async () => {
  const { server, batch } = createServerWithBatch();
  const { reconnect } = await openBatch(server);
  server.handle('recordBatchEvent', ({ batchId, batchEventInput }) => {
    recordBatchEvent(server, batchId, batchEventInput);
    throw new ProblemError(502, 'common.internal');
  });

  await recordLoss(20);
  await reconnect();

  await waitFor(() => expect(server.listCalls('recordBatchEvent').length).toBeGreaterThan(1));
  expect(await screen.findByText('480 plants')).toBeOnTheScreen();
  expect(screen.getAllByText('Loss · Root rot')).toHaveLength(1);
  expect(batch.quantity).toBe(480);
  const [first, retry] = server.listCalls('recordBatchEvent').map(({ batchEventInput }) => batchEventInput.sentAt);
  expect(Date.parse(retry!)).toBeGreaterThanOrEqual(Date.parse(first!));
});

test("a loss that is older than a colleague's count offers to discard first", async () => {
  const { server, batch } = createServerWithBatch();
  const { reconnect } = await openBatch(server);
  server.isReachable = false;
  await recordLoss(20);
  const at = new Date(Date.now() + 1000).toISOString();
  recordBatchEvent(server, batch.id, {
    clientId: 'count',
    kind: 'adjust',
    qty: 475,
    baseUpdatedAt: batch.updatedAt,
    at,
  });

  await reconnect();
  await pressButton(/Couldn't send · Loss/);

  const [firstChoice] = await screen.findAllByRole('button', { name: /Re-apply|Discard my entry/ });
  expect(firstChoice).toHaveAccessibleName('Discard my entry');
});

test('a refused loss holds back later edits of its batch until it is edited and resent', async () => {
  const { server, batch } = createServerWithBatch();
  await openBatch(server);
  server.handle('recordBatchEvent', ({ batchId, batchEventInput }) => {
    if (batchEventInput.qty === 400) throw new ProblemError(422, 'common.invalid');
    return recordBatchEvent(server, batchId, batchEventInput);
  });
  await recordLoss(400);
  await recordLoss(30);
  expect(batch.quantity).toBe(500);

  await pressButton(/Couldn't send · Loss/);
  await pressButton('Edit and resend');
  await fillField('Plants lost', '40');
  await pressButton('Record loss of 40');

  await waitFor(() => expect(batch.quantity).toBe(430));
});

async function openPotOn(server: MemoryServer) {
  await openBatch(server);
  await pressButton('More');
  await pressButton(/Pot on/);
}

test('potting on warns when it takes plants that are assigned', async () => {
  const server = createMemoryServer(buildProfile());
  addBatch(server, { allocatedQty: 300 });
  await openPotOn(server);

  await fillField('Plants used', '200');
  expect(screen.queryByText(/^Assigned to customers/)).toBeNull();
  await fillField('Plants used', '250');
  expect(screen.getByText(/^Assigned to customers: 50 of/)).toBeOnTheScreen();
});

test('potting on offers the other sizes of the same plant first', async () => {
  const { server } = createServerWithBatch();
  addProduct(server, { name: 'Aster', size: '1 L' });
  addProduct(server, { name: 'Lavender', size: '5 L' });
  await openPotOn(server);

  await pressButton(/^New product/);

  const [firstOption] = await screen.findAllByRole('radio', { name: /Aster|Lavender/ });
  expect(firstOption).toHaveTextContent(/Lavender 5\sL/);
});

test('a denied camera can be allowed from a form', async () => {
  setCameraPermission('denied');
  await openBatch(createServerWithBatch().server);
  await pressButton(/Move$/);
  await pressButton('Scan a location');
  await screen.findByRole('button', { name: 'Allow camera' });

  setCameraPermission('granted');
  await pressButton('Allow camera');

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a ready week in a distant year shows the year', async () => {
  const server = createMemoryServer(buildProfile());
  addBatch(server, { readyWeek: '2099-W18' });
  await renderApp({ server });

  await openTab('Crop');

  expect(await screen.findByText('Ready week 18, 2099')).toBeOnTheScreen();
});
