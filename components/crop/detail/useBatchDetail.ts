import { useGetBatchQuery } from '@/services/api';
import { selectEntriesOfKind, useAppSelector, usePendingEntries, useProfile } from '@/store';

import { useBatchCatalogue } from '../catalogue/hooks';
import { useLocations, useProducts } from '../directory';
import { batchEventKind, batchHistory, PENDING_UPDATED_AT } from '../events/outboxKinds';
import { previewPendingEvents } from '../events/pendingEvents';
import { useStockPolling } from '../useStockPolling';

/** Returns a batch with its relatives, chart and history, and this phone's queued events laid over all of them. */
export function useBatchDetail(batchId: string) {
  const { member } = useProfile();
  const { getProduct } = useProducts();
  const { getLocation } = useLocations();
  const entries = usePendingEntries(batchEventKind);
  const failedEntries = useAppSelector((state) => state.outbox.failedEntries);
  const skip = useBatchCatalogue().getBatch(batchId)?.updatedAt === PENDING_UPDATED_AT;
  const queryOptions = { skip, ...useStockPolling() };
  const detail = useGetBatchQuery({ batchId }, queryOptions);
  const history = batchHistory.usePages({ batchId }, queryOptions);
  const { getBatch, getStoredBatch, listActiveBatches } = useBatchCatalogue(detail.currentData?.batch);
  const batch = getBatch(batchId);

  const storedEvents = history.currentData ?? [];
  const pendingEvents = previewPendingEvents(
    batchId,
    entries,
    { getStoredBatch, getProduct, getLocation },
    member,
  ).filter(({ id }) => !storedEvents.some((stored) => stored.id === id));
  const events = [...pendingEvents, ...storedEvents];
  const pendingPoints = pendingEvents
    .filter(({ delta }) => delta !== undefined)
    .map(({ at, quantityAfter }) => ({ at, quantity: quantityAfter }))
    .reverse();

  const rootId = batch?.ancestorIds?.[0] ?? batchId;
  const activeRelatives = listActiveBatches().filter(
    ({ id, ancestorIds }) => id !== batchId && (ancestorIds?.[0] ?? id) === rootId,
  );
  // The catalogue lacks the empty relatives, and those that a colleague made since its last sync.
  const otherRelatives = (detail.currentData?.relatedBatches ?? []).filter(
    ({ id }) => !activeRelatives.some((relative) => relative.id === id),
  );
  const refetch = () => !skip && Promise.all([detail.refetch(), history.refetch()]);
  return {
    batchQuery: { currentData: batch, error: batch ? undefined : detail.error, refetch },
    historyQuery: {
      ...history,
      currentData: skip || history.currentData || events.length > 0 ? events : undefined,
      refetch,
    },
    /** False for the child of a split that is still queued. */
    isOnServer: !skip,
    isPending: (eventId: string) => pendingEvents.some(({ id }) => id === eventId),
    quantityPoints: detail.currentData ? [...detail.currentData.quantityPoints, ...pendingPoints] : [],
    relatedBatches: [...activeRelatives, ...otherRelatives.map((relative) => getBatch(relative.id) ?? relative)],
    failedEntries: selectEntriesOfKind(failedEntries, batchEventKind).filter(
      ({ payload }) => payload.batchId === batchId,
    ),
  };
}
