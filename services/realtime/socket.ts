import { io } from 'socket.io-client';

const REFUSED_RETRY_DELAY_MS = 5000;

export type SocketListener = (payload: unknown) => void;

/** The part of a Socket.IO client that the app uses. */
export interface RealtimeSocket {
  on(event: string, listener: SocketListener): unknown;
  off(event: string, listener: SocketListener): unknown;
  emit(event: string, room: string, acknowledge?: (isAllowed: boolean) => void): unknown;
  connect(): unknown;
  close(): unknown;
}

export function createSocket(apiUrl: string, token: string): RealtimeSocket {
  const socket = io(apiUrl, { transports: ['websocket'], auth: { token }, autoConnect: false, forceNew: true });
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  // Socket.IO reconnects with backoff, except after a refused handshake, which a database outage also causes.
  socket.on('connect_error', () => {
    if (!socket.active) retryTimeout = setTimeout(() => socket.connect(), REFUSED_RETRY_DELAY_MS);
  });
  return {
    on: (event, listener) => socket.on(event, listener),
    off: (event, listener) => socket.off(event, listener),
    emit: (event, room, acknowledge) =>
      acknowledge ? socket.emit(event, room, acknowledge) : socket.emit(event, room),
    connect: () => socket.connect(),
    close: () => {
      clearTimeout(retryTimeout);
      socket.close();
    },
  };
}
