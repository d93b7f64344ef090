import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Divider, Icon, LabeledValue, Text, useFormat, useIsNarrow } from '@/components/common';
import type { Batch } from '@/services/api';

import { BatchPicture } from '../BatchCard';
import { useCropTerms, useLocations, useProducts } from '../directory';

/** The characters of stage names that fit side by side on a screen that is not narrow. */
const MAX_STAGE_ROW_LENGTH = 44;
const NO_VALUE = '–';

/** The picture, the product and a link to the location. */
export function BatchHeading({ batch }: { batch: Batch }) {
  const navigation = useNavigation();
  const locationName = useLocations().getLocationName(batch.locationId);
  return (
    <Pressable
      role="button"
      className="flex-row items-center gap-3 active:opacity-70"
      onPress={() => navigation.navigate('LocationDetail', { locationId: batch.locationId })}
    >
      <BatchPicture batch={batch} size={68} />
      <View className="flex-1">
        <Text variant="title">{useProducts().getProductName(batch.productId)}</Text>
        <View className="flex-row items-center gap-1">
          <Icon name="map-marker-outline" size={18} color="success" />
          <Text variant="label" color="success" className="shrink">
            {locationName}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}

function StageProgress({ stageId }: { stageId: string }) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  const { activeStages, getStage } = useCropTerms();
  const currentIndex = activeStages.findIndex(({ id }) => id === stageId);
  const stageName = pickText(getStage(stageId)?.name);
  const rowLength = activeStages.length * Math.max(...activeStages.map(({ name }) => pickText(name).length));
  const labelsEveryStage = !useIsNarrow() && rowLength <= MAX_STAGE_ROW_LENGTH && currentIndex >= 0;
  return (
    <View accessible role="img" aria-label={`${t('crop.stage')}: ${stageName}`} className="gap-1">
      <View className="flex-row gap-1">
        {activeStages.map(({ id, name }, index) => (
          <View key={id} className="flex-1 gap-1">
            <View className={`h-2 rounded-full ${index <= currentIndex ? 'bg-primary' : 'bg-border'}`} />
            {labelsEveryStage && (
              <Text
                variant={index === currentIndex ? 'captionStrong' : 'caption'}
                color={index === currentIndex ? 'success' : 'muted'}
                numberOfLines={1}
              >
                {pickText(name)}
              </Text>
            )}
          </View>
        ))}
      </View>
      {!labelsEveryStage && (
        <Text variant="captionStrong" color="success">
          {stageName}
        </Text>
      )}
    </View>
  );
}

export function PlantCount({ count }: { count: number }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Text variant="figure">
      {formatNumber(count)}
      <Text variant="detail" style={{ letterSpacing: 0 }}>{` ${t('crop.plantUnit', { count })}`}</Text>
    </Text>
  );
}

export function BatchSummary({ batch }: { batch: Batch }) {
  const { t } = useTranslation();
  const { formatDate, formatWeek } = useFormat();
  const { quantity, allocatedQty, sownOn, pottedOn, readyWeek } = batch;
  return (
    <Card className="gap-2.5">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-2">
        <PlantCount count={quantity} />
        {allocatedQty ? (
          <Text variant="caption">
            {`${t('crop.assigned', { qty: allocatedQty })} · `}
            <Text variant="captionStrong" color="success">
              {t('crop.free', { qty: Math.max(0, quantity - allocatedQty) })}
            </Text>
          </Text>
        ) : null}
      </View>
      <StageProgress stageId={batch.stage} />
      <Divider />
      <View className="flex-row flex-wrap justify-between gap-x-3 gap-y-2">
        <LabeledValue label={t('crop.sown')} value={sownOn ? formatDate(sownOn) : NO_VALUE} />
        <LabeledValue label={t('crop.potted')} value={pottedOn ? formatDate(pottedOn) : NO_VALUE} />
        <LabeledValue label={t('crop.expectedReady')} value={readyWeek ? formatWeek(readyWeek) : NO_VALUE} />
      </View>
    </Card>
  );
}
