import type { ApiContext, ApiDispatch, Problem } from '@/services/api';
import type { Adapters } from '@/services/device/adapters';

/** What a screen hands to the outbox. */
export interface OutboxDraft<Payload = unknown> {
  clientId: string;
  payload: Payload;
  /** Shown in the outbox list, and still readable after the member has lost access to the records. */
  summary: { title: string; detail?: string };
  /** Keys such as "batch:<id>". Until this entry is sent, later entries that require one of them wait. */
  provides?: string[];
  requires?: string[];
}

export interface OutboxEntry<Payload = unknown> extends OutboxDraft<Payload> {
  formatVersion: 1;
  kind: string;
  sequence: number;
  accountId: string;
  memberId: string;
  createdAt: string;
  /** The server's rejection. An entry that has one is listed under "Couldn't send". */
  failure?: Problem;
  /** The server's answer to the latest attempt, when that attempt will be repeated. */
  retryProblem?: Problem;
}

export interface SendContext {
  dispatch: ApiDispatch;
  apiContext: ApiContext;
  adapters: Adapters;
}

/** Each lane sends in order with one request in flight, so that a slow photo never delays a clock event. */
export type OutboxLane = 'clock' | 'records' | 'photos';

/** How one kind of queued write is sent. `name` and the payload's shape are stored on phones. */
export interface OutboxKind<Payload = unknown, Result = unknown> {
  name: string;
  lane: OutboxLane;
  /** Rejects with an ApiError. */
  send(payload: Payload, context: SendContext): Promise<Result>;
  /** Returns the payload of a later entry of this kind, adjusted for the result of the one just sent. */
  rebase?(laterPayload: Payload, sentPayload: Payload, result: Result): Payload;
  /** Writes the result to the cache, in the same tick in which the entry stops being pending. */
  applyResult?(payload: Payload, result: Result, context: SendContext): void;
  /** Releases what the entry held on the phone, after it was sent or discarded. */
  cleanUp?(payload: Payload, context: SendContext): Promise<void>;
}
