import type { Commitment, CommitmentLineInput, ProductAvailability } from '@/services/api';
import { addDays, addWeeks, getWeekOfDate } from '@/utils/dates';

import type { ApiClient } from '../apiClient';
import { FEATURED_BATCH_CODE } from './crop';
import { PLUG_SIZE } from './cropProducts';
import type { Demo } from './people';
import { createRandom } from './random';

export const SHORT_CUSTOMER = 'Tuincentrum De Hoeve';
export const PARTLY_DISPATCHED_CUSTOMER = 'Bloom & Branch';
export const UNASSIGNED_CUSTOMER = 'Parkwerk Utrecht';
const CUSTOMERS = [
  'Green Fingers Garden Centre',
  'Hoveniersbedrijf Vos',
  'Gartenwelt Kleve',
  'Riverside Landscapes',
  'Pépinières Lambert',
  'Van Ommen Groen',
];
const DELIVERY_COUNT = 24;

interface Sale {
  customerName: string;
  weekOffset: number;
  type: Commitment['type'];
  reference?: string;
  lines: CommitmentLineInput[];
}

function getWeek(demo: Demo, weekOffset: number): string {
  return addWeeks(getWeekOfDate(demo.today), weekOffset);
}

async function createSale(demo: Demo, client: ApiClient, { weekOffset, ...sale }: Sale): Promise<Commitment[]> {
  const createCommitmentsInput = { ...sale, clientId: crypto.randomUUID(), week: getWeek(demo, weekOffset) };
  return (await client.call('createCommitments', { createCommitmentsInput })).commitments;
}

async function assignProposals(client: ApiClient, commitments: Commitment[]) {
  for (const { id: commitmentId } of commitments) {
    const { batches } = await client.call('getCommitment', { commitmentId });
    const allocations = batches.flatMap(({ id, proposedQty: qty }) => (qty > 0 ? { batchId: id, qty } : []));
    await client.call('setAllocations', { commitmentId, allocationsInput: { allocations } });
  }
}

async function dispatchDelivery(client: ApiClient, commitments: Commitment[], lineCount = Infinity) {
  const { pickingLines } = await client.call('getDelivery', { commitmentId: commitments[0]!.id });
  const lines = pickingLines
    .slice(0, lineCount)
    .map(({ commitmentId, batchId, qty }) => ({ commitmentId, batchId, qty }));
  if (lines.length > 0)
    await client.call('createDispatch', { createDispatchInput: { clientId: crypto.randomUUID(), lines } });
}

function setForecasts(demo: Demo, productId: string, quantitiesByOffset: Record<number, number>) {
  const weeks = Object.entries(quantitiesByOffset).map(([offset, qty]) => ({ week: getWeek(demo, +offset), qty }));
  return demo.people.tom.call('setForecasts', { productId, forecastsInput: { weeks } });
}

/** Gives the featured batch's product a table with every kind of row, the first of them negative. */
async function loadFeaturedProduct(demo: Demo): Promise<string> {
  const client = demo.people.tom.at(demo.getInstant(-6, '10:20'));
  const { items } = await client.call('searchBatches', { q: FEATURED_BATCH_CODE });
  const { id: batchId, productId, locationId } = items.find(({ code }) => code === FEATURED_BATCH_CODE)!;
  const sell = (customerIndex: number, weekOffset: number, type: Sale['type'], qty: number) =>
    createSale(demo, client, {
      customerName: CUSTOMERS[customerIndex]!,
      weekOffset,
      type,
      lines: [{ productId, qty }],
    });

  const { stages } = await client.call('listCropTerms', undefined);
  for (const [weekOffset, quantity] of [200, 480].entries()) {
    await demo.people.joost.at(demo.getInstant(-60, '08:40')).call('createBatch', {
      createBatchInput: {
        ...{ productId, locationId, quantity },
        clientId: crypto.randomUUID(),
        code: `B-${2391 + weekOffset}`,
        stage: stages.at(-1 - weekOffset)!.id,
        sownOn: addDays(demo.today, -150),
        readyWeek: getWeek(demo, weekOffset),
        isInForecast: false,
      },
    });
  }
  await setForecasts(demo, productId, { 2: 100, 4: 200, 9: 1200, 11: 900 });
  const week = getWeek(demo, 0);
  const [row] = await demo.people.tom.call('getAvailability', { productId, fromWeek: week, toWeek: week });
  await sell(0, 0, 'order', row!.available + 90);
  await sell(1, 4, 'reservation', 120);
  await sell(2, 5, 'commitment', 400);
  const [order] = await sell(3, 3, 'order', 300);
  await client.call('setAllocations', {
    commitmentId: order!.id,
    allocationsInput: { allocations: [{ batchId, qty: 300 }] },
  });
  return productId;
}

/** Sells a whole batch of a product that has another one ready, and then loses part of it. */
async function loadShortage(demo: Demo, rows: ProductAvailability[]): Promise<string> {
  const { people, getInstant } = demo;
  const productId = rows.reduce((best, row) => (row.available > best.available ? row : best)).product.id;
  const { batches } = await people.tom.call('getAvailabilityBreakdown', { productId, week: getWeek(demo, 0) });
  const { id: batchId, quantity } = batches[0]!;
  const client = people.noor.at(getInstant(-5, '14:05'));
  const sale = { customerName: SHORT_CUSTOMER, weekOffset: 1, reference: 'PO-5531' };
  await assignProposals(
    client,
    await createSale(demo, client, { ...sale, type: 'order', lines: [{ productId, qty: quantity }] }),
  );
  const { batch } = await client.call('getBatch', { batchId });
  const { reasons } = await client.call('listCropTerms', undefined);
  await people.luis.at(getInstant(-1, '15:40')).call('recordBatchEvent', {
    batchId,
    batchEventInput: {
      clientId: crypto.randomUUID(),
      kind: 'loss',
      qty: Math.ceil(quantity / 10),
      reasonId: reasons.find(({ kind }) => kind === 'loss')!.id,
      baseUpdatedAt: batch.updatedAt,
    },
  });
  return productId;
}

export async function loadSales(demo: Demo): Promise<void> {
  const { people, getInstant } = demo;
  const { drawInteger } = createRandom(7331);
  const featuredId = await loadFeaturedProduct(demo);
  const { items } = await people.tom.call('listProductAvailability', { limit: 200 });
  const rows = items.filter(({ product }) => product.id !== featuredId && product.size !== PLUG_SIZE);
  const shortId = await loadShortage(demo, rows);
  await Promise.all(
    rows
      .filter((_, index) => index % 2 === 0)
      .map(({ product }) =>
        setForecasts(demo, product.id, { [drawInteger(3, 5)]: 100 * drawInteger(2, 8), 10: 100 * drawInteger(6, 20) }),
      ),
  );

  // Each line takes a small part of what is ready, and the products take turns, so that none runs out.
  const stockedRows = rows.filter(({ product, available }) => available >= 300 && product.id !== shortId);
  let lineIndex = 0;
  const drawLines = (lineCount: number) =>
    Array.from({ length: lineCount }, () => {
      const { product, available } = stockedRows[lineIndex++ % stockedRows.length]!;
      const traySize = product.unitsPerTray ?? 5;
      return { productId: product.id, qty: traySize * Math.ceil((available * drawInteger(6, 16)) / 100 / traySize) };
    });
  const sellOn = async (dayOffset: number, sale: Omit<Sale, 'lines'>, lineCount: number, isAssigned: boolean) => {
    const client = (lineIndex % 2 ? people.tom : people.noor).at(getInstant(dayOffset, `${drawInteger(10, 15)}:25`));
    const commitments = await createSale(demo, client, { ...sale, lines: drawLines(lineCount) });
    if (isAssigned) await assignProposals(client, commitments);
    return commitments;
  };

  // Dispatches are dated yesterday, after every event of the crop's history.
  const dispatcher = people.tom.at(getInstant(-1, '16:10'));
  for (const [index, customerName] of CUSTOMERS.slice(0, 3).entries()) {
    const sale = { customerName, weekOffset: -1, type: 'order', reference: `PO-${5402 + index}` } as const;
    await dispatchDelivery(dispatcher, await sellOn(-8, sale, 2, true));
  }
  await sellOn(-12, { customerName: CUSTOMERS[3]!, weekOffset: -1, type: 'order', reference: 'RL-0872' }, 1, false);
  const thisWeek = { weekOffset: 0, type: 'order' } as const;
  const partial = await sellOn(
    -4,
    { ...thisWeek, customerName: PARTLY_DISPATCHED_CUSTOMER, reference: 'BB-2291' },
    4,
    true,
  );
  await dispatchDelivery(dispatcher, partial, 1);
  await sellOn(-2, { customerName: UNASSIGNED_CUSTOMER, weekOffset: 1, type: 'reservation' }, 2, false);
  const [cancelled] = await sellOn(-9, { customerName: CUSTOMERS[4]!, weekOffset: 2, type: 'reservation' }, 1, false);
  await dispatcher.call('cancelCommitment', {
    commitmentId: cancelled!.id,
    salesReasonInput: { reason: 'Planting postponed to autumn' },
  });

  for (let index = 0; index < DELIVERY_COUNT; index++) {
    const weekOffset = Math.floor(index / 3);
    const type = weekOffset < 2 ? 'order' : (['order', 'reservation', 'commitment'] as const)[index % 3]!;
    const customerName = CUSTOMERS[(index + weekOffset) % CUSTOMERS.length]!;
    const reference = type === 'order' ? `PO-${5540 + 3 * index}` : undefined;
    await sellOn(-drawInteger(2, 9), { customerName, weekOffset, type, reference }, drawInteger(1, 3), index < 5);
  }
}
