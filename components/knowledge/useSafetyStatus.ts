import { useMemo } from 'react';

import { useListAcknowledgementsQuery, useListCrewAcknowledgementsQuery, type KnowledgeItem } from '@/services/api';
import { usePendingEntries, usePermission, useProfile } from '@/store';

import { acknowledgementKind, briefingKind } from './outboxKinds';
import { useKnowledgeItems, useSyncedQueryOptions } from './useKnowledgeItems';

export interface OwnAcknowledgement {
  itemId: string;
  version: number;
  at: string;
  /** The supervisor's name, when this was a briefing. */
  briefedBy?: string;
  isPending: boolean;
}

function useOwnAcknowledgements(): OwnAcknowledgement[] {
  const { currentData } = useListAcknowledgementsQuery(undefined, useSyncedQueryOptions());
  const pendingAcknowledgements = usePendingEntries(acknowledgementKind);
  const pendingBriefings = usePendingEntries(briefingKind);
  const ownId = useProfile().member.id;
  return useMemo(() => {
    const stored = (currentData ?? []).map((acknowledgement) => ({
      ...acknowledgement,
      briefedBy: acknowledgement.enteredBy === ownId ? undefined : acknowledgement.enteredByName,
      isPending: false,
    }));
    const pending = [
      ...pendingAcknowledgements,
      ...pendingBriefings.filter(({ payload }) => payload.memberIds.includes(ownId)),
    ].map(({ payload }) => ({ ...payload, isPending: true }));
    return [...stored, ...pending].sort((left, right) => right.version - left.version);
  }, [currentData, pendingAcknowledgements, pendingBriefings, ownId]);
}

/** Returns who has acknowledged what, offline too, with the entries that wait in the outbox counted as done. */
export function useSafetyStatus() {
  const { safetyItems } = useKnowledgeItems();
  const ownId = useProfile().member.id;
  const ownAcknowledgements = useOwnAcknowledgements();
  const options = useSyncedQueryOptions();
  const isSupervisor = usePermission('staff.manage');
  const { currentData: crewGroups } = useListCrewAcknowledgementsQuery(undefined, {
    ...options,
    skip: options.skip || !isSupervisor,
  });
  const pendingBriefings = usePendingEntries(briefingKind);

  return useMemo(() => {
    const groups = [...(crewGroups ?? []), ...pendingBriefings.map(({ payload }) => payload)];
    /** Returns the signed-in member's acknowledgement of the highest version. */
    const getOwnAcknowledgement = (itemId: string) => ownAcknowledgements.find((own) => own.itemId === itemId);

    function isAcknowledged({ id, version }: KnowledgeItem, memberId = ownId): boolean {
      if (memberId === ownId) return (getOwnAcknowledgement(id)?.version ?? 0) >= version;
      return groups.some(
        (group) => group.itemId === id && group.version >= version && group.memberIds.includes(memberId),
      );
    }

    return {
      getOwnAcknowledgement,
      isAcknowledged,
      /** `memberId` defaults to the signed-in member; a supervisor may name any of their members. */
      listUnacknowledged: (itemIds: readonly string[], memberId?: string) =>
        safetyItems.filter((item) => itemIds.includes(item.id) && !isAcknowledged(item, memberId)),
      /** The items that the signed-in member acknowledged only under a version since replaced. */
      outdatedItems: safetyItems.filter((item) => getOwnAcknowledgement(item.id) && !isAcknowledged(item)),
    };
  }, [safetyItems, ownId, ownAcknowledgements, crewGroups, pendingBriefings]);
}
