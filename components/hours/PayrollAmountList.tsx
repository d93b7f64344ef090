import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text, useFormat } from '@/components/common';
import type { PayrollAmounts, PayrollLeaveType } from '@/services/api';

interface PayrollAmountListProps {
  amounts: PayrollAmounts;
  leaveTypes: PayrollLeaveType[];
  /** Shows a plus sign before a positive amount. */
  isAdjustment?: boolean;
}

/** Lists the amounts that are not 0, with the payable hours after the figures that they come from. */
export function PayrollAmountList({ amounts, leaveTypes, isAdjustment }: PayrollAmountListProps) {
  const { t } = useTranslation();
  const { formatDuration, pickText } = useFormat();
  const rows = [
    { label: t('hours.recorded'), minutes: amounts.recordedMin },
    { label: t('hours.approved'), minutes: amounts.approvedMin },
    { label: t('hours.payroll.banked'), minutes: amounts.bankedMin },
    { label: t('hours.payroll.payable'), minutes: amounts.payableMin, isEmphasized: true },
    { label: t('hours.payroll.holidays'), minutes: amounts.holidayMin },
    ...leaveTypes.map(({ id, name }) => ({ label: pickText(name), minutes: amounts.leaveMin[id] ?? 0 })),
    ...leaveTypes.map(({ id, name }) => ({
      label: t('hours.payroll.payout', { name: pickText(name) }),
      minutes: amounts.payoutMin[id] ?? 0,
    })),
  ];
  return (
    <View className="gap-1">
      {rows.map((row, index) => {
        const variant = 'isEmphasized' in row ? 'label' : 'detail';
        return (
          row.minutes !== 0 && (
            <View key={index} className="flex-row gap-3">
              <Text variant={variant} className="flex-1">
                {row.label}
              </Text>
              <Text variant={variant} color="ink" isTabular>
                {(isAdjustment && row.minutes > 0 ? '+' : '') + formatDuration(row.minutes)}
              </Text>
            </View>
          )
        );
      })}
    </View>
  );
}
