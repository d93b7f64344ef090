import { useMemo } from 'react';

import { useFormat } from '@/components/common';
import { useListKnowledgeItemsQuery } from '@/services/api';
import { usePermission } from '@/store';

/** Returns the options of a query that KnowledgeSync keeps fresh and stored for offline use. */
export function useSyncedQueryOptions() {
  return { refetchOnMountOrArgChange: false, skip: !usePermission('knowledge.read') };
}

/** Returns the items by title, offline too. There are none while the module is off. */
export function useKnowledgeItems() {
  const query = useListKnowledgeItemsQuery(undefined, useSyncedQueryOptions());
  const { pickText, language } = useFormat();
  const lists = useMemo(() => {
    const allItems = [...(query.currentData ?? [])].sort((left, right) =>
      pickText(left.title).localeCompare(pickText(right.title), language),
    );
    const items = allItems.filter((item) => !item.archivedAt);
    return {
      items,
      safetyItems: items.filter((item) => item.isSafety),
      /** Only admins receive these. */
      archivedItems: allItems.filter((item) => item.archivedAt),
      getItem: (itemId: string | undefined) => allItems.find((item) => item.id === itemId),
    };
  }, [query.currentData, pickText, language]);
  return { ...lists, query };
}
