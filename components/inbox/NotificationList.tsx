import bell from '@iconify-icons/fluent-emoji-flat/bell';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  IconDisc,
  List,
  Text,
  useAction,
  useFormat,
  type IconName,
  type Tone,
} from '@/components/common';
import { useMarkNotificationsReadMutation, type Notification } from '@/services/api';
import { joinParts } from '@/utils/text';

import { translateNotification } from './notificationText';
import { notificationPages, useInboxPolling } from './queries';
import { useOpenRecord } from './useOpenRecord';

const featureIcons: Record<string, { name: IconName; tone: Tone }> = {
  clock: { name: 'clock-outline', tone: 'info' },
  crop: { name: 'sprout-outline', tone: 'success' },
  discussions: { name: 'message-text-outline', tone: 'success' },
  hours: { name: 'clock-check-outline', tone: 'info' },
  knowledge: { name: 'book-open-variant-outline', tone: 'warning' },
  leave: { name: 'beach', tone: 'warning' },
  planner: { name: 'calendar-check-outline', tone: 'illustration' },
  reviewLists: { name: 'clipboard-check-outline', tone: 'success' },
  sales: { name: 'truck-outline', tone: 'info' },
  updates: { name: 'bullhorn-outline', tone: 'illustration' },
};

function NotificationCard({ notification, onPress }: { notification: Notification; onPress: () => void }) {
  const { t } = useTranslation();
  const format = useFormat();
  const isUnread = !notification.readAt;
  const icon = featureIcons[notification.kind.split('.')[0] ?? ''] ?? { name: 'bell-outline', tone: 'info' };
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      <IconDisc name={icon.name} tone={isUnread ? icon.tone : 'neutral'} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant={isUnread ? 'label' : 'detail'} color="ink" numberOfLines={5}>
          {translateNotification(notification, t, format)}
        </Text>
        <Text variant="caption">
          {joinParts(isUnread && t('inbox.unread'), format.formatDateTime(notification.createdAt))}
        </Text>
      </View>
      {isUnread && <View className="h-2.5 w-2.5 rounded-full bg-badge" />}
    </Card>
  );
}

export function NotificationList({ unreadCount }: { unreadCount: number }) {
  const { t } = useTranslation();
  const query = notificationPages.usePages({}, useInboxPolling());
  const openRecord = useOpenRecord();
  const [markRead] = useMarkNotificationsReadMutation();
  const markingAll = useAction((id: number) =>
    markRead({ readNotificationsInput: { id, includesEarlier: true } }).unwrap(),
  );
  const newestId = query.currentData?.[0]?.id;

  function openNotification({ id, kind, parameters, readAt }: Notification) {
    // Offline the record still opens, and the notification stays unread.
    if (!readAt) void markRead({ readNotificationsInput: { id } });
    openRecord(kind, parameters);
  }

  return (
    <List
      query={query}
      items={query.currentData}
      getKey={({ id }) => String(id)}
      header={
        unreadCount > 0 &&
        newestId !== undefined && (
          <Button
            label={t('inbox.markAllRead')}
            icon="check-all"
            variant="text"
            className="-my-2 self-end"
            isLoading={markingAll.isRunning}
            onPress={() => markingAll.run(newestId)}
          />
        )
      }
      renderItem={(notification) => (
        <NotificationCard notification={notification} onPress={() => openNotification(notification)} />
      )}
      empty={{ picture: bell, title: t('inbox.empty'), message: t('inbox.emptyHint') }}
    />
  );
}
