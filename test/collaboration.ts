import type { MemoryServer } from '@/dev/memoryServer';
import { createCollaborationState } from '@/dev/memoryServer/collaboration';
import { addBatch, addLocation } from '@/dev/memoryServer/crop';
import type { ReviewItemDetail, ReviewListDetail } from '@/services/api';

/** Adds the open list "Spring count", with two batches in Tunnel 4. */
export function seedReviewList(server: MemoryServer): ReviewListDetail {
  const reviewListId = crypto.randomUUID();
  const { id: locationId, name: locationName } = addLocation(server);
  const items = [addBatch(server, { locationId }), addBatch(server, { locationId })].map(
    ({ id, code, quantity }): ReviewItemDetail => ({
      ...{ reviewListId, locationId, locationName, quantity },
      batchId: id,
      batchCode: code,
      productName: 'Lavender 2 L',
      iconName: 'lavender',
      status: 'open',
      version: 0,
    }),
  );
  const list: ReviewListDetail = {
    id: reviewListId,
    name: 'Spring count',
    status: 'open',
    items,
    itemCount: items.length,
    doneCount: 0,
    skippedCount: 0,
    createdBy: server.profile.member.id,
    createdAt: '2027-02-01T07:00:00Z',
  };
  server.getState(createCollaborationState).reviewLists.push(list);
  return list;
}
