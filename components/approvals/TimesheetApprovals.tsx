import checkMark from '@iconify-icons/fluent-emoji-flat/check-mark-button';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  Chip,
  ChipRow,
  List,
  SectionHeader,
  Text,
  useColleagues,
  useFormat,
  type Action,
} from '@/components/common';
import { IssueTags, useWeekFormat } from '@/components/hours';
import type { PagedQuery, Timesheet } from '@/services/api';
import { joinParts } from '@/utils/text';

import { isClean } from './useTimesheetApprovals';

type Row = Timesheet | { title: string; count: number };

function TimesheetCard({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const { formatWeekName } = useWeekFormat();
  const { memberId, weekStart, manualCount, lateCount } = sheet;
  const { colleagues, getName } = useColleagues();
  const isDeactivated = colleagues.some(({ id, active }) => id === memberId && !active);
  return (
    <Card className="gap-2" onPress={() => navigation.navigate('TimesheetDetail', { memberId, weekStart })}>
      <View className="flex-row items-center gap-3">
        <Avatar name={getName(memberId)} />
        <View className="flex-1">
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="heading">{getName(memberId)}</Text>
            <Text variant="heading">{formatDuration(sheet.recordedMin)}</Text>
          </View>
          <Text variant="detail">
            {joinParts(
              formatWeekName(weekStart),
              manualCount > 0 && t('approvals.manual', { number: manualCount }),
              lateCount > 0 && t('approvals.late', { number: lateCount }),
              isDeactivated && t('hours.deactivated'),
            )}
          </Text>
        </View>
      </View>
      {sheet.status === 'rejected' && (
        <Text variant="detail" color="danger" numberOfLines={2}>
          {sheet.reason}
        </Text>
      )}
      <IssueTags sheet={sheet} />
    </Card>
  );
}

interface TimesheetApprovalsProps {
  query: PagedQuery<Timesheet>;
  isRejected: boolean;
  onFilter: (isRejected: boolean) => void;
  emptyAction: Action;
}

export function TimesheetApprovals({ query, isRejected, onFilter, emptyAction }: TimesheetApprovalsProps) {
  const { t } = useTranslation();
  const sheets = query.currentData ?? [];
  const buildSection = (title: string, members: Timesheet[]): Row[] =>
    members.length > 0 ? [{ title, count: members.length }, ...members] : [];
  const rows = isRejected
    ? sheets
    : [
        ...buildSection(
          t('approvals.needsReview'),
          sheets.filter((sheet) => !isClean(sheet)),
        ),
        ...buildSection(t('approvals.clean'), sheets.filter(isClean)),
      ];
  return (
    <List<Row>
      requiresConnection
      query={query}
      items={rows}
      getKey={(row) => ('title' in row ? row.title : row.memberId + row.weekStart)}
      renderItem={(row) =>
        'title' in row ? <SectionHeader title={row.title} detail={String(row.count)} /> : <TimesheetCard sheet={row} />
      }
      empty={{
        picture: checkMark,
        title: isRejected ? t('approvals.noRejected') : t('approvals.empty'),
        message: isRejected ? t('approvals.noRejectedMessage') : t('approvals.emptyMessage'),
        action: emptyAction,
      }}
      header={
        <ChipRow>
          <Chip role="radio" label={t('approvals.waiting')} isSelected={!isRejected} onPress={() => onFilter(false)} />
          <Chip role="radio" label={t('approvals.rejected')} isSelected={isRejected} onPress={() => onFilter(true)} />
        </ChipRow>
      }
    />
  );
}
