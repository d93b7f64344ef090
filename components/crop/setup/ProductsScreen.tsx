import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import tulip from '@iconify-icons/fluent-emoji-flat/tulip';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, List, ListRow, Screen, SearchField, Tag } from '@/components/common';
import { useListProductsQuery, type Product } from '@/services/api';
import { usePermission } from '@/store';
import { filterBySearch, joinParts } from '@/utils/text';

import { ProductPicture } from '../BatchCard';
import { formatProductName } from '../directory';
import { ProductSheet } from './ProductSheet';

export function ProductsScreen() {
  const { t } = useTranslation();
  const canEdit = usePermission('products.manage');
  const query = useListProductsQuery();
  const [search, setSearch] = useState('');
  const [editor, setEditor] = useState<{ product?: Product }>();
  const addAction = { label: t('crop.products.add'), icon: 'plus', onPress: () => setEditor({}) } as const;
  const products = filterBySearch(query.currentData ?? [], search, ({ name, size, botanicalName, sku }) =>
    joinParts(name, size, botanicalName, sku),
  );
  return (
    <Screen title={t('crop.products.title')} actions={canEdit && <IconButton {...addAction} />} isScrollable={false}>
      <SearchField placeholder={t('common.search')} onSearch={setSearch} />
      <List
        query={query}
        items={products}
        separator="line"
        getKey={({ id }) => id}
        empty={
          search
            ? { picture: magnifyingGlass, title: t('common.noMatches') }
            : {
                picture: tulip,
                title: t('crop.products.empty'),
                message: t('crop.products.emptyHint'),
                action: canEdit ? addAction : undefined,
              }
        }
        renderItem={(product) => (
          <ListRow
            title={formatProductName(product)}
            subtitle={joinParts(product.botanicalName, product.sku)}
            leading={<ProductPicture productId={product.id} />}
            trailing={product.archivedAt && <Tag label={t('common.archived')} />}
            onPress={canEdit ? () => setEditor({ product }) : undefined}
          />
        )}
      />
      {editor && <ProductSheet product={editor.product} onClose={() => setEditor(undefined)} />}
    </Screen>
  );
}
