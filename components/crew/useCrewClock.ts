import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { needsFinishQuestion, useEnqueueClockEvent, type ClockKind, type OpenShift } from '@/components/clock';
import { showSuccess, useNow } from '@/components/common';
import { useIsOnline, useProfile } from '@/store';

import type { CrewMember } from './useRoster';

interface CrewClockOptions {
  members: CrewMember[];
  /** The members were picked by scanning their badges. */
  isScanned: boolean;
  /** Called when every member has been clocked or skipped. */
  onDone: () => void;
}

/** Clocks several members. Each shift that may lack its "out" is asked about afterwards, one at a time. */
export function useCrewClock({ members, isScanned, onDone }: CrewClockOptions) {
  const { t } = useTranslation();
  const { timeZone } = useProfile().organization;
  const enqueueEvent = useEnqueueClockEvent();
  const now = useNow();
  const isOnline = useIsOnline();
  const [questionedShifts, setQuestionedShifts] = useState<OpenShift[]>([]);

  const isQuestionable = ({ latestKind, latestAt = '' }: CrewMember) =>
    latestKind === 'in' && needsFinishQuestion(latestAt, now, timeZone);
  // Offline, a member may have clocked on another phone since the roster was stored. Skipping them would lose the
  // time, whereas the server rejects or flags a redundant event.
  const isStateKnown = (member: CrewMember) => isOnline || member.isPending;
  const listAffected = (kind: ClockKind) =>
    members.filter(
      (member) => (member.latestKind ?? 'out') !== kind || !isStateKnown(member) || isQuestionable(member),
    );
  const describeScan = ({ memberId, badgeId }: CrewMember) => ({ memberId, badgeId: isScanned ? badgeId : undefined });

  function askAbout(shifts: OpenShift[]) {
    setQuestionedShifts(shifts);
    if (shifts.length === 0) onDone();
  }

  async function clockMembers(kind: ClockKind) {
    const at = new Date().toISOString();
    const clockedMembers = listAffected(kind).filter((member) => !isQuestionable(member));
    for (const member of clockedMembers) await enqueueEvent({ ...describeScan(member), kind, at });
    if (clockedMembers.length > 0)
      showSuccess(t(`clock.state.${kind}`), t('crew.people', { count: clockedMembers.length }));
    askAbout(
      members.filter(isQuestionable).map((member) => ({ ...describeScan(member), startAt: member.latestAt ?? at })),
    );
  }

  return {
    countAffected: (kind: ClockKind) => listAffected(kind).length,
    clockMembers,
    questionedShift: questionedShifts[0],
    closeQuestion: () => askAbout(questionedShifts.slice(1)),
  };
}
