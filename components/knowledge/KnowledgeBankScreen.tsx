import books from '@iconify-icons/fluent-emoji-flat/books';
import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, IconButton, List, Screen, SearchField, Tag, Text, useFormat } from '@/components/common';
import type { KnowledgeItem } from '@/services/api';
import { usePermission } from '@/store';
import { filterBySearch } from '@/utils/text';

import { ItemCard } from './ItemCard';
import { getPreviewText } from './textBlocks';
import { useKnowledgeItems } from './useKnowledgeItems';
import { useSafetyStatus } from './useSafetyStatus';

type Filter = 'all' | 'safety' | 'unacknowledged' | 'archived';

function ItemStatus({ item, status }: { item: KnowledgeItem; status: ReturnType<typeof useSafetyStatus> }) {
  const { t } = useTranslation();
  const { pickText } = useFormat();
  if (item.archivedAt) return <Tag label={t('common.archived')} />;
  if (!item.isSafety) {
    return (
      <Text variant="detail" numberOfLines={2} className="flex-1">
        {getPreviewText(pickText(item.body))}
      </Text>
    );
  }
  if (status.isAcknowledged(item))
    return <Tag label={t('knowledge.acknowledged')} tone="success" icon="shield-check" />;
  const label = status.outdatedItems.includes(item) ? t('knowledge.newVersion') : t('knowledge.filters.unacknowledged');
  return <Tag label={label} tone="warning" icon="shield-alert" />;
}

export function KnowledgeBankScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { pickText } = useFormat();
  const canEdit = usePermission('knowledge.administer');
  const { items, safetyItems, archivedItems, query } = useKnowledgeItems();
  const status = useSafetyStatus();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<Filter>('all');

  const unacknowledgedItems = safetyItems.filter((item) => !status.isAcknowledged(item));
  const itemsByFilter: Record<Filter, KnowledgeItem[]> = {
    all: [...unacknowledgedItems, ...items.filter((item) => !unacknowledgedItems.includes(item))],
    safety: safetyItems,
    unacknowledged: unacknowledgedItems,
    archived: archivedItems,
  };
  const filters = (Object.keys(itemsByFilter) as Filter[]).filter(
    (name) => name === 'all' || name === filter || itemsByFilter[name].length > 0,
  );
  const shownItems = filterBySearch(itemsByFilter[filter], search, ({ title, body }) =>
    [...Object.values(title), pickText(body)].join(' '),
  );
  const addAction = { label: t('knowledge.add'), onPress: () => navigation.navigate('KnowledgeEditor', {}) };
  const emptyBank = {
    picture: books,
    title: t('knowledge.emptyTitle'),
    message: canEdit ? t('knowledge.emptyAdminMessage') : t('knowledge.emptyMessage'),
    action: canEdit ? addAction : undefined,
  };
  const noMatches = { picture: magnifyingGlass, title: t('common.noMatches'), message: t('knowledge.noMatchesHint') };

  return (
    <Screen
      title={t('knowledge.title')}
      isScrollable={false}
      actions={canEdit && <IconButton {...addAction} icon="plus" />}
    >
      {items.length + archivedItems.length > 0 && (
        <SearchField placeholder={t('knowledge.search')} onSearch={setSearch} />
      )}
      {filters.length > 1 && (
        <ChipRow>
          {filters.map((name) => (
            <Chip
              key={name}
              role="radio"
              label={t(`knowledge.filters.${name}`)}
              isSelected={name === filter}
              onPress={() => setFilter(name)}
            />
          ))}
        </ChipRow>
      )}
      <List
        query={query}
        items={shownItems}
        getKey={(item) => item.id}
        empty={items.length === 0 && filter === 'all' ? emptyBank : noMatches}
        renderItem={(item) => (
          <ItemCard item={item} onPress={() => navigation.navigate('KnowledgeItem', { itemId: item.id })}>
            <ItemStatus item={item} status={status} />
          </ItemCard>
        )}
      />
    </Screen>
  );
}
