import type { RealtimeSocket } from '@/services/realtime/socket';

import type { PushGateway, PushMessage } from './types';

/** Delivers messages over the session's socket, and therefore only while the app is open. */
export function createSocketPushGateway(socket: RealtimeSocket): PushGateway {
  return {
    // The handshake has already put the socket in the member's room.
    register: () => Promise.resolve(),
    receive(listener) {
      const handleMessage = (payload: unknown) => listener(payload as PushMessage);
      socket.on('notification', handleMessage);
      return () => void socket.off('notification', handleMessage);
    },
  };
}
