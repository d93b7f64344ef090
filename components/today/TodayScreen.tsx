import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SetupChecklist } from '@/components/admin';
import {
  Avatar,
  IconButton,
  Screen,
  SectionHeader,
  ShortcutTiles,
  Text,
  useFormat,
  useIsNarrow,
  useServices,
  useShortcuts,
  useToday,
} from '@/components/common';
import { addTagTypes, api } from '@/services/api';
import { useAppDispatch, useIsOnline, useProfile, type Permission } from '@/store';
import { getWeekOfDate } from '@/utils/dates';
import { getFirstName, joinParts } from '@/utils/text';

const TEAM_PERMISSIONS: Permission[] = [
  'staff.manage',
  'time.manage',
  'leave.manage',
  'planning.manage',
  'reports.read',
];

function Greeting() {
  const { t } = useTranslation();
  const { formatDate, formatWeek } = useFormat();
  const navigation = useNavigation();
  const { member, permissions } = useProfile();
  const today = useToday();
  const isOnline = useIsOnline();
  const isNarrow = useIsNarrow();
  return (
    <View className="flex-row items-center gap-3 px-5 py-3">
      <View>
        <Avatar name={member.displayName} size={48} />
        <View
          accessible
          role="img"
          aria-label={isOnline ? t('today.online') : t('outbox.offline')}
          className={`absolute -right-0.5 -top-0.5 h-4 w-4 rounded-full border-2 border-white ${isOnline ? 'bg-accent' : 'bg-muted'}`}
        />
      </View>
      <View className="flex-1">
        <Text role="heading" variant={isNarrow ? 'header' : 'title'} numberOfLines={2}>
          {t('today.greeting', { name: getFirstName(member.displayName) })}
        </Text>
        <Text variant="detail">
          {isNarrow
            ? formatDate(today, 'weekdayShort')
            : joinParts(formatDate(today, 'weekdayLong'), formatWeek(getWeekOfDate(today)))}
        </Text>
      </View>
      {permissions.includes('crop.read') && (
        <IconButton label={t('today.scan')} icon="qrcode-scan" onPress={() => navigation.navigate('CropScan')} />
      )}
    </View>
  );
}

export function TodayScreen() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { permissions } = useProfile();
  const sections = useServices().features.flatMap(({ todaySection }, key) =>
    todaySection && permissions.includes(todaySection.permission) ? [{ ...todaySection, key }] : [],
  );
  const tiles = useShortcuts('todayTiles');
  const teamTiles = tiles.filter((tile) => TEAM_PERMISSIONS.includes(tile.permission));
  const ownTiles = tiles.filter((tile) => !teamTiles.includes(tile));
  const [firstSection, ...otherSections] = sections.map(({ Component, key }) => <Component key={key} />);

  async function refetchAll() {
    dispatch(api.util.invalidateTags([...addTagTypes]));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
  }

  return (
    <Screen header={<Greeting />} onRefresh={refetchAll}>
      <SetupChecklist />
      {firstSection}
      {teamTiles.length > 0 && (
        <>
          <SectionHeader title={t('today.team')} />
          <ShortcutTiles shortcuts={teamTiles} />
        </>
      )}
      {otherSections}
      {teamTiles.length > 0 && ownTiles.length > 0 && <SectionHeader title={t('today.more')} />}
      <ShortcutTiles shortcuts={ownTiles} />
    </Screen>
  );
}
