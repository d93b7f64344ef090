import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  IconButton,
  List,
  Notice,
  ReasonSheet,
  Screen,
  SectionHeader,
  SegmentedControl,
  showSuccess,
  useColleagues,
  useIsNarrow,
  type RouteProps,
} from '@/components/common';
import { RestrictionNotice } from '@/components/crop';
import { useCancelReviewListMutation, type ReviewList } from '@/services/api';
import { usePermission } from '@/store';

import { ItemCard } from './ItemCard';
import { countProgress, type ShownItem } from './items';
import { ItemSheet } from './ItemSheet';
import { ListProgress } from './ListProgress';
import { useMarkItem, useReviewList } from './useReviewList';

interface ReviewListParams {
  reviewListId: string;
  /** Set by the scanner. One batch opens its sheet; several narrow the list to them. */
  scannedBatchIds?: string[];
}

function CancelListButton({ list }: { list: ReviewList }) {
  const { t } = useTranslation();
  const [cancelList] = useCancelReviewListMutation();
  const [isOpen, setIsOpen] = useState(false);
  async function submitReason(reason: string) {
    await cancelList({ reviewListId: list.id, cancelReviewListInput: { reason } }).unwrap();
    showSuccess(t('reviewLists.cancelled'));
  }
  const label = t('reviewLists.cancel');
  return (
    <>
      <IconButton label={label} icon="playlist-remove" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <ReasonSheet
          title={label}
          subtitle={list.name}
          submitLabel={label}
          onSubmit={submitReason}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

function toRows(items: ShownItem[]) {
  return items.map((item, index) => ({ item, startsLocation: item.locationId !== items[index - 1]?.locationId }));
}

export function ReviewListScreen({ route }: RouteProps<ReviewListParams>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getName } = useColleagues();
  const { reviewListId, scannedBatchIds = [] } = route.params;
  const { query, list, items } = useReviewList(reviewListId);
  const markItem = useMarkItem();
  const [filter, setFilter] = useState<'all' | 'open'>('all');
  const [pressedBatchId, setPressedBatchId] = useState<string>();
  const canMark = usePermission('crop.record') && list !== undefined && list.status !== 'cancelled';
  const canCancel = usePermission('crop.manage') && list?.status === 'open';

  const openItems = items.filter((item) => item.status === 'open');
  const scannedItems = items.filter((item) => scannedBatchIds.includes(item.batchId));
  const showsScanOnly = scannedItems.length > 1;
  const filteredItems = filter === 'all' ? items : openItems;
  const sheetItem = scannedItems.length === 1 ? scannedItems[0] : items.find((item) => item.batchId === pressedBatchId);
  // On a narrow screen the progress scrolls away with the list, to leave it room.
  const isNarrow = useIsNarrow();
  const progress = list && <ListProgress {...list} {...countProgress(items)} />;
  const clearScan = () => navigation.dispatch(CommonActions.setParams({ scannedBatchIds: undefined }));

  function closeSheet() {
    setPressedBatchId(undefined);
    if (!showsScanOnly) clearScan();
  }

  function renderFilter() {
    if (list?.cancelReason) return <Notice title={getName(list.cancelledBy)} message={list.cancelReason} />;
    if (showsScanOnly)
      return (
        <Button label={t('reviewLists.showAll')} icon="filter-remove-outline" variant="outline" onPress={clearScan} />
      );
    const options = [
      { value: 'all' as const, label: t('common.all') },
      { value: 'open' as const, label: t('reviewLists.toDo', { number: openItems.length }) },
    ];
    return <SegmentedControl options={options} value={filter} onChange={setFilter} />;
  }

  return (
    <Screen
      title={list?.name ?? t('reviewLists.single')}
      isScrollable={false}
      actions={canCancel && <CancelListButton list={list} />}
      footer={
        canMark && (
          <Button
            label={t('reviewLists.scan')}
            icon="qrcode-scan"
            onPress={() => navigation.navigate('ReviewScan', { reviewListId })}
          />
        )
      }
    >
      {!isNarrow && progress}
      <List
        // A new key returns to the top when a scan narrows the list.
        key={showsScanOnly ? scannedBatchIds.join() : ''}
        query={query}
        items={toRows(showsScanOnly ? scannedItems : filteredItems)}
        getKey={({ item }) => item.batchId}
        header={
          list && (
            <>
              {isNarrow && progress}
              {renderFilter()}
            </>
          )
        }
        renderItem={({ item, startsLocation }) => (
          <View className="gap-2.5">
            {startsLocation && <SectionHeader title={item.locationName} />}
            {startsLocation && <RestrictionNotice locationId={item.locationId} />}
            <ItemCard
              item={item}
              onPress={() =>
                canMark
                  ? setPressedBatchId(item.batchId)
                  : navigation.navigate('BatchDetail', { batchId: item.batchId })
              }
              onMark={canMark ? (status) => markItem(item, status) : undefined}
            />
          </View>
        )}
        empty={{
          picture: partyPopper,
          title: t('reviewLists.nothingLeft'),
          action: { label: t('reviewLists.showAll'), onPress: () => setFilter('all') },
        }}
      />
      {canMark && sheetItem && (
        <ItemSheet item={sheetItem} onMark={(status) => markItem(sheetItem, status)} onClose={closeSheet} />
      )}
    </Screen>
  );
}
