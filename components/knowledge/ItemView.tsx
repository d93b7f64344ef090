import fileCabinet from '@iconify-icons/fluent-emoji-flat/file-cabinet';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryView } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';

import { useKnowledgeItems } from './useKnowledgeItems';

interface ItemViewProps {
  itemId: string;
  children: (item: KnowledgeItem) => ReactNode;
}

/** Shows one item, or the state of the items' query, or that the item has been archived. */
export function ItemView({ itemId, children }: ItemViewProps) {
  const { t } = useTranslation();
  const { getItem, query } = useKnowledgeItems();
  const item = getItem(itemId);
  return (
    <QueryView query={query} skeleton="detail">
      {() => (item ? children(item) : <EmptyState picture={fileCabinet} title={t('knowledge.notAvailable')} />)}
    </QueryView>
  );
}
