import { useMemo } from 'react';

import { clockEventKind, useBoardRoom } from '@/components/clock';
import { useGetRosterQuery, type RosterMember } from '@/services/api';
import { usePendingEntries, useProfile } from '@/store';

export interface CrewMember extends RosterMember {
  /** The latest event waits in the outbox. */
  isPending?: boolean;
}

/** Returns the supervisor's members, with the clock events queued on this phone laid over their states. */
export function useRoster() {
  const ownId = useProfile().member.id;
  const query = useGetRosterQuery(undefined, useBoardRoom());
  const entries = usePendingEntries(clockEventKind);
  const roster = query.currentData;
  const members = useMemo(() => {
    const latestPayloads = new Map(entries.map(({ payload }) => [payload.memberId ?? ownId, payload]));
    return (roster?.members ?? []).map((member): CrewMember => {
      const payload = latestPayloads.get(member.memberId);
      return payload ? { ...member, latestKind: payload.kind, latestAt: payload.at, isPending: true } : member;
    });
  }, [roster, entries, ownId]);
  return { query, members, crews: roster?.crews ?? [] };
}
