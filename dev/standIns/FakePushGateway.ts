import type { PushGateway, PushMessage } from '@/services/push';

/** Records registrations and messages, and replays the messages on request. */
export class FakePushGateway implements PushGateway {
  readonly registeredMemberIds: string[] = [];
  readonly messages: PushMessage[] = [];
  private readonly listeners = new Set<(message: PushMessage) => void>();

  /** The messages of `source` are recorded and passed on. */
  constructor(source?: PushGateway) {
    source?.receive((message) => this.deliver(message));
  }

  register(memberId: string) {
    this.registeredMemberIds.push(memberId);
    return Promise.resolve();
  }

  receive(listener: (message: PushMessage) => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  deliver(message: PushMessage) {
    this.messages.push(message);
    this.notifyListeners(message);
  }

  replay() {
    this.messages.forEach((message) => this.notifyListeners(message));
  }

  private notifyListeners(message: PushMessage) {
    this.listeners.forEach((listener) => listener(message));
  }
}
