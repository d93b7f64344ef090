import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Card,
  Divider,
  List,
  ListRow,
  Notice,
  Screen,
  SectionHeader,
  Tag,
  Text,
  useColleagues,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useGetPayrollStatementQuery, type PayrollMember, type PayrollStatement } from '@/services/api';
import { joinParts } from '@/utils/text';

import { PayrollActions } from './PayrollActions';
import { PayrollAmountList } from './PayrollAmountList';
import type { PeriodDates } from './payrollPeriods';
import { MemberWeeksSheet, UnapprovedWeeksSheet } from './PayrollSheets';

function TotalCard({ statement }: { statement: PayrollStatement }) {
  const { t } = useTranslation();
  const { formatDate, formatDateTime, formatDuration } = useFormat();
  const { getName } = useColleagues();
  const { firstDate, lastDate, period, total, leaveTypes } = statement;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Text variant="detail">{`${formatDate(firstDate)} – ${formatDate(lastDate, 'full')}`}</Text>
        {period ? (
          <Tag label={t('hours.payroll.paid')} tone="success" icon="check" />
        ) : (
          <Tag label={t('hours.payroll.notPaid')} tone="info" />
        )}
      </View>
      <View>
        <Text variant="display">{formatDuration(total.payableMin)}</Text>
        <Text variant="caption">
          {period
            ? t('hours.payroll.paidBy', { name: getName(period.payerId), time: formatDateTime(period.paidAt) })
            : t('hours.payroll.payableHint')}
        </Text>
      </View>
      {statement.members.some((member) => member.weeks.length > 0) && (
        <>
          <Divider />
          <PayrollAmountList amounts={total} leaveTypes={leaveTypes} />
        </>
      )}
    </Card>
  );
}

function MemberRow({ member, onPress }: { member: PayrollMember; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { holidayMin } = member.total;
  const leaveMin = Object.values(member.total.leaveMin).reduce((sum, minutes) => sum + minutes, 0);
  return (
    <ListRow
      leading={<Avatar name={member.displayName} />}
      title={member.displayName}
      subtitle={joinParts(
        member.payrollNumber,
        leaveMin !== 0 && `${t('leave.title')} ${formatDuration(leaveMin)}`,
        holidayMin !== 0 && `${t('hours.payroll.holidays')} ${formatDuration(holidayMin)}`,
        !member.active && t('hours.deactivated'),
        member.weeks.some((week) => week.isAdjustment) && t('hours.payroll.adjustment'),
      )}
      trailing={
        <Text variant="label" isTabular>
          {formatDuration(member.total.payableMin)}
        </Text>
      }
      onPress={onPress}
    />
  );
}

export function PayrollStatementScreen({ route }: RouteProps<PeriodDates>) {
  const { t } = useTranslation();
  const query = useGetPayrollStatementQuery(route.params);
  const [openMember, setOpenMember] = useState<PayrollMember>();
  const [showsUnapproved, setShowsUnapproved] = useState(false);
  const statement = query.error ? undefined : query.currentData;
  const unapprovedWeeks = statement?.unapprovedWeeks ?? [];
  return (
    <Screen
      title={t('hours.payroll.title')}
      isScrollable={false}
      footer={statement && <PayrollActions dates={route.params} statement={statement} />}
    >
      <List
        requiresConnection
        skeleton="detail"
        separator="line"
        query={query}
        items={statement?.members.filter((member) => member.weeks.length > 0)}
        getKey={(member) => member.id}
        renderItem={(member) => <MemberRow member={member} onPress={() => setOpenMember(member)} />}
        empty={{
          isCompact: true,
          picture: stopwatch,
          title: t('hours.payroll.empty'),
          message: t('hours.payroll.emptyMessage'),
        }}
        header={
          statement && (
            <>
              <TotalCard statement={statement} />
              {unapprovedWeeks.length > 0 && (
                <Notice
                  message={t('hours.payroll.unapproved', { count: unapprovedWeeks.length })}
                  onPress={() => setShowsUnapproved(true)}
                />
              )}
              <SectionHeader title={t('hours.payroll.people')} detail={t('hours.payroll.payable')} />
            </>
          )
        }
      />
      {statement && openMember && (
        <MemberWeeksSheet
          member={openMember}
          leaveTypes={statement.leaveTypes}
          onClose={() => setOpenMember(undefined)}
        />
      )}
      {showsUnapproved && (
        <UnapprovedWeeksSheet query={query} weeks={unapprovedWeeks} onClose={() => setShowsUnapproved(false)} />
      )}
    </Screen>
  );
}
