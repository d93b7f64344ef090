import { useEffect, useEffectEvent } from 'react';

import { useMemberServices, useServices } from '@/components/common';
import { api } from '@/services/api';
import type { PushMessage } from '@/services/push';
import { useAppDispatch, useProfile } from '@/store';

import { useOpenRecord } from './useOpenRecord';

/** Registers the member for push messages, and refreshes the Inbox on each. */
export function PushBackground() {
  const dispatch = useAppDispatch();
  const { createPushGateway } = useServices().adapters;
  const { socket } = useMemberServices();
  const memberId = useProfile().member.id;
  const openRecord = useOpenRecord();
  const handleMessage = useEffectEvent(({ kind, openedParameters }: PushMessage) => {
    dispatch(api.util.invalidateTags(['Inbox']));
    if (openedParameters) openRecord(kind, openedParameters);
  });
  useEffect(() => {
    const gateway = createPushGateway(socket);
    // Without push, the Inbox still shows every notification.
    gateway.register(memberId).catch(() => undefined);
    return gateway.receive((message) => handleMessage(message));
  }, [createPushGateway, socket, memberId]);
  return null;
}
