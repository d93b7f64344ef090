import { useTranslation } from 'react-i18next';

import { translateError } from '@/i18n';
import { api, getProblem, type Batch, type BatchSummary, type Location } from '@/services/api';
import { useAppDispatch, useIsOnline, useProfile } from '@/store';
import { normalizeSearchText } from '@/utils/text';

import { useBatchCatalogue } from './catalogue/hooks';
import { useLocations } from './directory';
import { PENDING_UPDATED_AT } from './events/outboxKinds';
import { parseLabelPayload } from './labelCodes';

/** `batches` has more than one when the label's plants now stand in several locations. */
export type ScanResult = { batches: BatchSummary[] } | { location: Location } | { refusal: string };

/** Plants that were split off may still carry the parent's label. */
function listLabelledBatches(labelled: BatchSummary, activeBatches: readonly Batch[]): BatchSummary[] {
  const descendants = activeBatches.filter(
    ({ productId, ancestorIds }) => productId === labelled.productId && ancestorIds?.includes(labelled.id),
  );
  return labelled.quantity === 0 && descendants.length > 0 ? descendants : [labelled, ...descendants];
}

/** Returns a function that finds what a scanned or typed code stands for. Only empty batches need a connection. */
export function useResolveScan(): (text: string) => Promise<ScanResult> {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const isOnline = useIsOnline();
  const { organization } = useProfile();
  const catalogue = useBatchCatalogue();
  const { locations } = useLocations();

  function findByCode(activeBatches: Batch[], code: string): Batch | undefined {
    const batch = activeBatches.find(
      (candidate) => candidate.searchText.startsWith(code) && normalizeSearchText(candidate.code) === code,
    );
    if (batch?.updatedAt !== PENDING_UPDATED_AT) return batch;
    // The child of a queued split shows the code of its nearest stored ancestor, which is the labelled batch.
    return catalogue.getBatch(batch.ancestorIds?.findLast((id) => catalogue.getStoredBatch(id))) ?? batch;
  }

  async function fetchBatch(batchId: string | undefined, code: string): Promise<BatchSummary | undefined> {
    const options = { subscribe: false, forceRefetch: true };
    if (batchId) return (await dispatch(api.endpoints.getBatch.initiate({ batchId }, options)).unwrap()).batch;
    return (await dispatch(api.endpoints.searchBatches.initiate({ code, status: 'all' }, options)).unwrap()).items[0];
  }

  return async (text) => {
    const payload = parseLabelPayload(text);
    if (payload && payload.orgId !== organization.id) return { refusal: t('crop.scan.otherOrganization') };
    const code = normalizeSearchText(text.trim());
    const unknown = { refusal: t('crop.scan.unknown') };
    if (code === '') return unknown;

    const activeBatches = catalogue.listActiveBatches();
    const batch = payload ? catalogue.getBatch(payload.id) : findByCode(activeBatches, code);
    if (batch) return { batches: listLabelledBatches(batch, activeBatches) };
    const location = locations.find((candidate) =>
      payload ? candidate.id === payload.id : normalizeSearchText(candidate.code) === code,
    );
    if (location) return { location };
    if (payload?.kind === 'location') return unknown;

    if (!isOnline) {
      const descendants = activeBatches.filter(({ ancestorIds }) => payload && ancestorIds?.includes(payload.id));
      return descendants.length > 0 ? { batches: descendants } : { refusal: t('crop.scan.unknownOffline') };
    }
    try {
      const fetched = await fetchBatch(payload?.id, code);
      return fetched ? { batches: listLabelledBatches(fetched, activeBatches) } : unknown;
    } catch (error) {
      const status = getProblem(error)?.status;
      return status === 404 || status === 422 ? unknown : { refusal: translateError(error) };
    }
  };
}
