import type { ReceivedUpdate } from '@/services/api';

import { ProblemError, type MemoryServer } from './MemoryServer';

export const createUpdatesState = () => ({ updates: [] as ReceivedUpdate[] });

export function addUpdatesRoutes(server: MemoryServer): void {
  const { updates } = server.getState(createUpdatesState);

  function findUpdate(updateId: string): ReceivedUpdate {
    const update = updates.find(({ id }) => id === updateId);
    if (!update) throw new ProblemError(404, 'common.not_found');
    return update;
  }

  function storeResponse(updateId: string, response: Partial<ReceivedUpdate>): ReceivedUpdate {
    const update = Object.assign(findUpdate(updateId), response);
    update.readAt ??= new Date().toISOString();
    update.isOpen = update.requiresAck && !update.ackAt;
    return update;
  }

  server.handle('listReceivedUpdates', () => ({ items: updates }));
  server.handle('countOpenUpdates', () => ({ count: updates.filter(({ isOpen }) => isOpen).length }));
  server.handle('getReceivedUpdate', ({ updateId }) => findUpdate(updateId));
  server.handle('markUpdateRead', ({ updateId }) => storeResponse(updateId, {}));
  server.handle('acknowledgeUpdate', ({ updateId }) => storeResponse(updateId, { ackAt: new Date().toISOString() }));
  server.handle('replyToUpdate', ({ updateId, updateReplyInput: { reply } }) =>
    storeResponse(updateId, { reply, repliedAt: new Date().toISOString() }),
  );
}
