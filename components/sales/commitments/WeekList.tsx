import type { ReactElement } from 'react';
import { View } from 'react-native';

import { List, SectionHeader, useFormat, type EmptyStateProps } from '@/components/common';
import type { PagedQuery } from '@/services/api';

interface WeekListProps<Item> {
  query: PagedQuery<Item>;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
}

/** A paged list of cards, with a heading wherever the week changes. */
export function WeekList<Item extends { week: string }>({ query, getKey, renderItem, empty }: WeekListProps<Item>) {
  const { formatWeek, formatWeekStart } = useFormat();
  const rows = query.currentData?.map((item, index, items) => ({
    item,
    startsWeek: item.week !== items[index - 1]?.week,
  }));
  return (
    <List
      requiresConnection
      query={query}
      items={rows}
      empty={empty}
      getKey={({ item }) => getKey(item)}
      renderItem={({ item, startsWeek }) => (
        <View className="gap-2.5">
          {startsWeek && <SectionHeader title={formatWeek(item.week)} detail={formatWeekStart(item.week)} />}
          {renderItem(item)}
        </View>
      )}
    />
  );
}
