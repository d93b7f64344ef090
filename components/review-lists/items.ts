import type { ReviewItem, ReviewItemDetail, ReviewListDetail } from '@/services/api';
import type { OutboxEntry } from '@/services/outbox';

export type ItemStatus = ReviewItem['status'];

export interface ReviewMark {
  reviewListId: string;
  clientId: string;
  batchId: string;
  status: ItemStatus;
  at: string;
}

/** An item as this phone knows it. A pending one shows a mark that the server does not have yet. */
export type ShownItem = ReviewItemDetail & { isPending?: boolean };

export function applyPendingMarks(list: ReviewListDetail, entries: OutboxEntry<ReviewMark>[]): ShownItem[] {
  const latestEntries = new Map(
    entries.filter(({ payload }) => payload.reviewListId === list.id).map((entry) => [entry.payload.batchId, entry]),
  );
  return list.items.map((item) => {
    const entry = latestEntries.get(item.batchId);
    if (!entry) return item;
    return { ...item, status: entry.payload.status, at: entry.payload.at, memberId: entry.memberId, isPending: true };
  });
}

/** Keeps the cached marks that are newer than a response, which an event can overtake on its way. */
export function mergeLists(cached: ReviewListDetail, received: ReviewListDetail): ReviewListDetail {
  const cachedItems = new Map(cached.items.map((item) => [item.batchId, item]));
  const items = received.items.map((item) => {
    const { status, memberId, at, version } = cachedItems.get(item.batchId) ?? item;
    return version > item.version ? { ...item, status, memberId, at, version } : item;
  });
  return { ...received, items };
}

export function countProgress(items: readonly Pick<ReviewItem, 'status'>[]) {
  const countStatus = (status: ItemStatus) => items.filter((item) => item.status === status).length;
  return { itemCount: items.length, doneCount: countStatus('done'), skippedCount: countStatus('skipped') };
}
