import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Columns, StatTile, useFormat } from '@/components/common';
import type { ImportSummary } from '@/services/api';

export function ImportTotals({ summary }: { summary: ImportSummary }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { created, changed, unchangedCount, refusedCount } = summary;
  return (
    <View className="gap-2.5">
      <Columns>
        <StatTile tone="success" label={t('transfer.preview.created')} value={formatNumber(created.count)} />
        <StatTile tone="info" label={t('transfer.preview.changed')} value={formatNumber(changed.count)} />
      </Columns>
      <Columns>
        <StatTile tone="neutral" label={t('transfer.preview.unchanged')} value={formatNumber(unchangedCount)} />
        <StatTile
          tone={refusedCount > 0 ? 'danger' : 'neutral'}
          label={t('transfer.preview.refused')}
          value={formatNumber(refusedCount)}
        />
      </Columns>
    </View>
  );
}
