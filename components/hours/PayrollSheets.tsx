import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar, Card, Icon, List, ListRow, Sheet, Tag, Text, type QueryState } from '@/components/common';
import type { PayrollLeaveType, PayrollMember, UnapprovedWeek } from '@/services/api';
import { joinParts } from '@/utils/text';

import { PayrollAmountList } from './PayrollAmountList';
import { useWeekFormat } from './useWeekFormat';

function useOpenTimesheet(onClose: () => void) {
  const navigation = useNavigation();
  return (memberId: string, weekStart: string) => {
    onClose();
    navigation.navigate('TimesheetDetail', { memberId, weekStart });
  };
}

interface MemberWeeksSheetProps {
  member: PayrollMember;
  leaveTypes: PayrollLeaveType[];
  onClose: () => void;
}

export function MemberWeeksSheet({ member, leaveTypes, onClose }: MemberWeeksSheetProps) {
  const { t } = useTranslation();
  const { formatWeekName, formatWeekDates } = useWeekFormat();
  const openTimesheet = useOpenTimesheet(onClose);
  return (
    <Sheet title={member.displayName} subtitle={member.payrollNumber} onClose={onClose}>
      {member.weeks.map(({ weekStart, isAdjustment, amounts }) => (
        <Card key={weekStart} className="gap-2" onPress={() => openTimesheet(member.id, weekStart)}>
          <View className="flex-row items-center gap-2">
            <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
              <Text variant="heading">{formatWeekName(weekStart)}</Text>
              <Text variant="detail">{formatWeekDates(weekStart)}</Text>
              {isAdjustment && <Tag label={t('hours.payroll.adjustment')} tone="info" />}
            </View>
            <Icon name="chevron-right" color="muted" />
          </View>
          <PayrollAmountList {...{ amounts, leaveTypes, isAdjustment }} />
        </Card>
      ))}
    </Sheet>
  );
}

interface UnapprovedWeeksSheetProps {
  query: QueryState<unknown>;
  weeks: UnapprovedWeek[];
  onClose: () => void;
}

export function UnapprovedWeeksSheet({ query, weeks, onClose }: UnapprovedWeeksSheetProps) {
  const { t } = useTranslation();
  const { formatWeekName } = useWeekFormat();
  const openTimesheet = useOpenTimesheet(onClose);
  const title = t('hours.payroll.unapproved', { count: weeks.length });
  return (
    <Sheet title={title} isScrollable={false} onClose={onClose}>
      <List
        query={query}
        items={weeks}
        separator="line"
        getKey={(week) => week.memberId + week.weekStart}
        empty={{ picture: stopwatch, title }}
        renderItem={({ memberId, displayName, weekStart, hasEarlierApproval }) => (
          <ListRow
            leading={<Avatar name={displayName} />}
            title={displayName}
            subtitle={joinParts(
              formatWeekName(weekStart),
              hasEarlierApproval ? t('hours.payroll.earlierApprovalCounted') : t('hours.payroll.notCounted'),
            )}
            onPress={() => openTimesheet(memberId, weekStart)}
          />
        )}
      />
    </Sheet>
  );
}
