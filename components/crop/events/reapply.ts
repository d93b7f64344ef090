import type { BatchChanges, BatchEventInput } from '@/services/api';

import { getQuantityAfter } from './pendingEvents';

export interface Reapplication {
  /** The event to send, based on the current batch. */
  input: BatchEventInput;
  quantityAfter: number;
  /** A colleague has counted since, so their figure already includes this edit. */
  isOlderThanCount: boolean;
  /** Why the event cannot be sent as it is. */
  obstacle?: 'notEnough' | 'alreadyThere';
}

/** Works out what a refused edit means for the batch as it is now. `receivedAtMs` is the phone's time of the response. */
export function planReapplication(
  input: BatchEventInput,
  { batch, events, serverTime }: BatchChanges,
  receivedAtMs: number,
): Reapplication {
  // `input.at` is on the phone's clock, and the events are on the server's.
  const skewMs = receivedAtMs - Date.parse(serverTime);
  const enteredAtMs = Date.parse(input.at ?? '') - skewMs;
  // A change from before the edit is already in what the member saw on the bench, though the phone had not heard of it.
  const laterEvents = events.filter(({ at }) => Date.parse(at) > enteredAtMs);
  const laterDelta = laterEvents.reduce((sum, { delta = 0 }) => sum + delta, 0);
  const qty = input.kind === 'adjust' ? Math.max(0, (input.qty ?? 0) + laterDelta) : input.qty;
  const quantityAfter = getQuantityAfter(batch.quantity, { kind: input.kind, qty });

  let obstacle: Reapplication['obstacle'];
  if (quantityAfter < 0) obstacle = 'notEnough';
  else if (!input.pottingOn && input.toLocationId === batch.locationId) obstacle = 'alreadyThere';
  return {
    input: { ...input, qty, baseUpdatedAt: batch.updatedAt },
    quantityAfter,
    isOlderThanCount: qty !== undefined && laterEvents.some(({ kind, isReversed }) => kind === 'adjust' && !isReversed),
    obstacle,
  };
}
