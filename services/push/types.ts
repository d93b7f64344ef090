/** Announces a notification. The Inbox holds the notification itself, so a lost message loses nothing. */
export interface PushMessage {
  kind: string;
  /** The notification's parameters, when the user opened the message outside the app. Its record is then shown. */
  openedParameters?: Record<string, unknown>;
}

/** The seam for a push vendor. */
export interface PushGateway {
  /** Directs the member's messages to this phone. */
  register(memberId: string): Promise<void>;
  /** Calls the listener for each message, until the returned function is called. */
  receive(listener: (message: PushMessage) => void): () => void;
}
