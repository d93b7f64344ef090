import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';

import { Divider } from './Card';
import { EmptyState, type EmptyStateProps } from './EmptyState';
import { useQueryFallback, type QueryOptions, type QueryState } from './QueryView';
import { useBottomPadding, useRefreshControl } from './Screen';

interface ListProps<Item> extends QueryOptions {
  /** Decides the loading and error states, and serves pull to refresh and paging. */
  query: QueryState<unknown> & { loadMore?: () => void };
  items: readonly Item[] | undefined;
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  empty: EmptyStateProps;
  header?: ReactNode;
  footer?: ReactNode;
  /** Cards have a gap between them; plain rows have a hairline. */
  separator?: 'gap' | 'line';
}

function Gap() {
  return <View className="h-2.5" />;
}

/** A virtualized list with all of its states. It goes in a `<Screen isScrollable={false}>`. */
export function List<Item>({
  query,
  items,
  getKey,
  renderItem,
  empty,
  header,
  footer,
  separator = 'gap',
  ...options
}: ListProps<Item>) {
  const fallback = useQueryFallback(query, options);
  const paddingBottom = useBottomPadding();
  const refreshControl = useRefreshControl(query.refetch);
  return (
    <View className="-mx-5 flex-1">
      <FlatList
        data={fallback ? [] : items}
        keyExtractor={getKey}
        renderItem={({ item }) => renderItem(item)}
        ItemSeparatorComponent={separator === 'gap' ? Gap : Divider}
        ListHeaderComponent={header ? <View className="gap-3 pb-3">{header}</View> : null}
        ListFooterComponent={footer && !fallback ? <View className="gap-3 pt-3">{footer}</View> : null}
        ListEmptyComponent={fallback ?? <EmptyState {...empty} />}
        contentContainerStyle={{ paddingHorizontal: 20, paddingBottom }}
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        onEndReached={query.loadMore}
      />
    </View>
  );
}
