import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  ArtDisc,
  Card,
  getPicture,
  Icon,
  pickTone,
  Tag,
  Text,
  useFormat,
  useIsNarrow,
  useNow,
  useToday,
} from '@/components/common';
import { PhotoThumbnail } from '@/components/media';
import type { BatchSummary } from '@/services/api';
import { getWeekOfDate } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import { useBatchCatalogue } from './catalogue/hooks';
import { useCropTerms, useLocations, useProducts } from './directory';
import { isEntryRestricted } from './restrictions';

export function ProductPicture({ productId, size = 40 }: { productId: string | undefined; size?: number }) {
  const iconName = useProducts().getProduct(productId)?.iconName ?? '';
  return <ArtDisc picture={getPicture(iconName)} tone={pickTone(iconName)} size={size} />;
}

/** The batch's latest photo, or its product's picture. */
export function BatchPicture({
  batch,
  size = 52,
}: {
  batch: Pick<BatchSummary, 'productId' | 'photoKey'>;
  size?: number;
}) {
  const picture = <ProductPicture productId={batch.productId} size={size} />;
  return batch.photoKey ? <PhotoThumbnail isRound photoKey={batch.photoKey} size={size} fallback={picture} /> : picture;
}

function useStatusText({ allocatedQty, readyWeek }: BatchSummary): string | undefined {
  const { t } = useTranslation();
  const { formatWeekNumber } = useFormat();
  const currentWeek = getWeekOfDate(useToday());
  if (allocatedQty) return t('crop.assigned', { qty: allocatedQty });
  if (!readyWeek) return undefined;
  return t(readyWeek < currentWeek ? 'crop.sinceWeek' : 'crop.readyInWeek', { number: formatWeekNumber(readyWeek) });
}

interface BatchCardProps {
  batch: BatchSummary;
  onPress?: () => void;
  /** Shown under the batch, inside the card. */
  children?: ReactNode;
}

export function BatchCard({ batch, onPress, children }: BatchCardProps) {
  const { t } = useTranslation();
  const { formatNumber, pickText } = useFormat();
  const { getStage, getStageTone } = useCropTerms();
  const location = useLocations().getLocation(batch.locationId);
  const productName = useProducts().getProductName(batch.productId);
  const isPending = useBatchCatalogue().isPending(batch.id);
  const isRestricted = isEntryRestricted(location, useNow());
  const isNarrow = useIsNarrow();
  const statusText = useStatusText(batch);
  return (
    <Card className="gap-3" onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <BatchPicture batch={batch} size={isNarrow ? 40 : 52} />
        <View className="flex-1">
          <View className="flex-row flex-wrap gap-x-2">
            <Text variant="heading" className="shrink grow basis-[124px]">
              {productName}
            </Text>
            <Text variant="header" isTabular className="shrink-0">
              {formatNumber(batch.quantity)}
            </Text>
          </View>
          <Text variant="detail">{joinParts(batch.code, location?.name)}</Text>
          <View className="mt-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
            <Tag label={pickText(getStage(batch.stage)?.name)} tone={getStageTone(batch.stage)} />
            {isRestricted ? (
              <Tag label={t('crop.restriction.tag')} tone="danger" icon="hand-back-right-outline" />
            ) : (
              statusText && <Text variant="caption">{statusText}</Text>
            )}
            {isPending && (
              <View className="flex-row items-center gap-1">
                <Icon name="cloud-upload-outline" size={16} color="info" />
                <Text variant="caption" color="info">
                  {t('common.waitingToSend')}
                </Text>
              </View>
            )}
          </View>
        </View>
      </View>
      {children}
    </Card>
  );
}
