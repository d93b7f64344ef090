import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useRoom, useSocketEvent } from '@/components/common';
import { api, useGetThreadQuery, useMarkThreadReadMutation } from '@/services/api';
import { useAppDispatch } from '@/store';

import { messagePages, type ThreadContext } from './threads';

/** A thread has no room until someone starts it. */
const UNSTARTED_POLLING = { pollingInterval: 4000 };

/** Keeps a thread and its messages current, and marks what is on screen as read. */
export function useDiscussion({ contextType, contextId }: ThreadContext) {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const context = { contextType, contextId };
  const thread = api.endpoints.getThread.useQueryState(context).currentData;
  const refetch = () => dispatch(api.util.invalidateTags(['Threads', 'ThreadMessages']));
  const roomPolling = useRoom(thread?.externalId, refetch);
  const polling = thread?.externalId ? roomPolling : UNSTARTED_POLLING;
  useGetThreadQuery(context, polling);
  const messagesQuery = messagePages.usePages(context, polling);
  useSocketEvent<{ externalId: string }>(
    'thread:message',
    (event) => event.externalId === thread?.externalId && refetch(),
  );

  const [markRead] = useMarkThreadReadMutation();
  const sequence = messagesQuery.currentData?.[0]?.sequence;
  const unreadCount = thread?.unreadCount ?? 0;
  useEffect(() => {
    if (isFocused && unreadCount > 0 && sequence)
      void markRead({ contextType, contextId, threadReadInput: { sequence } });
  }, [isFocused, unreadCount, sequence, markRead, contextType, contextId]);

  return { thread, messagesQuery: { ...messagesQuery, refetch } };
}
