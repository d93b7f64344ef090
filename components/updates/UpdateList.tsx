import megaphone from '@iconify-icons/fluent-emoji-flat/megaphone';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Button, Card, List, Tag, Text, useFormat } from '@/components/common';
import { getPreviewText } from '@/components/knowledge';
import type { ReceivedUpdate } from '@/services/api';
import { usePermission } from '@/store';
import { joinParts } from '@/utils/text';

import { receivedUpdates } from './queries';

function StatusTags({ update }: { update: ReceivedUpdate }) {
  const { t } = useTranslation();
  const { readAt, requiresAck, ackAt, allowsReply, reply } = update;
  if (readAt && !requiresAck && !allowsReply) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {!readAt && <Tag label={t('updates.new')} tone="illustration" />}
      {requiresAck && !ackAt && <Tag label={t('updates.acknowledge')} tone="warning" icon="alert-circle-outline" />}
      {ackAt && <Tag label={t('updates.acknowledged')} tone="success" icon="check" />}
      {allowsReply && !reply && <Tag label={t('updates.reply')} tone="info" icon="reply" />}
      {reply && <Tag label={t('updates.replied')} tone="success" icon="reply" />}
    </View>
  );
}

function UpdateCard({ update }: { update: ReceivedUpdate }) {
  const navigation = useNavigation();
  const { pickText, formatDateTime } = useFormat();
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('ReceivedUpdate', { updateId: update.id })}>
      <View className="flex-row items-center gap-3">
        <Avatar name={update.senderName} />
        <View className="flex-1">
          <Text variant="heading">{pickText(update.title)}</Text>
          <Text variant="caption">{joinParts(update.senderName, formatDateTime(update.createdAt))}</Text>
        </View>
      </View>
      <Text variant="detail" color={update.isOpen ? 'ink' : 'muted'} numberOfLines={2}>
        {getPreviewText(pickText(update.body))}
      </Text>
      <StatusTags update={update} />
    </Card>
  );
}

function SenderActions() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label={t('updates.compose.title')}
        icon="plus"
        className="grow"
        onPress={() => navigation.navigate('ComposeUpdate')}
      />
      <Button
        label={t('updates.sent.button')}
        icon="send-outline"
        variant="outline"
        className="grow"
        onPress={() => navigation.navigate('SentUpdates')}
      />
    </View>
  );
}

/** The member's updates, open ones first. It goes in a `<Screen isScrollable={false}>`. */
export function UpdateList() {
  const { t } = useTranslation();
  const query = receivedUpdates.usePages({});
  return (
    <List
      query={query}
      items={query.currentData}
      getKey={(update) => update.id}
      renderItem={(update) => <UpdateCard update={update} />}
      header={usePermission('updates.send') && <SenderActions />}
      empty={{ picture: megaphone, title: t('updates.emptyTitle'), message: t('updates.emptyMessage') }}
    />
  );
}
