import { api, type ClockEvent, type ClockEventInput } from '@/services/api';
import type { OutboxKind } from '@/services/outbox';

export interface ClockPayload extends Omit<ClockEventInput, 'sentAt'> {
  /** Present when a supervisor clocks another member. */
  memberId?: string;
  badgeId?: string;
}

export const clockEventKind: OutboxKind<ClockPayload, ClockEvent> = {
  name: 'clockEvent',
  lane: 'clock',
  send({ memberId, badgeId, code, ...fields }, { dispatch }) {
    // The server measures the skew of this phone's clock from the time of each attempt.
    const timing = { ...fields, sentAt: new Date().toISOString() };
    const { recordClockEvent, recordCrewClockEvent } = api.endpoints;
    const options = { track: false };
    return memberId
      ? dispatch(
          recordCrewClockEvent.initiate({ memberId, crewClockEventInput: { ...timing, badgeId } }, options),
        ).unwrap()
      : dispatch(recordClockEvent.initiate({ clockEventInput: { ...timing, code } }, options)).unwrap();
  },
  applyResult(payload, event, { dispatch }) {
    dispatch(
      api.util.updateQueryData('getRoster', undefined, ({ members }) => {
        const member = members.find(({ memberId }) => memberId === event.memberId);
        if (member) Object.assign(member, { latestKind: event.kind, latestAt: event.at });
      }),
    );
    if (payload.memberId) return;
    dispatch(
      api.util.updateQueryData('getClockState', undefined, ({ events }) => {
        if (!events.some(({ id }) => id === event.id)) events.push(event);
      }),
    );
  },
};
