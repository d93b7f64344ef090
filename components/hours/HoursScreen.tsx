import hourglass from '@iconify-icons/fluent-emoji-flat/hourglass-done';
import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArtDisc,
  Card,
  List,
  Screen,
  SectionHeader,
  Text,
  useColleagues,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { api, createPagedQuery, useListLeaveBalancesQuery, type Timesheet } from '@/services/api';
import { usePermission, useProfile } from '@/store';

import { IssueTags, StatusTag } from './TimesheetTags';
import { useWeekFormat } from './useWeekFormat';
import { WeekFigures } from './WeekFigures';

const WEEKS_PER_PAGE = 13;
const timesheetPages = createPagedQuery(api.endpoints.listTimesheets, ['Timesheets']);

function ToilCard({ memberId }: { memberId: string }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const balance = useListLeaveBalancesQuery({ memberId }).currentData?.find(({ leaveType }) => leaveType.isToil);
  if (!balance) return null;
  return (
    <Card className="flex-row items-center gap-3.5">
      <ArtDisc picture={hourglass} size={60} />
      <View className="flex-1">
        <Text variant="detail">{t('hours.toil')}</Text>
        <Text variant="display" color={balance.minutes < 0 ? 'danger' : 'ink'}>
          {formatDuration(balance.minutes)}
        </Text>
        <Text variant="caption">{t('hours.toilHint')}</Text>
      </View>
    </Card>
  );
}

function WeekCard({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const { formatWeekName, formatWeekDates } = useWeekFormat();
  const { memberId, weekStart, status } = sheet;
  return (
    <Card className="gap-2.5" onPress={() => navigation.navigate('TimesheetDetail', { memberId, weekStart })}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <View>
          <Text variant="heading">{formatWeekName(weekStart)}</Text>
          <Text variant="detail">{formatWeekDates(weekStart)}</Text>
        </View>
        <StatusTag status={status} />
      </View>
      <WeekFigures sheet={sheet} />
      {sheet.bankedMin > 0 && (
        <Text variant="captionStrong" color="success">
          {t('hours.bankedNote', { duration: formatDuration(sheet.bankedMin) })}
        </Text>
      )}
      {status === 'rejected' && (
        <Text variant="detail" color="danger" numberOfLines={2}>
          {sheet.reason}
        </Text>
      )}
      {status !== 'approved' && <IssueTags sheet={sheet} />}
    </Card>
  );
}

/** Without `memberId` it shows the signed-in member's weeks. */
export function HoursScreen({ route }: RouteProps<{ memberId?: string }>) {
  const { t } = useTranslation();
  const { getName } = useColleagues();
  const ownId = useProfile().member.id;
  const hasLeave = usePermission('leave.request');
  const memberId = route.params.memberId ?? ownId;
  const query = timesheetPages.usePages({ memberId, limit: WEEKS_PER_PAGE });
  return (
    <Screen title={memberId === ownId ? t('hours.title') : getName(memberId)} isScrollable={false}>
      <List
        query={query}
        items={query.currentData}
        getKey={(sheet) => sheet.weekStart}
        renderItem={(sheet) => <WeekCard sheet={sheet} />}
        empty={{ picture: stopwatch, title: t('hours.empty') }}
        header={
          query.currentData && (
            <>
              {hasLeave && <ToilCard memberId={memberId} />}
              <SectionHeader title={t('hours.weeks')} />
            </>
          )
        }
      />
    </Screen>
  );
}
