import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showSuccess } from '@/components/common';
import { useGetClockStateQuery } from '@/services/api';
import { usePendingEntries, useProfile } from '@/store';

import { clockEventKind } from './clockEventKind';
import { parseSiteCode } from './codes';
import type { OpenShift } from './MissedFinishSheet';
import { appendQueuedEvents, needsFinishQuestion, type ClockKind } from './shifts';
import { useEnqueueClockEvent } from './useEnqueueClockEvent';
import { useSites } from './useSites';

/** The member's own clock: the stored events with the queued ones, and the action that clocks in or out. */
export function useClock() {
  const { t } = useTranslation();
  const { timeZone } = useProfile().organization;
  const { getSiteName } = useSites();
  const enqueueEvent = useEnqueueClockEvent();
  const query = useGetClockStateQuery();
  const payloads = usePendingEntries(clockEventKind).map((entry) => entry.payload);
  const [questionedShift, setQuestionedShift] = useState<OpenShift>();
  const events = appendQueuedEvents(query.currentData?.events ?? [], payloads);
  const latestEvent = events.at(-1);
  const nextKind: ClockKind = latestEvent?.kind === 'in' ? 'out' : 'in';

  /** Resolves to false when it has set `questionedShift` instead of recording an event. */
  async function toggleClock(code?: string): Promise<boolean> {
    const now = new Date();
    if (latestEvent?.kind === 'in' && needsFinishQuestion(latestEvent.at, now.getTime(), timeZone)) {
      setQuestionedShift({ startAt: latestEvent.at, code });
      return false;
    }
    await enqueueEvent({ kind: nextKind, at: now.toISOString(), code });
    showSuccess(t(`clock.state.${nextKind}`), getSiteName(parseSiteCode(code ?? '')?.id));
    return true;
  }

  return {
    query,
    events,
    nextKind,
    isPending: payloads.some(({ memberId }) => !memberId),
    toggleClock,
    questionedShift,
    closeQuestion: () => setQuestionedShift(undefined),
  };
}
