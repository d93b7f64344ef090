import type { Notification, ReviewListDetail, ThreadMessage } from '@/services/api';

import { ProblemError, type MemoryServer } from './MemoryServer';

export function createCollaborationState() {
  return {
    notifications: [] as Notification[],
    reviewLists: [] as ReviewListDetail[],
    markClientIds: new Set<string>(),
    messages: [] as (ThreadMessage & { contextId: string })[],
    photoKeys: new Set<string>(),
  };
}

type State = ReturnType<typeof createCollaborationState>;

function addInboxRoutes(server: MemoryServer, { notifications }: State) {
  server.handle('listNotifications', () => ({ items: [...notifications].reverse() }));
  server.handle('countUnreadNotifications', () => ({ count: notifications.filter(({ readAt }) => !readAt).length }));
  server.handle('markNotificationsRead', ({ readNotificationsInput: { id, includesEarlier } }) => {
    for (const notification of notifications)
      if (notification.id === id || (includesEarlier && notification.id < id))
        notification.readAt ??= new Date().toISOString();
    return {};
  });
}

function addReviewListRoutes(server: MemoryServer, { reviewLists, markClientIds }: State) {
  function findList(reviewListId: string) {
    const list = reviewLists.find(({ id }) => id === reviewListId);
    if (!list) throw new ProblemError(404, 'common.not_found');
    return list;
  }
  server.handle('listReviewLists', ({ isClosed = false }) => ({
    items: reviewLists.filter(({ status }) => (status !== 'open') === isClosed),
  }));
  server.handle('getReviewList', ({ reviewListId }) => findList(reviewListId));
  server.handle('markReviewItem', ({ reviewListId, reviewMarkInput: { clientId, batchId, status, at } }) => {
    const list = findList(reviewListId);
    const item = list.items.find((candidate) => candidate.batchId === batchId);
    if (!item) throw new ProblemError(404, 'common.not_found');
    if (markClientIds.has(clientId)) return item;
    if (list.status === 'cancelled') throw new ProblemError(409, 'reviewLists.cancelled');
    markClientIds.add(clientId);
    return Object.assign(item, { status, at, memberId: server.profile.member.id, version: item.version + 1 });
  });
}

function addDiscussionRoutes(server: MemoryServer, { messages }: State) {
  const listMessages = (contextId: string) => messages.filter((message) => message.contextId === contextId);
  server.handle('listThreads', () => ({ items: [] }));
  server.handle('countUnreadThreads', () => ({ count: 0 }));
  server.handle('getThread', ({ contextId }) => ({
    title: 'Lavender 2 L',
    code: 'B-1001',
    externalId: `thread:${contextId}`,
    messageCount: listMessages(contextId).length,
    unreadCount: 0,
    participantIds: [],
  }));
  server.handle('listThreadMessages', ({ contextId }) => ({ items: listMessages(contextId).reverse() }));
  server.handle('postThreadMessage', ({ contextId, threadMessageInput: { clientId, text, photoKeys = [] } }) => {
    const stored = messages.find(({ id }) => id === clientId);
    if (stored) return stored;
    const { id: memberId, displayName: memberName } = server.profile.member;
    const sequence = listMessages(contextId).length + 1;
    const message = {
      id: clientId,
      contextId,
      sequence,
      memberId,
      memberName,
      text,
      photoKeys,
      createdAt: new Date().toISOString(),
    };
    messages.push(message);
    return message;
  });
}

export function addCollaborationRoutes(server: MemoryServer): void {
  const state = server.getState(createCollaborationState);
  addInboxRoutes(server, state);
  addReviewListRoutes(server, state);
  addDiscussionRoutes(server, state);
  server.handle('uploadPhoto', ({ body }) => {
    const key = (body as unknown as FormData).get('clientId') as string;
    state.photoKeys.add(key);
    return { key, contentType: 'image/jpeg', byteCount: 1 };
  });
}
