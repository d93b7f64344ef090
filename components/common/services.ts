import { createContext, use, useEffect, useEffectEvent } from 'react';

import type { Language } from '@/i18n';
import type { Adapters } from '@/services/device/adapters';
import type { Outbox } from '@/services/outbox';
import type { RealtimeSocket } from '@/services/realtime/socket';
import { useAppSelector } from '@/store';

import type { Feature } from './feature';

export interface Services {
  adapters: Adapters;
  apiUrl: string;
  token?: string;
  features: Feature[];
  /** Starts a session that has yet to select an organization. */
  signIn: (token: string) => Promise<void>;
  /** Switches to a token that names a member. Rejects when the profile cannot be fetched. */
  enterOrganization: (token: string) => Promise<void>;
  /** Redeems an invitation code with an account's token, and enters that organization. */
  acceptInvitation: (accountToken: string, code: string) => Promise<void>;
  /** Changes the language before sign-in. It becomes the setting of the member who signs in next. */
  chooseLanguage: (language: Language) => Promise<void>;
  signOut: () => Promise<void>;
}

export interface MemberServices {
  outbox: Outbox;
  socket: RealtimeSocket;
  /** The member's directory for `adapters.files`. It is removed on sign-out. */
  cacheDirectory: string;
}

export const ServicesContext = createContext<Services | undefined>(undefined);
export const MemberServicesContext = createContext<MemberServices | undefined>(undefined);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices was called outside SessionProvider');
  return services;
}

export function useMemberServices(): MemberServices {
  const services = use(MemberServicesContext);
  if (!services) throw new Error('useMemberServices was called before an organization was selected');
  return services;
}

export function useSocketEvent<Payload>(event: string, listener: (payload: Payload) => unknown) {
  const { socket } = useMemberServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(() => {
    const handlePayload = (payload: unknown) => void handleEvent(payload as Payload);
    socket.on(event, handlePayload);
    return () => void socket.off(event, handlePayload);
  }, [socket, event]);
}

// Two mounted screens can share a room, which is left when the last of them unmounts.
const joinCountsBySocket = new WeakMap<RealtimeSocket, Map<string, number>>();

/**
 * Stays in a room while mounted. `onJoin` should refetch, because events before the join were missed.
 * Returns the query options that poll while the socket is down.
 */
export function useRoom(room: string | undefined, onJoin: () => unknown): { pollingInterval: number } {
  const { socket } = useMemberServices();
  const isConnected = useAppSelector((state) => state.session.isSocketConnected);
  const handleJoin = useEffectEvent(onJoin);
  useEffect(() => {
    if (!room || !isConnected) return;
    const joinCounts = joinCountsBySocket.get(socket) ?? new Map<string, number>();
    joinCountsBySocket.set(socket, joinCounts.set(room, (joinCounts.get(room) ?? 0) + 1));
    let isMounted = true;
    socket.emit('room:join', room, () => isMounted && handleJoin());
    return () => {
      isMounted = false;
      joinCounts.set(room, (joinCounts.get(room) ?? 1) - 1);
      if (joinCounts.get(room) === 0) socket.emit('room:leave', room);
    };
  }, [socket, room, isConnected]);
  // The interval starts when a response arrives, so 4 seconds keeps a change within the promised 5.
  return { pollingInterval: isConnected ? 0 : 4000 };
}
