import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ListRow, RowCard, SectionHeader, Text, useFormat } from '@/components/common';
import type { Batch } from '@/services/api';
import { joinParts } from '@/utils/text';

import { BatchPicture } from '../BatchCard';
import { useLocations, useProducts } from '../directory';

const COLLAPSED_COUNT = 3;

export function RelatedBatches({ batch, relatives }: { batch: Batch; relatives: Batch[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const { getProductName } = useProducts();
  const { getLocationName } = useLocations();
  const [isExpanded, setIsExpanded] = useState(false);
  if (relatives.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('crop.detail.related')} />
      <RowCard>
        {relatives.slice(0, isExpanded ? undefined : COLLAPSED_COUNT).map((relative) => (
          <ListRow
            key={relative.id}
            title={getLocationName(relative.locationId)}
            subtitle={joinParts(
              relative.code,
              relative.productId !== batch.productId && getProductName(relative.productId),
            )}
            leading={<BatchPicture batch={relative} size={40} />}
            trailing={<Text variant="heading">{formatNumber(relative.quantity)}</Text>}
            onPress={() => navigation.dispatch(StackActions.push('BatchDetail', { batchId: relative.id }))}
          />
        ))}
        {!isExpanded && relatives.length > COLLAPSED_COUNT && (
          <Button label={t('common.more')} variant="text" onPress={() => setIsExpanded(true)} />
        )}
      </RowCard>
    </>
  );
}
