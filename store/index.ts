import { useMemo } from 'react';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';

import type { Profile } from '@/services/api';
import type { OutboxEntry, OutboxKind } from '@/services/outbox';

import type { AppDispatch, AppState } from './store';

export type { AppState };
export type Permission = Profile['permissions'][number];

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<AppState>();

/** Returns the signed-in member's profile. Every screen behind the organization picker has one. */
export function useProfile(): Profile {
  const profile = useAppSelector((state) => state.session.profile);
  if (!profile) throw new Error('useProfile was called before an organization was selected');
  return profile;
}

export function usePermission(permission: Permission): boolean {
  return useAppSelector((state) => state.session.profile?.permissions.includes(permission) ?? false);
}

export function useIsOnline(): boolean {
  return useAppSelector((state) => state.session.isOnline);
}

export function selectEntriesOfKind<Payload>(
  entries: OutboxEntry[],
  kind: OutboxKind<Payload>,
): OutboxEntry<Payload>[] {
  return entries.filter((entry): entry is OutboxEntry<Payload> => entry.kind === kind.name);
}

/** Returns the entries of one kind that wait to be sent, in order, to lay over server data. */
export function usePendingEntries<Payload>(kind: OutboxKind<Payload>): OutboxEntry<Payload>[] {
  return useAppSelector((state) => selectEntriesOfKind(state.outbox.pendingEntries, kind), shallowEqual);
}

export function useFailedEntry<Payload>(
  kind: OutboxKind<Payload>,
  clientId?: string,
): OutboxEntry<Payload> | undefined {
  const failedEntries = useAppSelector((state) => state.outbox.failedEntries);
  return useMemo(
    () => selectEntriesOfKind(failedEntries, kind).find((entry) => entry.clientId === clientId),
    [failedEntries, kind, clientId],
  );
}
