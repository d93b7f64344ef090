import { useNavigationState } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { cardShadow, CountBadge, Icon, Screen, Text, useIsNarrow, type IconName } from '@/components/common';
import { ThreadList } from '@/components/discussions';
import { UpdateList } from '@/components/updates';
import { usePermission } from '@/store';

import { NotificationList } from './NotificationList';
import { useUnreadCounts } from './queries';

type Segment = keyof ReturnType<typeof useUnreadCounts>;

const segmentIcons: Record<Segment, IconName> = {
  notifications: 'bell-outline',
  updates: 'bullhorn-outline',
  discussions: 'forum-outline',
};

interface SegmentTabProps {
  segment: Segment;
  unreadCount: number;
  isSelected: boolean;
  onPress: () => void;
}

function SegmentTab({ segment, unreadCount, isSelected, onPress }: SegmentTabProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  const label = t(`inbox.segments.${segment}`);
  return (
    <Pressable
      role="tab"
      aria-selected={isSelected}
      aria-label={unreadCount > 0 ? t('common.withUnread', { label, count: unreadCount }) : label}
      className={`min-h-14 flex-auto items-center justify-center gap-0.5 rounded-[20px] px-1 py-1.5 active:opacity-70 ${isSelected ? 'bg-white' : ''}`}
      style={isSelected && cardShadow}
      onPress={onPress}
    >
      <View>
        <Icon name={segmentIcons[segment]} size={22} color={isSelected ? 'success' : 'muted'} />
        <CountBadge count={unreadCount} className="absolute -top-0.5 left-6" />
      </View>
      <Text
        variant={isSelected ? 'captionStrong' : 'caption'}
        numberOfLines={1}
        allowFontScaling={!isNarrow}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function InboxScreen() {
  const { t } = useTranslation();
  const unreadCounts = useUnreadCounts();
  const hasDiscussions = usePermission('crop.read');
  const segments = (Object.keys(segmentIcons) as Segment[]).filter((name) => hasDiscussions || name !== 'discussions');
  const [chosenSegment, setChosenSegment] = useState<Segment>();
  const segment = segments.find((name) => name === chosenSegment) ?? 'notifications';

  // Selecting the tab leads to what its badge counts. Returning from a record does not select it again.
  const isTabSelected = useNavigationState(({ routes, index }) => routes[index]?.name === 'Inbox');
  const [wasTabSelected, setWasTabSelected] = useState(false);
  if (isTabSelected !== wasTabSelected) {
    setWasTabSelected(isTabSelected);
    if (isTabSelected) setChosenSegment([segment, ...segments].find((name) => unreadCounts[name] > 0) ?? segment);
  }

  return (
    <Screen title={t('inbox.title')} isScrollable={false}>
      <View role="tablist" className="flex-row rounded-3xl bg-field p-1">
        {segments.map((name) => (
          <SegmentTab
            key={name}
            segment={name}
            unreadCount={unreadCounts[name]}
            isSelected={name === segment}
            onPress={() => setChosenSegment(name)}
          />
        ))}
      </View>
      {segment === 'notifications' && <NotificationList unreadCount={unreadCounts.notifications} />}
      {segment === 'updates' && <UpdateList />}
      {segment === 'discussions' && <ThreadList />}
    </Screen>
  );
}
