import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card, ProgressBar, Text, useFormat, useIsNarrow } from '@/components/common';
import type { LeaveBalanceSummary } from '@/services/api';

interface BalanceCardProps {
  balance: LeaveBalanceSummary;
  hasSmallFigure?: boolean;
  className?: string;
  onPress?: () => void;
}

/** The longest figure that fits half of the screen's width in large type. */
const MAX_LARGE_FIGURE_LENGTH = 7;

export function BalanceCard({ balance, hasSmallFigure, ...cardProps }: BalanceCardProps) {
  const { t } = useTranslation();
  const { formatDuration, pickText } = useFormat();
  const { leaveType, minutes, grantedMin, pendingMin } = balance;
  return (
    <Card {...cardProps}>
      <View className="gap-1">
        <Text variant="detail">{pickText(leaveType.name)}</Text>
        <View className="min-h-[34px] justify-center">
          <Text variant={hasSmallFigure ? 'title' : 'display'} color={minutes < 0 ? 'danger' : 'ink'}>
            {formatDuration(minutes)}
          </Text>
        </View>
        {leaveType.isToil && <Text variant="caption">{t('leave.fromExtraHours')}</Text>}
        {!leaveType.isToil && grantedMin > 0 && (
          <>
            <ProgressBar value={minutes} total={grantedMin} />
            <Text variant="caption">{t('leave.ofGranted', { duration: formatDuration(grantedMin) })}</Text>
          </>
        )}
        {!leaveType.isToil && grantedMin <= 0 && <Text variant="caption">{t('leave.noGrant')}</Text>}
        {pendingMin > 0 && (
          <Text variant="caption" color="warning">
            {t('leave.pendingDuration', { duration: formatDuration(pendingMin) })}
          </Text>
        )}
      </View>
    </Card>
  );
}

interface BalanceCardsProps {
  balances: LeaveBalanceSummary[];
  onOpen: (leaveTypeId: string) => void;
}

export function BalanceCards({ balances, onOpen }: BalanceCardsProps) {
  const { formatDuration } = useFormat();
  const isNarrow = useIsNarrow();
  const hasSmallFigure =
    !isNarrow && balances.some(({ minutes }) => formatDuration(minutes).length > MAX_LARGE_FIGURE_LENGTH);
  return (
    <View className="flex-row flex-wrap gap-3">
      {balances.map((balance) => (
        <BalanceCard
          key={balance.leaveTypeId}
          balance={balance}
          hasSmallFigure={hasSmallFigure}
          className={isNarrow ? 'w-full' : 'grow basis-2/5'}
          onPress={() => onOpen(balance.leaveTypeId)}
        />
      ))}
    </View>
  );
}
