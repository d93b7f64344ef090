import ledger from '@iconify-icons/fluent-emoji-flat/ledger';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconDisc,
  List,
  ListRow,
  Screen,
  SectionHeader,
  Text,
  useColleagues,
  useIsNarrow,
  type IconName,
  type RouteProps,
} from '@/components/common';
import { useListLeaveBalancesQuery, type LeaveLedgerItem } from '@/services/api';
import { usePermission, useProfile } from '@/store';
import { addDays } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { ReversalSheet } from './admin/ReversalSheet';
import { BalanceCard } from './BalanceCards';
import { ledgerPages } from './queries';
import { useLeaveFormat } from './useLeaveFormat';

const entryIcons: Record<LeaveLedgerItem['kind'], IconName> = {
  grant: 'plus',
  leave: 'beach',
  cancellation: 'undo',
  toil: 'timer-plus-outline',
  correction: 'pencil-outline',
  expiry: 'timer-sand-complete',
  payout: 'cash',
  reversal: 'undo',
};

function EntryRow({ entry, onReverse }: { entry: LeaveLedgerItem; onReverse: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration, formatPeriod, formatSignedDuration } = useLeaveFormat();
  const { kind, date, requestId } = entry;
  const isNarrow = useIsNarrow();
  const isIncrease = entry.minutes > 0;
  const period = formatPeriod({ from: date, to: kind === 'toil' ? addDays(date, 6) : date });
  const openRequest = requestId ? () => navigation.navigate('LeaveRequest', { requestId }) : undefined;
  return (
    <ListRow
      title={joinParts(t(`leave.entryKinds.${kind}`), entry.isReversed && t('leave.reversed'))}
      subtitle={joinParts(period, entry.actorName, entry.note)}
      leading={<IconDisc name={entryIcons[kind]} tone={isIncrease ? 'success' : 'neutral'} />}
      trailing={
        <View className={isNarrow ? 'items-start' : 'items-end'}>
          <Text isTabular variant="heading" color={isIncrease ? 'success' : 'ink'}>
            {formatSignedDuration(entry.minutes)}
          </Text>
          <Text isTabular variant="caption">
            {t('leave.balanceAfter', { duration: formatDuration(entry.balanceMin) })}
          </Text>
        </View>
      }
      onPress={entry.canReverse ? onReverse : openRequest}
    />
  );
}

export function LedgerScreen({ route }: RouteProps<{ leaveTypeId: string; memberId?: string }>) {
  const { leaveTypeId, memberId } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useColleagues();
  const { member } = useProfile();
  const canAdjust = usePermission('leave.administer');
  const balance = useListLeaveBalancesQuery({ memberId }).currentData?.find((item) => item.leaveTypeId === leaveTypeId);
  const entries = ledgerPages.usePages({ leaveTypeId, memberId });
  const [reversedEntry, setReversedEntry] = useState<LeaveLedgerItem>();
  const openAdjustment = () => navigation.navigate('LeaveAdjustment', { leaveTypeId, memberId: memberId ?? member.id });
  return (
    <Screen
      title={memberId ? getName(memberId) : t('leave.balance')}
      isScrollable={false}
      footer={canAdjust && <Button label={t('leave.admin.changeBalance')} onPress={openAdjustment} />}
    >
      <List
        query={entries}
        items={entries.currentData}
        getKey={(entry) => String(entry.id)}
        renderItem={(entry) => <EntryRow entry={entry} onReverse={() => setReversedEntry(entry)} />}
        separator="line"
        header={
          <>
            {balance && <BalanceCard balance={balance} />}
            <SectionHeader title={t('leave.history')} />
          </>
        }
        empty={{ picture: ledger, title: t('leave.noEntries'), message: t('leave.noEntriesMessage') }}
      />
      {reversedEntry && <ReversalSheet entry={reversedEntry} onClose={() => setReversedEntry(undefined)} />}
    </Screen>
  );
}
