import speechBubble from '@iconify-icons/fluent-emoji-flat/left-speech-bubble';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import type { FlatList } from 'react-native-gesture-handler';
import { GiftedChat } from 'react-native-gifted-chat';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  AvatarStack,
  EmptyState,
  IconButton,
  Screen,
  Text,
  useColleagues,
  useQueryFallback,
  type RouteProps,
} from '@/components/common';
import type { ThreadDetail } from '@/services/api';
import { useProfile } from '@/store';

import { Composer } from './Composer';
import { MessageRow, toChatMessage, type ChatMessage } from './MessageRow';
import { AddParticipantsSheet, ParticipantsSheet } from './ParticipantsSheet';
import { SubjectDisc } from './SubjectDisc';
import type { ThreadContext } from './threads';
import { useDiscussion } from './useDiscussion';

function SubjectBar({
  context,
  thread,
  onOpenParticipants,
}: {
  context: ThreadContext;
  thread: ThreadDetail;
  onOpenParticipants: () => void;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useColleagues();
  const openSubject = () =>
    context.contextType === 'batch'
      ? navigation.navigate('BatchDetail', { batchId: context.contextId }, { pop: true })
      : navigation.navigate('LocationDetail', { locationId: context.contextId }, { pop: true });
  return (
    <View className="flex-row items-center gap-2 border-b border-border px-5 pb-2.5">
      <Pressable
        role="button"
        className="min-h-12 flex-1 flex-row items-center gap-3 active:opacity-70"
        onPress={openSubject}
      >
        <SubjectDisc iconName={thread.iconName} size={44} />
        <View className="flex-1">
          <Text variant="heading" numberOfLines={2}>
            {thread.title}
          </Text>
          <Text variant="detail">{thread.code}</Text>
        </View>
      </Pressable>
      {thread.participantIds.length > 0 && (
        <Pressable
          role="button"
          aria-label={t('discussions.participants')}
          className="min-h-12 min-w-12 items-end justify-center active:opacity-70"
          onPress={onOpenParticipants}
        >
          <AvatarStack names={thread.participantIds.map(getName).sort()} maxCount={2} />
        </Pressable>
      )}
    </View>
  );
}

export function DiscussionScreen({ route }: RouteProps<ThreadContext>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { member } = useProfile();
  const context = route.params;
  const { thread, messagesQuery } = useDiscussion(context);
  const messages = useMemo(() => messagesQuery.currentData?.map(toChatMessage), [messagesQuery.currentData]);
  const fallback = useQueryFallback(messagesQuery, {});
  const [openSheet, setOpenSheet] = useState<'participants' | 'add'>();
  const listRef = useRef(null) as unknown as RefObject<FlatList<ChatMessage>>;
  const sheetProps = { context, participantIds: thread?.participantIds ?? [], onClose: () => setOpenSheet(undefined) };

  return (
    <Screen
      title={t('discussions.title')}
      isScrollable={false}
      actions={
        thread && (
          <IconButton
            label={t('discussions.bringIn')}
            icon="account-plus-outline"
            onPress={() => setOpenSheet('add')}
          />
        )
      }
    >
      {fallback ?? (
        <View className="-mx-5 flex-1" style={{ paddingBottom: insets.bottom }}>
          {thread && (
            <SubjectBar context={context} thread={thread} onOpenParticipants={() => setOpenSheet('participants')} />
          )}
          <GiftedChat<ChatMessage>
            disableKeyboardProvider
            keyboardAvoidingViewProps={{ behavior: 'padding', automaticOffset: true, keyboardVerticalOffset: 0 }}
            colorScheme="light"
            isDayAnimationEnabled={false}
            messagesContainerRef={listRef}
            messages={messages}
            user={{ _id: member.id }}
            listProps={{
              onEndReached: messagesQuery.loadMore,
              onEndReachedThreshold: 1,
              contentContainerStyle: { paddingVertical: 12 },
            }}
            renderDay={() => null}
            renderMessage={(props) => <MessageRow {...props} />}
            renderChatFooter={() =>
              messages?.length === 0 && (
                <View className="absolute inset-0 overflow-hidden">
                  <EmptyState
                    picture={speechBubble}
                    title={t('discussions.noMessages')}
                    message={t('discussions.noMessagesHint')}
                    action={{
                      label: t('discussions.bringIn'),
                      icon: 'account-plus-outline',
                      onPress: () => setOpenSheet('add'),
                    }}
                  />
                </View>
              )
            }
            renderInputToolbar={
              <Composer context={context} onSent={() => listRef.current?.scrollToOffset({ offset: 0 })} />
            }
          />
        </View>
      )}
      {openSheet === 'participants' && <ParticipantsSheet {...sheetProps} />}
      {openSheet === 'add' && <AddParticipantsSheet {...sheetProps} />}
    </Screen>
  );
}
