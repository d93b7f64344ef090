import magnifyingGlass from '@iconify-icons/fluent-emoji-flat/magnifying-glass-tilted-left';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { Card, List, Notice, SearchField, Tag, Text, useFormat, useIsNarrow } from '@/components/common';
import { formatProductName, ProductPicture, useStockPolling } from '@/components/crop';
import { api, createPagedQuery, type CommitmentSummary, type ProductAvailability } from '@/services/api';

import { Figure, getAvailabilityColor } from '../Figure';
import { useShortages } from '../useShortages';

const { usePages } = createPagedQuery(api.endpoints.listProductAvailability, ['Availability', 'Batches', 'Products']);

function ProductCard({ row, onPress }: { row: ProductAvailability; onPress: () => void }) {
  const { t } = useTranslation();
  const { formatWeekNumber } = useFormat();
  const isNarrow = useIsNarrow();
  const { product, available, nextIncrease, firstShortage } = row;
  return (
    <Card className="flex-row items-center gap-3" onPress={onPress}>
      {!isNarrow && <ProductPicture productId={product.id} size={48} />}
      <View className="flex-1 items-start gap-0.5">
        <Text variant="heading">{formatProductName(product)}</Text>
        {nextIncrease && (
          <Text variant="detail">
            {t('sales.availability.next', { qty: nextIncrease.available, week: formatWeekNumber(nextIncrease.week) })}
          </Text>
        )}
        {firstShortage && (
          <Tag
            tone="danger"
            label={t('sales.availability.short', {
              qty: -firstShortage.available,
              week: formatWeekNumber(firstShortage.week),
            })}
          />
        )}
      </View>
      <Figure value={available} color={getAvailabilityColor(available)} caption={t('sales.availability.now')} />
    </Card>
  );
}

function ShortageNotice({ shortages: [first, ...others] }: { shortages: CommitmentSummary[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatWeek } = useFormat();
  if (!first) return null;
  return others.length === 0 ? (
    <Notice
      tone="danger"
      title={t('sales.shortage.title', { qty: first.shortQty })}
      message={`${first.customerName}, ${formatWeek(first.week)}`}
      onPress={() => navigation.navigate('Commitment', { commitmentId: first.id })}
    />
  ) : (
    <Notice
      tone="danger"
      message={t('sales.shortage.several', { total: others.length + 1 })}
      onPress={() => navigation.navigate('CommitmentList', { isShort: true })}
    />
  );
}

export function AllProducts({ onSelect }: { onSelect: (productId: string) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [search, setSearch] = useState('');
  const query = usePages({ search }, useStockPolling());
  const shortages = useShortages();
  const selectProduct = (productId: string) => {
    Keyboard.dismiss();
    onSelect(productId);
  };
  const noProducts = {
    picture: pottedPlant,
    title: t('sales.availability.emptyTitle'),
    message: t('sales.availability.emptyMessage'),
    action: { label: t('sales.availability.addProduct'), onPress: () => navigation.navigate('Products') },
  };
  return (
    <>
      <SearchField placeholder={t('sales.availability.search')} onSearch={setSearch} />
      <List
        requiresConnection
        query={query}
        header={shortages.length > 0 && <ShortageNotice shortages={shortages} />}
        items={query.currentData}
        getKey={(row) => row.product.id}
        renderItem={(row) => <ProductCard row={row} onPress={() => selectProduct(row.product.id)} />}
        empty={
          search
            ? { picture: magnifyingGlass, title: t('common.noMatches'), message: t('sales.availability.noMatches') }
            : noProducts
        }
      />
    </>
  );
}
