import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, RowCard } from '@/components/common';

const CHUNK_SIZE = 20;

/** A card of rows inside a scrolling screen. A long one is revealed in chunks, because it is not virtualized. */
export function ChunkedRows<Item>({
  items,
  renderItem,
}: {
  items: Item[];
  renderItem: (item: Item, index: number) => ReactElement;
}) {
  const { t } = useTranslation();
  const [visibleCount, setVisibleCount] = useState(CHUNK_SIZE);
  return (
    <RowCard>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button label={t('sales.showMore')} variant="text" onPress={() => setVisibleCount(visibleCount + CHUNK_SIZE)} />
      )}
    </RowCard>
  );
}
