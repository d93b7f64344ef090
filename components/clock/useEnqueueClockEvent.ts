import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useColleagues, useFormat, useMemberServices } from '@/components/common';
import { useProfile } from '@/store';
import { getDateInZone } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { clockEventKind, type ClockPayload } from './clockEventKind';

export type ClockDraft = Pick<ClockPayload, 'kind'> & Partial<ClockPayload>;

/** Returns a function that stores an event on the phone. The time defaults to now, and the member to the signed-in one. */
export function useEnqueueClockEvent() {
  const { t } = useTranslation();
  const { formatDate, formatTime, timeZone } = useFormat();
  const { outbox } = useMemberServices();
  const { getName } = useColleagues();
  const ownId = useProfile().member.id;

  return ({ clientId = randomUUID(), at = new Date().toISOString(), ...draft }: ClockDraft) => {
    const memberId = draft.memberId === ownId ? undefined : draft.memberId;
    const summary = {
      title: joinParts(t(`clock.action.${draft.kind}`), getName(memberId)),
      // The outbox list shows when an entry was made, which is not the time of a typed one.
      detail: draft.isTyped ? `${formatDate(getDateInZone(at, timeZone))} ${formatTime(at)}` : undefined,
    };
    return outbox.enqueue(clockEventKind, { clientId, summary, payload: { ...draft, clientId, at, memberId } });
  };
}
