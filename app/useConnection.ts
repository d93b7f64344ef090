import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { useEffect, useEffectEvent, useRef } from 'react';
import { AppState } from 'react-native';

import { useMemberServices, useServices, useSocketEvent } from '@/components/common';
import { addTagTypes, api, useGetProfileQuery } from '@/services/api';
import { useAppDispatch, useIsOnline } from '@/store';
import { sessionSlice } from '@/store/slices';

const OFFLINE_PROBE_INTERVAL_MS = 5000;
const { setOnline, setSocketConnected } = sessionSlice.actions;

type Tag = (typeof addTagTypes)[number];

/** Tracks the connection, and catches up whenever the phone may have missed something. */
export function useConnection() {
  const dispatch = useAppDispatch();
  const { apiUrl } = useServices();
  const { outbox, socket } = useMemberServices();
  const isOnline = useIsOnline();
  const wasOffline = useRef(false);
  const hasSocketDropped = useRef(false);
  // Any answer from the server sets isOnline, so polling the profile doubles as the probe.
  const { refetch: refetchProfile } = useGetProfileQuery(undefined, {
    pollingInterval: isOnline ? 0 : OFFLINE_PROBE_INTERVAL_MS,
  });

  function refetchAndFlush() {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    outbox.flush();
  }
  const handleResume = useEffectEvent(refetchAndFlush);
  const handleNetworkChange = useEffectEvent(({ isConnected, isInternetReachable }: NetInfoState) => {
    // NetInfo also reports "unreachable" before its first probe, so a request settles any disagreement.
    if (isConnected === false) dispatch(setOnline(false));
    else if (isInternetReachable === !isOnline) void refetchProfile();
  });

  useSocketEvent('connect', () => {
    dispatch(setSocketConnected(true));
    if (hasSocketDropped.current) refetchAndFlush();
  });
  const handleSocketDrop = () => {
    hasSocketDropped.current = true;
    dispatch(setSocketConnected(false));
  };
  useSocketEvent('disconnect', handleSocketDrop);
  useSocketEvent<Error>('connect_error', (error) => {
    handleSocketDrop();
    // A revoked session refuses the handshake; the request then gets the 401 that signs out.
    if (error.message === 'common.unauthenticated') void refetchProfile();
  });
  useSocketEvent<{ tags: Tag[] }>('data:changed', ({ tags }) => dispatch(api.util.invalidateTags(tags)));

  useEffect(() => {
    socket.connect();
    outbox.flush();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      socket.connect();
      handleResume();
    });
    return () => subscription.remove();
  }, [socket, outbox]);

  useEffect(() => {
    // By default NetInfo probes a third party's address.
    NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityMethod: 'GET', useNativeReachability: false });
    return NetInfo.addEventListener((state) => handleNetworkChange(state));
  }, [apiUrl]);

  useEffect(() => {
    if (isOnline && wasOffline.current) handleResume();
    wasOffline.current = !isOnline;
  }, [isOnline]);
}
