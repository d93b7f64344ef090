import { api, type Acknowledgement, type AcknowledgementInput, type BriefingInput } from '@/services/api';
import type { OutboxKind, SendContext } from '@/services/outbox';

type Queued<Input> = Omit<Input, 'at' | 'deviceNow'> & { at: string };

/** Returns the outbox keys that acknowledgements provide, and that an activity of these members must require. */
export function listAcknowledgementKeys(itemIds: readonly string[], memberIds: readonly string[]): string[] {
  return itemIds.flatMap((itemId) => memberIds.map((memberId) => `acknowledgement:${itemId}:${memberId}`));
}

function addDeviceTime<Payload>(payload: Payload) {
  return { ...payload, deviceNow: new Date().toISOString() };
}

/** Keeps the items acknowledged between the end of the outbox entry and the next fetch. */
function cacheAcknowledgements(_payload: unknown, acknowledgements: Acknowledgement[], { dispatch }: SendContext) {
  dispatch(
    api.util.updateQueryData('listAcknowledgements', undefined, (cached) => {
      cached.push(...acknowledgements.filter(({ memberId, enteredBy }) => memberId === enteredBy));
    }),
  );
  dispatch(
    api.util.updateQueryData('listCrewAcknowledgements', undefined, (cached) => {
      cached.push(
        ...acknowledgements.map(({ itemId, version, memberId }) => ({ itemId, version, memberIds: [memberId] })),
      );
    }),
  );
}

export const acknowledgementKind: OutboxKind<Queued<AcknowledgementInput>, Acknowledgement[]> = {
  name: 'acknowledgement',
  lane: 'records',
  send: async (payload, { dispatch }) => [
    await dispatch(
      api.endpoints.acknowledgeItem.initiate({ acknowledgementInput: addDeviceTime(payload) }, { track: false }),
    ).unwrap(),
  ],
  applyResult: cacheAcknowledgements,
};

export const briefingKind: OutboxKind<Queued<BriefingInput>, Acknowledgement[]> = {
  name: 'briefing',
  lane: 'records',
  send: (payload, { dispatch }) =>
    dispatch(
      api.endpoints.recordBriefing.initiate({ briefingInput: addDeviceTime(payload) }, { track: false }),
    ).unwrap(),
  applyResult: cacheAcknowledgements,
};
