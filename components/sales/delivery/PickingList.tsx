import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, ListRow, SectionHeader, Tag, useAction } from '@/components/common';
import { useDescribeRestriction, useProducts } from '@/components/crop';
import type { PickingLine } from '@/services/api';
import { joinParts } from '@/utils/text';

import { ChunkedRows } from '../ChunkedRows';
import { Figure } from '../Figure';
import type { DeliveryTerms } from './DeliveryHeading';
import { useDeliveryDocuments } from './useDeliveryDocuments';

/** What to know before fetching a line's plants. */
export function PickingWarnings({ line, className = '' }: { line: PickingLine; className?: string }) {
  const { t } = useTranslation();
  const restriction = useDescribeRestriction()(line.locationId);
  if (!restriction && !line.isLate) return null;
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${className}`}>
      {restriction && <Tag tone="danger" icon="hand-back-right-outline" label={restriction} />}
      {line.isLate && <Tag tone="warning" label={t('sales.assign.late')} />}
    </View>
  );
}

export function PickingList({ terms, lines }: { terms: DeliveryTerms; lines: PickingLine[] }) {
  const { t } = useTranslation();
  const { getProductName } = useProducts();
  const { sharePickingList } = useDeliveryDocuments();
  const sharing = useAction(() => sharePickingList(terms, lines));
  if (lines.length === 0) return null;
  return (
    <>
      <SectionHeader title={t('sales.delivery.pickingList')} />
      <ChunkedRows
        items={lines}
        renderItem={(line) => (
          <View key={line.commitmentId + line.batchId}>
            <ListRow
              title={line.locationName}
              subtitle={joinParts(getProductName(line.productId), line.batchCode)}
              trailing={<Figure value={line.qty} />}
            />
            <PickingWarnings line={line} className="-mt-1 pb-2.5" />
          </View>
        )}
      />
      <Button
        label={t('sales.delivery.sharePickingList')}
        icon="file-pdf-box"
        variant="outline"
        isLoading={sharing.isRunning}
        onPress={sharing.run}
      />
    </>
  );
}
