import type { Batch, BatchEvent, BatchEventInput, Location, Product, RecordBatchEventApiArg } from '@/services/api';

import { buildSearchText } from '../catalogue/search';
import { PENDING_UPDATED_AT } from './outboxKinds';

interface Lookups {
  getStoredBatch: (batchId: string) => Batch | undefined;
  getProduct: (productId: string) => Product | undefined;
  getLocation: (locationId: string) => Location | undefined;
}

type Entries = readonly { payload: RecordBatchEventApiArg }[];

/** Returns the quantity that the event leaves. It is negative when the event takes more than there is. */
export function getQuantityAfter(quantity: number, { kind, qty = 0 }: Pick<BatchEventInput, 'kind' | 'qty'>): number {
  if (kind === 'adjust') return qty;
  return kind === 'loss' || kind === 'split' ? quantity - qty : quantity;
}

function applyGrowth(batch: Batch, { stage, readyWeek, isReadyWeekCleared }: BatchEventInput): Batch {
  return {
    ...batch,
    stage: stage ?? batch.stage,
    readyWeek: isReadyWeekCleared ? readyWeek : (readyWeek ?? batch.readyWeek),
  };
}

function applyEvent(batch: Batch, input: BatchEventInput): Batch {
  if (input.kind === 'growth') return applyGrowth(batch, input);
  if (input.kind === 'move') return { ...batch, locationId: input.toLocationId ?? batch.locationId };
  const quantity = Math.max(0, getQuantityAfter(batch.quantity, input));
  return { ...batch, quantity, allocatedQty: Math.min(batch.allocatedQty ?? 0, quantity) };
}

/** The child shows its parent's code until the server gives it one. */
function buildChild(parent: Batch, childId: string, input: BatchEventInput): Batch {
  return {
    ...applyGrowth(parent, input),
    id: childId,
    ancestorIds: [...(parent.ancestorIds ?? []), parent.id],
    productId: input.pottingOn?.productId ?? parent.productId,
    quantity: input.pottingOn?.potCount ?? input.qty ?? 0,
    locationId: input.toLocationId ?? parent.locationId,
    pottedOn: input.pottingOn ? undefined : parent.pottedOn,
    allocatedQty: 0,
    updatedAt: PENDING_UPDATED_AT,
    revision: 0,
  };
}

/** Returns the batches that the queued events change or create, as they will be once these are sent. */
export function applyPendingEvents(entries: Entries, { getStoredBatch, getProduct, getLocation }: Lookups) {
  const batches = new Map<string, Batch>();
  const storeBatch = (batch: Batch) => {
    const searchText = buildSearchText(batch.code, getProduct(batch.productId), getLocation(batch.locationId));
    batches.set(batch.id, { ...batch, searchText });
  };
  for (const { payload } of entries) {
    const { batchId, batchEventInput: input } = payload;
    const batch = batches.get(batchId) ?? getStoredBatch(batchId);
    // Sync can deliver an event's result while the event is still queued, when its response was lost.
    if (!batch || batch.lastEventId === input.clientId) continue;
    storeBatch(applyEvent(batch, input));
    if (input.childBatchId && !getStoredBatch(input.childBatchId))
      storeBatch(buildChild(batch, input.childBatchId, input));
  }
  return batches;
}

/** Returns the history row of an event that the server has not stored. */
export function previewEvent(
  before: Batch,
  input: BatchEventInput,
  member: { id: string; displayName: string },
): BatchEvent {
  const after = applyEvent(before, input);
  const changesQuantity = input.qty !== undefined;
  return {
    ...input,
    id: input.clientId,
    batchId: before.id,
    at: input.at ?? '',
    batchUpdatedAt: before.updatedAt,
    delta: changesQuantity ? getQuantityAfter(before.quantity, input) - before.quantity : undefined,
    quantityAfter: after.quantity,
    fromLocationId: before.locationId,
    toLocationId: input.toLocationId ?? before.locationId,
    ...(input.kind === 'growth' && { stage: after.stage, readyWeek: after.readyWeek }),
    previousStage: before.stage,
    previousReadyWeek: before.readyWeek,
    relatedBatchId: input.childBatchId,
    isPottingOn: input.pottingOn !== undefined,
    photoKeys: input.photoKeys ?? [],
    memberId: member.id,
    memberName: member.displayName,
  };
}

/** Returns the history rows of one batch's queued events, newest first. */
export function previewPendingEvents(
  batchId: string,
  entries: Entries,
  lookups: Lookups,
  member: { id: string; displayName: string },
): BatchEvent[] {
  const events = entries.flatMap(({ payload }, index) => {
    if (payload.batchId !== batchId) return [];
    const before = applyPendingEvents(entries.slice(0, index), lookups).get(batchId) ?? lookups.getStoredBatch(batchId);
    return before ? previewEvent(before, payload.batchEventInput, member) : [];
  });
  return events.reverse();
}
