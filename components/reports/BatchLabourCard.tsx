import { useTranslation } from 'react-i18next';

import { IconDisc, ListRow, RowCard, useFormat } from '@/components/common';
import { useGetBatchLabourQuery } from '@/services/api';
import { usePermission } from '@/store';

/** Shown to supervisors and admins once work has been logged on the batch or on one that it was split from. */
export function BatchLabourCard({ batchId }: { batchId: string }) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useFormat();
  const { currentData: labour } = useGetBatchLabourQuery({ batchId }, { skip: !usePermission('crop.manage') });
  if (!labour?.minutesPerPlant) return null;
  return (
    <RowCard>
      <ListRow
        leading={<IconDisc name="timer-outline" tone="illustration" />}
        title={t('reports.minutesPerPlant', { minutes: formatNumber(labour.minutesPerPlant) })}
        subtitle={t('reports.labourTotal', { duration: formatDuration(labour.minutes) })}
      />
    </RowCard>
  );
}
