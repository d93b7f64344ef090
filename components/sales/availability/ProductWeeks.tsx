import calendar from '@iconify-icons/fluent-emoji-flat/calendar';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { BarChart, Button, Card, Icon, IconButton, List, Notice, Sheet, useFormat } from '@/components/common';
import { ProductField, useBatchSearch, useStockPolling } from '@/components/crop';
import { useGetAvailabilityQuery, type WeekAvailability } from '@/services/api';
import { useIsOnline } from '@/store';
import { getWeekNumber } from '@/utils/dates';

import { ProductHeading } from '../products';
import { buildWeekRange, formatWeekRange, useCurrentWeek } from '../weeks';
import { TableHeader, TableRow, useIsTableStacked } from './AvailabilityTable';
import { WeekRangeFields, type WeekSelection } from './WeekRangeFields';

const MIN_BAR_WIDTH = 40;
const CHARACTER_WIDTH = 8;

function AvailabilityChart({ rows }: { rows: WeekAvailability[] }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const bars = rows.map(({ week, available }) => ({
    label: t('sales.shortWeek', { number: getWeekNumber(week) }),
    value: available,
    valueLabel: formatNumber(available),
  }));
  const barWidth = Math.max(MIN_BAR_WIDTH, ...bars.map((bar) => bar.valueLabel.length * CHARACTER_WIDTH));
  return (
    <Card>
      <ScrollView horizontal contentContainerClassName="grow">
        <View className="grow" style={{ width: bars.length * barWidth }}>
          <BarChart bars={bars} />
        </View>
      </ScrollView>
    </Card>
  );
}

/** Explains the plants that the table leaves out. */
function UndatedStockNotice({ productId }: { productId: string }) {
  const { t } = useTranslation();
  const batches = useBatchSearch({ productId }).currentData ?? [];
  const qty = batches.reduce((total, batch) => total + (batch.readyWeek ? 0 : batch.quantity), 0);
  return qty > 0 && <Notice tone="info" message={t('sales.availability.undated', { qty })} />;
}

interface ProductWeeksProps {
  productId: string;
  onSelectProduct: (productId: string | undefined) => void;
}

export function ProductWeeks({ productId, onSelectProduct }: ProductWeeksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const format = useFormat();
  const [selection, setSelection] = useState<WeekSelection>({ fromWeek: useCurrentWeek(), weekCount: 6 });
  const [isChoosing, setIsChoosing] = useState(false);
  const range = buildWeekRange(selection.fromWeek, selection.weekCount);
  const query = useGetAvailabilityQuery({ productId, ...range }, useStockPolling());
  const rows = useIsOnline() && !query.error ? query.currentData : undefined;
  const isStacked = useIsTableStacked(rows ?? []);

  return (
    <>
      <View className="flex-row items-center gap-2">
        <Pressable
          role="button"
          accessibilityHint={t('sales.availability.allProducts')}
          className="-ml-2 min-h-12 flex-1 flex-row items-center active:opacity-70"
          onPress={() => onSelectProduct(undefined)}
        >
          <Icon name="chevron-left" color="muted" />
          <ProductHeading productId={productId} detail={formatWeekRange(range, format)} />
        </Pressable>
        <IconButton label={t('sales.availability.choose')} icon="tune-variant" onPress={() => setIsChoosing(true)} />
      </View>
      <List
        requiresConnection
        skeleton="detail"
        separator="line"
        query={query}
        items={rows}
        getKey={(row) => row.week}
        renderItem={(row) => (
          <TableRow
            row={row}
            isStacked={isStacked}
            onPress={() => navigation.navigate('AvailabilityWeek', { productId, week: row.week })}
          />
        )}
        empty={{ picture: calendar, title: t('common.noMatches') }}
        header={
          rows && (
            <>
              <UndatedStockNotice productId={productId} />
              <AvailabilityChart rows={rows} />
              <TableHeader isStacked={isStacked} />
            </>
          )
        }
        footer={
          <Button
            label={t('sales.forecast.edit')}
            icon="chart-timeline-variant"
            variant="outline"
            onPress={() => navigation.navigate('Forecast', { productId })}
          />
        }
      />
      {isChoosing && (
        <Sheet
          title={t('sales.availability.choose')}
          footer={<Button label={t('common.done')} onPress={() => setIsChoosing(false)} />}
          onClose={() => setIsChoosing(false)}
        >
          <ProductField label={t('sales.product')} value={productId} onChange={onSelectProduct} />
          <WeekRangeFields value={selection} weekCounts={[6, 12, 26, 52]} onChange={setSelection} />
        </Sheet>
      )}
    </>
  );
}
