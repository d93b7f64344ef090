import { api, createPagedQuery, type ApiDispatch, type ReviewItem } from '@/services/api';
import type { OutboxKind } from '@/services/outbox';

import { mergeLists, type ReviewMark } from './items';

export const reviewListPages = createPagedQuery(api.endpoints.listReviewLists, ['ReviewLists', 'ReviewProgress']);

api.enhanceEndpoints({ endpoints: { getReviewList: { merge: mergeLists } } });

export function storeItemChange(dispatch: ApiDispatch, item: ReviewItem) {
  dispatch(
    api.util.updateQueryData('getReviewList', { reviewListId: item.reviewListId }, (list) => {
      const stored = list.items.find(({ batchId }) => batchId === item.batchId);
      if (stored && stored.version < item.version) Object.assign(stored, item);
    }),
  );
}

export const reviewMarkKind: OutboxKind<ReviewMark, ReviewItem> = {
  name: 'reviewMark',
  lane: 'records',
  send: ({ reviewListId, ...mark }, { dispatch }) =>
    dispatch(
      api.endpoints.markReviewItem.initiate(
        { reviewListId, reviewMarkInput: { ...mark, sentAt: new Date().toISOString() } },
        { track: false },
      ),
    ).unwrap(),
  applyResult: (_mark, item, { dispatch }) => storeItemChange(dispatch, item),
};
