import { useTranslation } from 'react-i18next';

import { Notice, useFormat } from '@/components/common';
import { useGetAvailabilityQuery } from '@/services/api';
import { useIsOnline } from '@/store';
import { joinParts } from '@/utils/text';

interface AvailabilityHintProps {
  productId: string;
  week: string;
  /** What saving would take from the week's figure. */
  addedQty: number;
}

/** Shows the available figure while a quantity is typed. */
export function AvailabilityHint({ productId, week, addedQty }: AvailabilityHintProps) {
  const { t } = useTranslation();
  const { formatNumber, formatWeekNumber } = useFormat();
  const isOnline = useIsOnline();
  const row = useGetAvailabilityQuery({ productId, fromWeek: week, toWeek: week }).currentData?.[0];
  if (!row || !isOnline) return null;
  const remainingQty = row.available - addedQty;
  return (
    <Notice
      tone={remainingQty < 0 ? 'warning' : 'success'}
      icon={remainingQty < 0 ? undefined : 'check-circle-outline'}
      message={joinParts(
        t('sales.form.available', { qty: formatNumber(row.available), week: formatWeekNumber(week) }),
        addedQty !== 0 && t('sales.form.after', { qty: formatNumber(remainingQty) }),
      )}
    />
  );
}
