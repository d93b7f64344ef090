import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { StatTile, useFormat } from '@/components/common';
import type { ImportSummary } from '@/services/api';

export function ImportTotals({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { created, changed, unchangedCount, refusedCount } = summary;
  return (
    <View className="gap-2.5">
      <View className="flex-row gap-2.5">
        <StatTile tone="success" label={t('transfer.preview.created')} value={formatNumber(created.count)} />
        <StatTile tone="info" label={t('transfer.preview.changed')} value={formatNumber(changed.count)} />
      </View>
      <View className="flex-row gap-2.5">
        <StatTile tone="neutral" label={t('transfer.preview.unchanged')} value={formatNumber(unchangedCount)} />
        <StatTile
          tone={refusedCount > 0 ? 'danger' : 'neutral'}
          label={t('transfer.preview.refused')}
          value={formatNumber(refusedCount)}
        />
      </View>
    </View>
  );
}
