import type { RealtimeSocket, SocketListener } from '@/services/realtime/socket';

/** A socket that a test drives. */
export class FakeSocket implements RealtimeSocket {
  readonly rooms = new Set<string>();
  private readonly listeners = new Map<string, Set<SocketListener>>();

  on(event: string, listener: SocketListener) {
    this.listeners.set(event, (this.listeners.get(event) ?? new Set<SocketListener>()).add(listener));
  }

  off(event: string, listener: SocketListener) {
    this.listeners.get(event)?.delete(listener);
  }

  emit(event: string, room: string, acknowledge?: (isAllowed: boolean) => void) {
    if (event === 'room:join') this.rooms.add(room);
    else this.rooms.delete(room);
    acknowledge?.(true);
  }

  connect() {
    this.deliver('connect');
  }

  close() {
    this.rooms.clear();
    this.deliver('disconnect');
  }

  /** Delivers an event as if the server had sent it. */
  deliver(event: string, payload?: unknown) {
    this.listeners.get(event)?.forEach((listener) => listener(payload));
  }
}
