import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { buildProfile, createMemoryServer } from '@/dev/memoryServer';
import { addBatch, addLocation, addProduct } from '@/dev/memoryServer/crop';
import { buildCommitment, createSalesState } from '@/dev/memoryServer/sales';
import type { CommitmentSummary, Location, Product } from '@/services/api';
import type { Documents } from '@/services/device/adapters';
import { fillField, openTab, pressButton, renderApp } from '@/test/renderApp';

import { groupConsecutiveWeeks } from './weeks';

const product: Product = { id: 'lavender', name: 'Lavender', size: '', sku: '', botanicalName: '', iconName: '' };
const row = {
  week: '2027-W14',
  forecast: 0,
  physical: 200,
  reserved: 0,
  ordered: 0,
  otherWeekDemand: 0,
  available: 200,
};

function createSalesServer(commitments = [buildCommitment({ productId: product.id })]) {
  const server = createMemoryServer(buildProfile('sales'));
  Object.assign(server.getState(createSalesState), { commitments, weeks: [row] });
  addProduct(server, product);
  server.handle('listProductAvailability', () => ({ items: [{ product, available: 200 }] }));
  return server;
}

async function openSales(server = createSalesServer()) {
  const documents = {
    print: jest.fn(),
    pick: jest.fn(),
    shareFile: jest.fn(),
    sharePdf: jest.fn<Promise<void>, Parameters<Documents['sharePdf']>>(),
  };
  await renderApp({ server, adapters: { documents } });
  await openTab('Sales');
  await screen.findByText('Lavender');
  return { server, documents };
}

async function openDelivery() {
  await fireEvent.press(screen.getByRole('tab', { name: 'Commitments' }));
  await pressButton(/Order/);
  await pressButton(/Delivery/);
}

afterEach(() => jest.restoreAllMocks());

test('without a connection, availability shows a retry message and no figures', async () => {
  const { server } = await openSales();

  server.isReachable = false;
  await pressButton(/Lavender/);

  expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  expect(screen.queryByText('200')).toBeNull();
});

test('going back from a product, with the back button on Android, shows all products', async () => {
  await openSales();
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressButton(/Lavender/);
  await screen.findByRole('button', { name: /^Week 14/ });

  if (Platform.OS === 'android') await act(() => void (addListener.mock.lastCall?.[1] as () => boolean)());
  else await pressButton(/Lavender/);

  expect(screen.getByRole('searchbox', { name: 'Search products' })).toBeOnTheScreen();
});

test('availability names the plants that have no ready week', async () => {
  const server = createSalesServer();
  addBatch(server, { productId: product.id, quantity: 1200 });
  addBatch(server, { productId: product.id, readyWeek: row.week });
  await openSales(server);

  await pressButton(/Lavender/);

  expect(await screen.findByText('Plants without a ready week are not counted: 1,200')).toBeOnTheScreen();
});

test('the figure that remains is shown while a quantity is typed', async () => {
  await openSales();
  await pressButton(/Lavender/);
  await pressButton('New commitment');

  await fillField('Quantity', '250');

  expect(await screen.findByText(/^200 available in week \d+ · −50 after$/)).toBeOnTheScreen();
});

test('a missing customer is marked, and the typed quantity stays', async () => {
  const { server } = await openSales(createSalesServer([]));
  await pressButton(/Lavender/);
  await pressButton('New commitment');
  await fillField('Quantity', '50');

  await pressButton('Save');
  expect(await screen.findByText('This is required')).toBeOnTheScreen();
  await fillField('Customer', 'Bloom');
  await pressButton('Save');

  await waitFor(() =>
    expect(server.getState(createSalesState).commitments).toMatchObject([{ customerName: 'Bloom', qty: 50 }]),
  );
});

test('the availability list goes to the share sheet as an Excel file', async () => {
  const { server, documents } = await openSales();
  const file = { fileName: 'Availability.xlsx', contentType: 'application/octet-stream', content: 'UEs=' };
  server.handle('exportAvailabilityList', () => file);

  await pressButton('Share availability list');
  await pressButton('Share Excel file');

  await waitFor(() => expect(documents.shareFile).toHaveBeenCalledWith(file));
});

async function sharePickingList(commitmentFields: Partial<CommitmentSummary>, locationFields: Partial<Location> = {}) {
  const commitment = buildCommitment({ productId: product.id, ...commitmentFields });
  const server = createSalesServer([commitment]);
  const { id: locationId } = addLocation(server, locationFields);
  const batch = { batchId: 'batch', batchCode: 'B-1', locationId, locationCode: 'T4', locationName: 'Tunnel 4' };
  server.handle('getDelivery', () => ({
    commitments: [commitment],
    pickingLines: [{ ...batch, commitmentId: commitment.id, productId: product.id, qty: 100, isLate: false }],
    dispatches: [],
  }));
  const { documents } = await openSales(server);
  await openDelivery();
  await pressButton('Share picking list');
  await waitFor(() => expect(documents.sharePdf).toHaveBeenCalled());
  return documents.sharePdf.mock.lastCall?.[0].markup;
}

test("a customer's name stays text in the picking list", async () => {
  expect(await sharePickingList({ customerName: '<b>Bloom</b>' })).toContain('&#60;b&#62;Bloom');
});

test('the picking list warns of a restricted location, on screen and on paper', async () => {
  const markup = await sharePickingList({}, { restrictedEntryUntil: '2099-01-02T06:00:00Z' });

  expect(screen.getByText(/^Do not enter until/)).toBeOnTheScreen();
  expect(markup).toMatch(/Do not enter until Fri 2 Jan 07:00/);
});

test('editing a delivery changes its open commitments, and keeps their current quantities', async () => {
  const commitments = [
    buildCommitment({ productId: product.id, type: 'reservation' }),
    buildCommitment({ productId: product.id, type: 'order', qty: 40 }),
    buildCommitment({ productId: product.id, type: 'reservation', status: 'fulfilled' }),
  ];
  const server = createSalesServer(commitments);
  server.handle('getDelivery', () => ({ commitments, pickingLines: [], dispatches: [] }));
  await openSales(server);
  await openDelivery();
  await pressButton('Edit delivery');
  commitments[0]!.qty = 120;

  await fireEvent.press(screen.getByRole('radio', { name: 'Order' }));
  await fillField('Reference (optional)', 'PO-7');
  await pressButton('Save');

  await waitFor(() =>
    expect(commitments).toMatchObject([
      { type: 'order', reference: 'PO-7', qty: 120 },
      { type: 'order', reference: 'PO-7', qty: 40 },
      { type: 'reservation', reference: '' },
    ]),
  );
});

test('an order that no batch can serve says so', async () => {
  await openSales();

  await fireEvent.press(screen.getByRole('tab', { name: 'Commitments' }));
  await pressButton(/Order/);

  expect(await screen.findByText('No free plants are ready in time.')).toBeOnTheScreen();
});

test('a partly dispatched order shows what has left', async () => {
  await openSales(createSalesServer([buildCommitment({ productId: product.id, dispatchedQty: 30 })]));

  await fireEvent.press(screen.getByRole('tab', { name: 'Commitments' }));

  expect(await screen.findByText('30 dispatched')).toBeOnTheScreen();
});

test.each([
  { countedCodes: [], expectedText: 'The plants return to their batches.' },
  { countedCodes: ['B-1', 'B-2'], expectedText: 'Counted since: B-1, B-2. The counted quantity stays.' },
  {
    countedCodes: ['B-2'],
    expectedText: 'Counted since: B-2. The counted quantity stays. The other plants return to their batches.',
  },
])('reversing a dispatch after counts of $countedCodes says what returns', async ({ countedCodes, expectedText }) => {
  const commitment = buildCommitment({ productId: product.id });
  const { server } = await openSales(createSalesServer([commitment]));
  const lines = ['B-1', 'B-2'].map((batchCode) => ({
    productId: product.id,
    batchCode,
    qty: 50,
    isCountedSince: countedCodes.some((code) => code === batchCode),
  }));
  const dispatch = { ...commitment, number: 1, memberId: 'tom', at: '2027-04-06T08:00:00Z', lines };
  server.handle('getDelivery', () => ({ commitments: [commitment], pickingLines: [], dispatches: [dispatch] }));
  await openDelivery();

  await pressButton('Reverse');

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('consecutive weeks form one range across the new year', () => {
  expect(groupConsecutiveWeeks(['2026-W52', '2026-W53', '2027-W01', '2027-W03'])).toEqual([
    { fromWeek: '2026-W52', toWeek: '2027-W01' },
    { fromWeek: '2027-W03', toWeek: '2027-W03' },
  ]);
});
