import { randomUUID } from 'expo-crypto';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess, useAction, useMemberServices, useRoom, useSocketEvent } from '@/components/common';
import { api, useGetReviewListQuery, type ReviewItem, type ReviewItemDetail } from '@/services/api';
import { useAppDispatch, usePendingEntries } from '@/store';
import { joinParts } from '@/utils/text';

import { applyPendingMarks, type ItemStatus } from './items';
import { reviewMarkKind, storeItemChange } from './queries';

/** Returns a list with this phone's unsent marks laid over it, and keeps it current through the socket or by polling. */
export function useReviewList(reviewListId: string) {
  const dispatch = useAppDispatch();
  const polling = useRoom(`reviewlist:${reviewListId}`, async () => {
    // A request that is under way began before the join, and would stand in for the new one.
    await dispatch(api.util.getRunningQueryThunk('getReviewList', { reviewListId }));
    await dispatch(api.endpoints.getReviewList.initiate({ reviewListId }, { subscribe: false, forceRefetch: true }));
  });
  const query = useGetReviewListQuery({ reviewListId }, polling);
  useSocketEvent<ReviewItem>('reviewlist:item', (item) => {
    storeItemChange(dispatch, item);
    // The colleague may have corrected the count as well.
    if (item.status === 'done') dispatch(api.util.invalidateTags(['Batches']));
  });

  const list = query.currentData;
  const pendingMarks = usePendingEntries(reviewMarkKind);
  const items = useMemo(() => (list ? applyPendingMarks(list, pendingMarks) : []), [list, pendingMarks]);
  return { query, list, items };
}

/** Returns the function that queues a mark. */
export function useMarkItem() {
  const { t } = useTranslation();
  const { outbox } = useMemberServices();
  return useAction(async ({ reviewListId, batchId, batchCode, productName }: ReviewItemDetail, status: ItemStatus) => {
    const clientId = randomUUID();
    const title = t(`reviewLists.marked.${status}`);
    await outbox.enqueue(reviewMarkKind, {
      clientId,
      payload: { reviewListId, clientId, batchId, status, at: new Date().toISOString() },
      summary: { title, detail: joinParts(productName, batchCode) },
    });
    showSuccess(title, batchCode);
  }).run;
}
