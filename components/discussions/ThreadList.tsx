import speechBubble from '@iconify-icons/fluent-emoji-flat/left-speech-bubble';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, CountBadge, List, Text, useFormat } from '@/components/common';
import type { ThreadPreview } from '@/services/api';
import { getFirstName, joinParts } from '@/utils/text';

import { SubjectDisc } from './SubjectDisc';
import { threadPages } from './threads';

function ThreadCard({ thread }: { thread: ThreadPreview }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { contextType, contextId, lastMemberName, lastText, unreadCount } = thread;
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => navigation.navigate('Discussion', { contextType, contextId })}
    >
      <SubjectDisc iconName={thread.iconName} />
      <View className="flex-1 gap-0.5">
        <Text variant="heading" numberOfLines={2}>
          {thread.title}
        </Text>
        <Text variant="detail" color={unreadCount > 0 ? 'ink' : 'muted'} numberOfLines={2}>
          {lastMemberName
            ? `${getFirstName(lastMemberName)}: ${lastText ?? t('media.photo')}`
            : t('discussions.noMessages')}
        </Text>
        <Text variant="caption">{joinParts(thread.code, formatDateTime(thread.lastActivityAt))}</Text>
      </View>
      <CountBadge count={unreadCount} />
    </Card>
  );
}

/** The threads in which the member takes part, for the Inbox. */
export function ThreadList() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = threadPages.usePages({});
  return (
    <List
      query={query}
      items={query.currentData}
      getKey={(thread) => thread.id}
      renderItem={(thread) => <ThreadCard thread={thread} />}
      empty={{
        picture: speechBubble,
        title: t('discussions.noThreads'),
        message: t('discussions.noThreadsHint'),
        action: { label: t('discussions.findBatch'), onPress: () => navigation.navigate('Home', { screen: 'Crop' }) },
      }}
    />
  );
}
