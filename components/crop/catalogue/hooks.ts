import { useEffect, useMemo, useSyncExternalStore } from 'react';

import { useMemberServices, useServices, type QueryState } from '@/components/common';
import { api, useGetBatchQuery, type ApiContext, type Batch } from '@/services/api';
import { useAppDispatch, usePendingEntries } from '@/store';

import { useLocations, useProducts } from '../directory';
import { batchEventKind } from '../events/outboxKinds';
import { applyPendingEvents } from '../events/pendingEvents';
import { compareByCode, getCatalogue } from './BatchCatalogue';
import { CatalogueStorage } from './CatalogueStorage';
import { filterBatches, type BatchFilter } from './search';

const SYNC_INTERVAL_MS = 60_000;

// Syncing as a query lets the Batches tag, polling and reconnection trigger it.
const { syncCatalogue } = api.injectEndpoints({
  overrideExisting: true,
  endpoints: (build) => ({
    syncCatalogue: build.query<null, void>({
      providesTags: ['Batches'],
      async queryFn(_argument, { extra }) {
        const error = await getCatalogue(extra as ApiContext).sync();
        return error ? { error } : { data: null };
      },
    }),
  }),
}).endpoints;

function useCatalogueInstance() {
  const dispatch = useAppDispatch();
  return useMemo(() => dispatch((_dispatch, _getState, apiContext) => getCatalogue(apiContext)), [dispatch]);
}

/** Loads the stored catalogue and keeps it in sync. The feature's background calls it once. */
export function useCatalogueSync() {
  const catalogue = useCatalogueInstance();
  const { files } = useServices().adapters;
  const { cacheDirectory } = useMemberServices();
  useEffect(
    () => catalogue.attachStorage(new CatalogueStorage(files, `${cacheDirectory}/batches`)),
    [catalogue, files, cacheDirectory],
  );
  syncCatalogue.useQuery(undefined, { pollingInterval: SYNC_INTERVAL_MS });
}

/** Looks batches up on the phone, with its queued events applied. `fetchedBatch` is used when it is newer or unknown. */
export function useBatchCatalogue(fetchedBatch?: Batch) {
  const catalogue = useCatalogueInstance();
  const { batchesById, isComplete } = useSyncExternalStore(catalogue.subscribe, catalogue.getSnapshot);
  const entries = usePendingEntries(batchEventKind);
  const { getProduct } = useProducts();
  const { getLocation } = useLocations();
  return useMemo(() => {
    const getStoredBatch = (batchId: string | undefined) => {
      const stored = batchesById.get(batchId ?? '');
      return fetchedBatch && fetchedBatch.id === batchId && fetchedBatch.revision > (stored?.revision ?? 0)
        ? fetchedBatch
        : stored;
    };
    const pendingBatches = applyPendingEvents(entries, { getStoredBatch, getProduct, getLocation });
    return {
      isComplete,
      /** The batch as the server last reported it. */
      getStoredBatch,
      getBatch: (batchId: string | undefined) => pendingBatches.get(batchId ?? '') ?? getStoredBatch(batchId),
      isPending: (batchId: string) => pendingBatches.has(batchId),
      listActiveBatches: () => {
        const batches = [...batchesById.values()].map((batch) => pendingBatches.get(batch.id) ?? batch);
        const newBatches = [...pendingBatches.values()].filter(({ id }) => !batchesById.has(id));
        const allBatches = newBatches.length > 0 ? [...batches, ...newBatches].sort(compareByCode) : batches;
        return allBatches.filter(({ quantity }) => quantity > 0);
      },
    };
  }, [batchesById, isComplete, entries, fetchedBatch, getProduct, getLocation]);
}

/** Returns the active batches that match, in code order, as a query for `List`. It works offline. */
export function useBatchSearch({
  q,
  productId,
  locationId,
  stage,
  sownFrom,
  sownTo,
}: BatchFilter): QueryState<Batch[]> {
  const catalogue = useBatchCatalogue();
  const { error, refetch } = syncCatalogue.useQuery();
  const activeBatches = useMemo(() => (catalogue.isComplete ? catalogue.listActiveBatches() : undefined), [catalogue]);
  const currentData = useMemo(
    () => activeBatches && filterBatches(activeBatches, { q, productId, locationId, stage, sownFrom, sownTo }),
    [activeBatches, q, productId, locationId, stage, sownFrom, sownTo],
  );
  return { currentData, error, refetch };
}

/** Returns one batch. It asks the server only for a batch that the catalogue lacks, such as an empty one. */
export function useBatch(batchId: string | undefined): Batch | undefined {
  const { isComplete, getBatch } = useBatchCatalogue();
  const skip = !batchId || !isComplete || getBatch(batchId) !== undefined;
  const { currentData } = useGetBatchQuery({ batchId: batchId ?? '' }, { skip });
  return useBatchCatalogue(currentData?.batch).getBatch(batchId);
}
