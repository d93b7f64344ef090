import type {
  Batch,
  BatchEvent,
  BatchEventInput,
  BatchEventResult,
  CropTerms,
  Location,
  Product,
} from '@/services/api';

import { ProblemError, type MemoryServer } from './MemoryServer';
import { AREA_ID } from './profile';

function createCropState() {
  const terms: CropTerms = {
    stages: ['Sown', 'Rooting', 'Growing', 'Ready'].map((en) => ({ id: crypto.randomUUID(), name: { en } })),
    reasons: [
      { id: crypto.randomUUID(), kind: 'loss', name: { en: 'Root rot' } },
      { id: crypto.randomUUID(), kind: 'adjust', name: { en: 'Stock count' } },
    ],
  };
  return {
    terms,
    products: [] as Product[],
    locations: [] as Location[],
    batches: [] as Batch[],
    events: [] as BatchEvent[],
  };
}

export function addProduct(server: MemoryServer, fields: Partial<Product> = {}): Product {
  const defaults = { id: crypto.randomUUID(), name: 'Lavender', size: '2 L', sku: '', botanicalName: '', iconName: '' };
  const product = { ...defaults, ...fields };
  server.getState(createCropState).products.push(product);
  return product;
}

export function addLocation(server: MemoryServer, fields: Partial<Location> = {}): Location {
  const location = { id: crypto.randomUUID(), areaId: AREA_ID, code: 'T4', name: 'Tunnel 4', ...fields };
  server.getState(createCropState).locations.push(location);
  return location;
}

/** Adds batch B-1001 of 500, with a new product and location unless `fields` names them. */
export function addBatch(server: MemoryServer, fields: Partial<Batch> = {}): Batch {
  const { batches, terms, products, locations } = server.getState(createCropState);
  const product = products.find(({ id }) => id === fields.productId) ?? addProduct(server);
  const location = locations.find(({ id }) => id === fields.locationId) ?? addLocation(server);
  const code = fields.code ?? `B-${1001 + batches.length}`;
  const batch: Batch = {
    id: crypto.randomUUID(),
    quantity: 500,
    stage: terms.stages[0]!.id,
    updatedAt: new Date(0).toISOString(),
    revision: 1,
    ...fields,
    code,
    productId: product.id,
    locationId: location.id,
    searchText: [code, product.name, product.size, location.name, location.code].join(' ').toLowerCase(),
  };
  batches.push(batch);
  return batch;
}

function findRecord<Record extends { id: string }>(records: Record[], id: string): Record {
  const record = records.find((candidate) => candidate.id === id);
  if (!record) throw new ProblemError(404, 'common.not_found');
  return record;
}

function createOnce<Record extends { id: string }>(
  records: Record[],
  clientId: string,
  create: (id: string) => Record,
) {
  return records.find(({ id }) => id === clientId) ?? create(clientId);
}

function storeEvent(server: MemoryServer, batch: Batch, input: BatchEventInput): BatchEvent {
  const { kind, qty, clientId, childBatchId, pottingOn, toLocationId } = input;
  if (kind !== 'note') {
    if (input.baseUpdatedAt !== batch.updatedAt)
      throw new ProblemError(409, 'crop.stale_batch', { parameters: { batch } });
    batch.updatedAt = new Date(Date.parse(batch.updatedAt) + 1).toISOString();
    batch.lastEventId = clientId;
  }
  const delta = qty === undefined ? undefined : kind === 'adjust' ? qty - batch.quantity : -qty;
  const event: BatchEvent = {
    ...input,
    id: clientId,
    batchId: batch.id,
    delta,
    quantityAfter: batch.quantity + (delta ?? 0),
    fromLocationId: toLocationId && batch.locationId,
    relatedBatchId: childBatchId,
    photoKeys: input.photoKeys ?? [],
    batchUpdatedAt: batch.updatedAt,
    memberId: server.profile.member.id,
    memberName: server.profile.member.displayName,
    at: input.at ?? new Date().toISOString(),
  };
  batch.quantity = event.quantityAfter;
  batch.revision++;
  const changes = {
    locationId: toLocationId ?? batch.locationId,
    stage: input.stage ?? batch.stage,
    readyWeek: input.isReadyWeekCleared ? undefined : (input.readyWeek ?? batch.readyWeek),
  };
  if (childBatchId) {
    addBatch(server, {
      ...changes,
      id: childBatchId,
      productId: pottingOn?.productId ?? batch.productId,
      quantity: pottingOn?.potCount ?? qty,
      ancestorIds: [...(batch.ancestorIds ?? []), batch.id],
      updatedAt: batch.updatedAt,
    });
  } else {
    Object.assign(batch, changes);
  }
  server.getState(createCropState).events.push(event);
  return event;
}

/** Tests also call it directly, to play a colleague. */
export function recordBatchEvent(server: MemoryServer, batchId: string, input: BatchEventInput): BatchEventResult {
  const { batches, events } = server.getState(createCropState);
  const batch = findRecord(batches, batchId);
  const event = createOnce(events, input.clientId, () => storeEvent(server, batch, input));
  return { event, batch, relatedBatch: batches.find(({ id }) => id === event.relatedBatchId) };
}

export function addCropRoutes(server: MemoryServer): void {
  const { terms, products, locations, batches, events } = server.getState(createCropState);
  const listEvents = (batchId: string) => events.filter((event) => event.batchId === batchId);

  server.handle('listCropTerms', () => terms);
  server.handle('listProducts', () => products);
  server.handle('createProduct', ({ createProductInput: { clientId, ...fields } }) =>
    createOnce(products, clientId, (id) => addProduct(server, { ...fields, id })),
  );
  server.handle('getBatchForecast', () => ({ qty: 0 }));
  server.handle('listLocations', () => locations);
  server.handle('createLocation', ({ createLocationInput: { clientId, ...fields } }) =>
    createOnce(locations, clientId, (id) => addLocation(server, { ...fields, id })),
  );
  server.handle('restrictEntry', ({ locationId, entryRestrictionInput: { clientId, restrictedEntryUntil, note } }) =>
    Object.assign(findRecord(locations, locationId), {
      restrictionId: clientId,
      restrictedEntryUntil,
      restrictedEntryNote: note,
    }),
  );
  server.handle('syncBatches', ({ cursor }) => ({
    items: batches,
    cursor: 'latest',
    hasMore: false,
    isReset: !cursor,
  }));
  server.handle('searchBatches', ({ code }) => ({
    items: batches.filter((batch) => (code ? batch.code.toLowerCase() === code : batch.quantity === 0)),
  }));
  server.handle('createBatch', ({ createBatchInput: { clientId, code, ...fields } }) =>
    createOnce(batches, clientId, (id) => addBatch(server, { ...fields, id, code: code || undefined })),
  );
  server.handle('getBatch', ({ batchId }) => ({
    batch: findRecord(batches, batchId),
    relatedBatches: [],
    quantityPoints: [],
  }));
  server.handle('listBatchEvents', ({ batchId }) => ({ items: listEvents(batchId).reverse() }));
  server.handle('getBatchChanges', ({ batchId, baseUpdatedAt = '' }) => ({
    batch: findRecord(batches, batchId),
    events: listEvents(batchId).filter(({ kind, batchUpdatedAt }) => kind !== 'note' && batchUpdatedAt > baseUpdatedAt),
    serverTime: new Date().toISOString(),
  }));
  server.handle('recordBatchEvent', ({ batchId, batchEventInput }) =>
    recordBatchEvent(server, batchId, batchEventInput),
  );
}
