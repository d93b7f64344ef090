import type { UnknownAction } from '@reduxjs/toolkit';

import {
  api,
  createPagedQuery,
  type BatchEventResult,
  type PageBatchEvent,
  type RecordBatchEventApiArg,
} from '@/services/api';
import type { OutboxDraft, OutboxKind } from '@/services/outbox';

import { getCatalogue } from '../catalogue/BatchCatalogue';

/** The updatedAt of a split's child until the server has created it. */
export const PENDING_UPDATED_AT = 'pending';

export const batchHistory = createPagedQuery(api.endpoints.listBatchEvents, ['Batches']);

/** A queued record that names a batch requires this key, since the batch may be the child of a queued split. */
export function getBatchCreationKey(batchId: string): string {
  return `batch-creation:${batchId}`;
}

/** A refused edit blocks later edits of its batch and its child. A note blocks nothing, and waits only for its batch to exist. */
export function getOutboxKeys({
  batchId,
  batchEventInput: { kind, childBatchId },
}: RecordBatchEventApiArg): Required<Pick<OutboxDraft, 'provides' | 'requires'>> {
  if (kind === 'note') return { provides: [], requires: [getBatchCreationKey(batchId)] };
  const childKeys = childBatchId ? [`batch:${childBatchId}`, getBatchCreationKey(childBatchId)] : [];
  return { provides: [`batch:${batchId}`, ...childKeys], requires: [`batch:${batchId}`] };
}

// An injected endpoint's name is not among the generated types.
const updateHistory = api.util.updateQueryData as unknown as (
  endpointName: string,
  argument: { batchId: string },
  update: (history: { pages: PageBatchEvent[] }) => void,
) => UnknownAction;

export const batchEventKind: OutboxKind<RecordBatchEventApiArg, BatchEventResult> = {
  name: 'batchEvent',
  lane: 'records',
  async send({ batchId, batchEventInput }, { dispatch, apiContext }) {
    // The server measures the skew of this phone's clock from the time of each attempt.
    const payload = { batchId, batchEventInput: { ...batchEventInput, sentAt: new Date().toISOString() } };
    const result = await dispatch(api.endpoints.recordBatchEvent.initiate(payload, { track: false })).unwrap();
    // Merged before the rebase, so that an edit queued from here on starts from the new updatedAt.
    getCatalogue(apiContext).merge(result.relatedBatch ? [result.batch, result.relatedBatch] : [result.batch]);
    return result;
  },
  rebase(later, { batchId, batchEventInput: sent }, { event }) {
    const { baseUpdatedAt } = later.batchEventInput;
    // An edit with another base did not see what `sent` saw, and must meet its own conflict.
    const followsSent = later.batchId === batchId && baseUpdatedAt === sent.baseUpdatedAt;
    const editsChild = later.batchId === sent.childBatchId && baseUpdatedAt === PENDING_UPDATED_AT;
    if (sent.kind === 'note' || !(followsSent || editsChild)) return later;
    return { ...later, batchEventInput: { ...later.batchEventInput, baseUpdatedAt: event.batchUpdatedAt } };
  },
  applyResult({ batchId }, { event }, { dispatch }) {
    dispatch(
      updateHistory(batchHistory.endpointName, { batchId }, ({ pages }) => {
        if (!pages.some(({ items }) => items.some(({ id }) => id === event.id))) pages[0]?.items.unshift(event);
      }),
    );
  },
};
