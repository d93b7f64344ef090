import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, Columns, Sheet, Text, useFormat } from '@/components/common';
import { CountSheet, RestrictionNotice, useBatch } from '@/components/crop';
import { joinParts } from '@/utils/text';

import { MarkLine } from './ItemCard';
import type { ItemStatus, ShownItem } from './items';

interface ItemSheetProps {
  item: ShownItem;
  onMark: (status: ItemStatus) => unknown;
  onClose: () => void;
}

/** One batch of a list: confirm or correct its count, skip it, or undo its mark. */
export function ItemSheet({ item, onMark, onClose }: ItemSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormat();
  const batch = useBatch(item.batchId);
  const [isCounting, setIsCounting] = useState(false);
  const closeAfter = (action: () => unknown) => () => {
    onClose();
    action();
  };
  const markDone = closeAfter(() => onMark('done'));
  const isOpen = item.status === 'open';
  return (
    <Sheet title={item.productName} subtitle={joinParts(item.batchCode, item.locationName)} onClose={onClose}>
      <RestrictionNotice locationId={item.locationId} />
      <View className="items-center py-2">
        <Text variant="detail">{t('common.quantity')}</Text>
        <Text variant="figure" isTabular>
          {formatNumber((batch ?? item).quantity)}
        </Text>
        <MarkLine item={item} />
      </View>
      {item.status !== 'done' && <Button label={t('reviewLists.confirmCount')} icon="check" onPress={markDone} />}
      {batch && (
        <Button
          label={t('reviewLists.correctCount')}
          icon="counter"
          variant="secondary"
          onPress={() => setIsCounting(true)}
        />
      )}
      <Columns>
        <Button
          label={isOpen ? t('reviewLists.skip') : t('reviewLists.reopen')}
          variant="outline"
          onPress={closeAfter(() => onMark(isOpen ? 'skipped' : 'open'))}
        />
        <Button
          label={t('reviewLists.openBatch')}
          variant="outline"
          onPress={closeAfter(() => navigation.navigate('BatchDetail', { batchId: item.batchId }))}
        />
      </Columns>
      {isCounting && batch && <CountSheet batch={batch} onRecorded={markDone} onClose={() => setIsCounting(false)} />}
    </Sheet>
  );
}
