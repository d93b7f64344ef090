import partyPopper from '@iconify-icons/fluent-emoji-flat/party-popper';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  Card,
  IconButton,
  List,
  Notice,
  ReasonSheet,
  Screen,
  SectionHeader,
  SegmentedControl,
  showSuccess,
  useColleagues,
  type RouteProps,
} from '@/components/common';
import { useCancelReviewListMutation } from '@/services/api';
import { usePermission } from '@/store';

import { ItemCard } from './ItemCard';
import { countProgress } from './items';
import { ListProgress } from './ListProgress';
import { useMarkItem, useReviewList } from './useReviewList';

export function ReviewListScreen({ route }: RouteProps<{ reviewListId: string }>) {
  const { t } = useTranslation();
  const { getName } = useColleagues();
  const { reviewListId } = route.params;
  const { query, list, items } = useReviewList(reviewListId);
  const markItem = useMarkItem();
  const [cancelList] = useCancelReviewListMutation();
  const [filter, setFilter] = useState<'all' | 'open'>('all');
  const [isCancelling, setIsCancelling] = useState(false);
  const canMark = usePermission('crop.record') && list !== undefined && list.status !== 'cancelled';
  const canCancel = usePermission('crop.manage') && list?.status === 'open';
  const openItems = items.filter((item) => item.status === 'open');
  const rows = (filter === 'all' ? items : openItems).map((item, index, shownItems) => ({
    item,
    startsLocation: item.locationId !== shownItems[index - 1]?.locationId,
  }));

  return (
    <Screen
      title={list?.name ?? t('reviewLists.single')}
      isScrollable={false}
      actions={
        canCancel && (
          <IconButton label={t('reviewLists.cancel')} icon="playlist-remove" onPress={() => setIsCancelling(true)} />
        )
      }
    >
      {list && (
        <Card>
          <ListProgress {...list} {...countProgress(items)} />
        </Card>
      )}
      <List
        query={query}
        items={rows}
        getKey={({ item }) => item.batchId}
        header={
          list &&
          (list.cancelReason ? (
            <Notice title={getName(list.cancelledBy)} message={list.cancelReason} />
          ) : (
            <SegmentedControl
              options={[
                { value: 'all', label: t('common.all') },
                { value: 'open', label: t('reviewLists.toDo', { number: openItems.length }) },
              ]}
              value={filter}
              onChange={setFilter}
            />
          ))
        }
        renderItem={({ item, startsLocation }) => (
          <View className="gap-2.5">
            {startsLocation && <SectionHeader title={item.locationName} />}
            <ItemCard
              item={item}
              onPress={() => undefined}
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
      {isCancelling && (
        <ReasonSheet
          title={t('reviewLists.cancel')}
          subtitle={list?.name}
          submitLabel={t('reviewLists.cancel')}
          onSubmit={async (reason) => {
            await cancelList({ reviewListId, cancelReviewListInput: { reason } }).unwrap();
            showSuccess(t('reviewLists.cancelled'));
          }}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </Screen>
  );
}
