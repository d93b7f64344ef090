import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import {
  ArtDisc,
  Button,
  Card,
  Columns,
  getPicture,
  IconDisc,
  pickTone,
  Text,
  useColleagues,
  useFormat,
} from '@/components/common';
import { useBatch } from '@/components/crop';
import { getFirstName, joinParts } from '@/utils/text';

import type { ItemStatus, ShownItem } from './items';

interface ItemCardProps {
  item: ShownItem;
  onPress: () => void;
  /** Absent for a reader who cannot mark. */
  onMark?: (status: ItemStatus) => unknown;
}

/** Says who marked an item, and when. */
export function MarkLine({ item }: { item: ShownItem }) {
  const { t } = useTranslation();
  const { getName } = useColleagues();
  const { formatDateTime } = useFormat();
  if (item.status === 'open' || !item.at) return null;
  return (
    <Text variant="caption">
      <Text variant="captionStrong" color={item.status === 'done' ? 'success' : 'warning'}>
        {`${t(`reviewLists.statuses.${item.status}`)} · `}
      </Text>
      {joinParts(
        getFirstName(getName(item.memberId)),
        formatDateTime(item.at),
        item.isPending && t('common.waitingToSend'),
      )}
    </Text>
  );
}

function StatusDisc({ item }: { item: ShownItem }) {
  if (item.status === 'done') return <IconDisc name="check-bold" tone="success" size={48} />;
  if (item.status === 'skipped') return <IconDisc name="debug-step-over" tone="warning" size={48} />;
  return <ArtDisc picture={getPicture(item.iconName)} tone={pickTone(item.iconName)} />;
}

export function ItemCard({ item, onPress, onMark }: ItemCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  // The catalogue has the count that was just corrected, offline too.
  const { quantity } = useBatch(item.batchId) ?? item;
  return (
    <Card className="gap-3">
      <Pressable role="button" className="min-h-12 flex-row items-center gap-3 active:opacity-70" onPress={onPress}>
        <StatusDisc item={item} />
        <View className="flex-1">
          <View className="flex-row gap-2">
            <Text variant="heading" className="flex-1">
              {item.productName}
            </Text>
            <Text variant="header" isTabular className="shrink-0">
              {formatNumber(quantity)}
            </Text>
          </View>
          <Text variant="detail">{item.batchCode}</Text>
          <MarkLine item={item} />
        </View>
      </Pressable>
      {onMark && item.status === 'open' && (
        <Columns>
          <Button label={t('reviewLists.skip')} variant="outline" onPress={() => onMark('skipped')} />
          <Button label={t('common.done')} icon="check" variant="secondary" onPress={() => onMark('done')} />
        </Columns>
      )}
    </Card>
  );
}
