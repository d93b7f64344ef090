import type { Batch, BatchEventInput, CropTerms, Location, Product } from '@/services/api';
import { addDays, addWeeks, getWeekOfDate } from '@/utils/dates';

import type { ApiClient } from '../apiClient';
import { PLUG_SIZE, productRows, treeRows } from './cropProducts';
import { HISTORY_DAY_COUNT, type AreaName, type Demo } from './people';
import { createRandom } from './random';

const BATCH_COUNT = 280;
const CONCURRENT_REQUEST_COUNT = 8;
/** Lavender ‘Hidcote’ 2 L in Tunnel 4 · Bay C, with every kind of event in its history. */
export const FEATURED_BATCH_CODE = 'B-2714';
export const RESTRICTED_LOCATION_CODE = 'T6-A';

const traySizes: Record<string, number> = { [PLUG_SIZE]: 104, '9 cm': 24, '1 L': 10, '2 L': 6 };
const notes = [
  'Some aphids on the door side. Keep an eye on them.',
  'Trimmed and spaced out.',
  'Roots are through to the bottom of the pot.',
  'Edge rows dry out first. Water them by hand.',
];

type LocationRow = [code: string, name: string, areaName: AreaName];
const locationRows: LocationRow[] = [
  ...[1, 2, 3, 4, 5, 6].flatMap((number) =>
    ['A', 'B', 'C'].map((bay): LocationRow => [`T${number}-${bay}`, `Tunnel ${number} · Bay ${bay}`, 'Tunnels']),
  ),
  ...[1, 2, 3, 4].map((number): LocationRow => [`GH${number}`, `Glasshouse ${number}`, 'Propagation']),
  ...[1, 2, 3, 4, 5, 6, 7, 8].map((number): LocationRow => [`BED${number}`, `Bed ${number}`, 'Dispatch']),
];

interface Nursery extends CropTerms {
  demo: Demo;
  products: Product[];
  locations: Location[];
}

function createProducts(client: ApiClient, rows: typeof productRows): Promise<Product[]> {
  return Promise.all(
    rows.map(([name, size, botanicalName, iconName], index) =>
      client.call('createProduct', {
        createProductInput: {
          ...{ name, size, botanicalName, iconName },
          clientId: crypto.randomUUID(),
          sku: `${botanicalName.slice(0, 3).toUpperCase()}-${101 + index}`,
          unitsPerTray: traySizes[size],
        },
      }),
    ),
  );
}

function createLocation(client: ApiClient, code: string, name: string, areaId: string): Promise<Location> {
  return client.call('createLocation', { createLocationInput: { clientId: crypto.randomUUID(), code, name, areaId } });
}

/** Returns a function that records the batch's next event. */
function createRecorder(createdBatch: Batch) {
  let batch = createdBatch;
  return async (client: ApiClient, event: Omit<BatchEventInput, 'clientId'>) => {
    const batchEventInput = { ...event, clientId: crypto.randomUUID(), baseUpdatedAt: batch.updatedAt };
    ({ batch } = await client.call('recordBatchEvent', { batchId: batch.id, batchEventInput }));
    return batch;
  };
}

async function loadFeaturedBatch({ demo, products, locations, stages, reasons }: Nursery) {
  const { people, today, getInstant } = demo;
  const findLocationId = (code: string) => locations.find((location) => location.code === code)!.id;
  const findReasonId = (name: string) => reasons.find((reason) => reason.name.en === name)!.id;
  const record = createRecorder(
    await people.joost.at(getInstant(-70, '08:20')).call('createBatch', {
      createBatchInput: {
        clientId: crypto.randomUUID(),
        code: FEATURED_BATCH_CODE,
        productId: products[0]!.id,
        locationId: findLocationId('GH1'),
        stage: stages[1]!.id,
        quantity: 760,
        sownOn: addDays(today, -126),
        pottedOn: addDays(today, -70),
        readyWeek: addWeeks(getWeekOfDate(today), 2),
        isInForecast: false,
      },
    }),
  );
  await record(people.lotte.at(getInstant(-52, '10:05')), { kind: 'loss', qty: 45, reasonId: findReasonId('Pests') });
  await record(people.sanne.at(getInstant(-38, '14:30')), { kind: 'growth', stage: stages[2]!.id });
  await record(people.ion.at(getInstant(-24, '11:10')), { kind: 'move', toLocationId: findLocationId('T4-C') });
  await record(people.ion.at(getInstant(-15, '09:40')), {
    kind: 'split',
    qty: 200,
    toLocationId: findLocationId('T2-A'),
    childBatchId: crypto.randomUUID(),
  });
  await record(people.oksana.at(getInstant(-8, '15:15')), {
    kind: 'adjust',
    qty: 500,
    reasonId: findReasonId('Stock count'),
  });
  await record(people.marta.at(getInstant(-1, '09:14')), {
    kind: 'loss',
    qty: 20,
    reasonId: findReasonId('Root rot'),
    note: 'The wet corner under the gutter.',
  });
}

async function loadBatch({ demo, products, locations, stages, reasons }: Nursery, index: number) {
  // A generator per batch keeps the result independent of the order in which responses arrive.
  const { drawFraction, drawInteger, drawItem } = createRandom(1 + (((index + 7) ** 3 * 7919) % 2147483646));
  const { people, today, getInstant } = demo;
  const product = products[index % products.length]!;
  const isPlug = product.size === PLUG_SIZE;
  const candidates = locations.filter(({ areaId }) => (areaId === demo.areaIds.Propagation) === isPlug);
  const location = drawItem(candidates);
  const otherLocation = drawItem(candidates.filter(({ id }) => id !== location.id));
  const workers = Object.values(people).filter(({ role }) => role === 'worker');
  const weeksUntilReady = drawInteger(-5, 12);
  const stageIndex = [9, 5, 0, -Infinity].findIndex((limit) => weeksUntilReady > limit);
  const ageInDays = Math.min(HISTORY_DAY_COUNT - 2, 14 + 20 * stageIndex + drawInteger(0, 14));
  const actAt = (fraction: number) =>
    drawItem(workers).at(
      getInstant(-Math.ceil(ageInDays * (1 - fraction)), `${drawInteger(10, 15)}:${drawInteger(10, 59)}`),
    );

  const traySize = product.unitsPerTray ?? 5;
  let batch = await people.joost.at(getInstant(-ageInDays, '08:00')).call('createBatch', {
    createBatchInput: {
      clientId: crypto.randomUUID(),
      code: `B-${2401 + index}`,
      productId: product.id,
      locationId: location.id,
      stage: stages[Math.max(isPlug || product.size === '9 cm' ? 0 : 1, stageIndex - 1)]!.id,
      quantity: traySize * drawInteger(40, isPlug ? 70 : 180),
      sownOn: addDays(today, -ageInDays - 21 * stageIndex),
      pottedOn: isPlug || stageIndex === 0 ? undefined : addDays(today, -ageInDays),
      readyWeek: addWeeks(getWeekOfDate(today), weeksUntilReady),
      isInForecast: false,
    },
  });
  const record = createRecorder(batch);
  const lossReasons = reasons.filter(({ kind }) => kind === 'loss');
  const recordLoss = (fraction: number) =>
    record(actAt(fraction), {
      kind: 'loss',
      qty: Math.ceil((batch.quantity * drawInteger(1, 6)) / 100),
      reasonId: lossReasons[Math.floor(drawFraction() ** 2 * lossReasons.length)]!.id,
    });

  if (drawFraction() < 0.5) batch = await recordLoss(0.2);
  if (stageIndex > 0) batch = await record(actAt(0.4), { kind: 'growth', stage: stages[stageIndex]!.id });
  const split = { kind: 'split', qty: traySize * drawInteger(8, 16), childBatchId: crypto.randomUUID() } as const;
  if (isPlug && stageIndex > 1) {
    const potted = products.find(({ name, size }) => name === product.name && size !== PLUG_SIZE)!;
    batch = await record(actAt(0.6), {
      ...split,
      toLocationId: locations[index % 9]!.id,
      stage: stages[1]!.id,
      readyWeek: addWeeks(getWeekOfDate(today), 8),
      pottingOn: { productId: potted.id, potCount: split.qty, isInForecast: false },
    });
  } else if (index % 24 === 3) {
    batch = await record(actAt(0.6), { ...split, toLocationId: otherLocation.id });
  } else if (index % 7 === 2) {
    batch = await record(actAt(0.6), { kind: 'move', toLocationId: otherLocation.id });
  }
  if (index % 9 === 4) await record(actAt(0.7), { kind: 'note', note: drawItem(notes) });
  if (index % 8 === 5) {
    const reasonId = reasons.find(({ kind }) => kind === 'adjust')!.id;
    batch = await record(actAt(0.8), { kind: 'adjust', qty: batch.quantity - drawInteger(1, 12), reasonId });
  }
  if (drawFraction() < 0.3) batch = await recordLoss(0.93);
  if (index % 90 === 89) await record(actAt(0.97), { kind: 'loss', qty: batch.quantity, reasonId: lossReasons[1]!.id });
}

async function loadSecondNursery({ secondNursery: { admin, areaId }, today, getInstant }: Demo) {
  const { stages } = await admin.call('listCropTerms', undefined);
  const location = await createLocation(admin, 'F1', 'North field', areaId);
  for (const [index, product] of (await createProducts(admin, treeRows)).entries()) {
    await admin.at(getInstant(-30, '09:00')).call('createBatch', {
      createBatchInput: {
        clientId: crypto.randomUUID(),
        productId: product.id,
        locationId: location.id,
        stage: stages[2]!.id,
        quantity: 120 + 85 * index,
        readyWeek: addWeeks(getWeekOfDate(today), 3 + index),
        isInForecast: false,
      },
    });
  }
}

export async function loadCrop(demo: Demo): Promise<void> {
  const { admin, areaIds, people, getInstant } = demo;
  const nursery: Nursery = {
    demo,
    ...(await admin.call('listCropTerms', undefined)),
    products: await createProducts(admin, productRows),
    locations: await Promise.all(
      locationRows.map(([code, name, areaName]) => createLocation(admin, code, name, areaIds[areaName])),
    ),
  };
  await loadFeaturedBatch(nursery);
  let nextIndex = 0;
  const loadRemainingBatches = async () => {
    while (nextIndex < BATCH_COUNT) await loadBatch(nursery, nextIndex++);
  };
  await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, loadRemainingBatches));

  await people.sanne.call('restrictEntry', {
    locationId: nursery.locations.find(({ code }) => code === RESTRICTED_LOCATION_CODE)!.id,
    entryRestrictionInput: {
      clientId: crypto.randomUUID(),
      restrictedEntryUntil: getInstant(1, '07:00'),
      note: 'Sprayed against mildew',
    },
  });
  await loadSecondNursery(demo);
}
