import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text, useFormat } from '@/components/common';
import type { WeekAvailability } from '@/services/api';
import { getWeekNumber } from '@/utils/dates';

import { getAvailabilityColor } from '../Figure';

const INPUT_COLUMNS = ['forecast', 'physical', 'reserved', 'ordered'] as const;
const COLUMNS = [...INPUT_COLUMNS, 'available'] as const;
/** The gutters and the week column. */
const FIXED_WIDTH = 76;
const MIN_COLUMN_WIDTH = 56;
const CHARACTER_WIDTH = 9.5;

/** Reports whether five figures are too wide for one line, so that the available one needs a line of its own. */
export function useIsTableStacked(rows: WeekAvailability[]): boolean {
  const { width, fontScale } = useWindowDimensions();
  const { formatNumber } = useFormat();
  const textWidths = rows.flatMap((row) => COLUMNS.map((column) => formatNumber(row[column]).length * CHARACTER_WIDTH));
  return FIXED_WIDTH + COLUMNS.length * Math.max(MIN_COLUMN_WIDTH, ...textWidths) * fontScale > width;
}

export function TableHeader({ isStacked }: { isStacked: boolean }) {
  const { t } = useTranslation();
  return (
    <View className="-mb-3 flex-row border-b border-border pb-2">
      {!isStacked && (
        <Text variant="tab" color="muted" className="w-9">
          {t('sales.columns.week')}
        </Text>
      )}
      {(isStacked ? INPUT_COLUMNS : COLUMNS).map((column) => (
        <Text key={column} variant="tab" color="muted" className="flex-1 text-right">
          {t(`sales.columns.${column}`)}
        </Text>
      ))}
    </View>
  );
}

interface TableRowProps {
  row: WeekAvailability;
  isStacked: boolean;
  onPress: () => void;
}

export function TableRow({ row, isStacked, onPress }: TableRowProps) {
  const { t } = useTranslation();
  const { formatNumber, formatWeek, formatWeekStart } = useFormat();
  const heldText = row.otherWeekDemand > 0 ? t('sales.availability.afterHeld', { qty: row.otherWeekDemand }) : '';
  const figureLabels = COLUMNS.map((column) => `${t(`sales.columns.${column}`)} ${formatNumber(row[column])}`);
  const inputFigures = INPUT_COLUMNS.map((column) => (
    <Text key={column} isTabular color={row[column] === 0 ? 'muted' : 'ink'} className="flex-1 text-right">
      {formatNumber(row[column])}
    </Text>
  ));
  const availableFigure = (
    <Text isTabular variant="heading" color={getAvailabilityColor(row.available)} className="flex-1 text-right">
      {isStacked
        ? t('sales.availability.available', { qty: formatNumber(row.available) })
        : formatNumber(row.available)}
    </Text>
  );
  return (
    <Pressable
      role="button"
      aria-label={[formatWeek(row.week), ...figureLabels, heldText].filter(Boolean).join(', ')}
      className={`-mx-2 min-h-12 px-2 py-1.5 active:opacity-70 ${row.available < 0 ? 'bg-danger-soft' : ''}`}
      onPress={onPress}
    >
      <View className="flex-row items-center">
        <Text variant="heading" className="min-w-9">
          {isStacked ? formatWeek(row.week) : getWeekNumber(row.week)}
        </Text>
        {!isStacked && inputFigures}
        {availableFigure}
      </View>
      {isStacked && <View className="flex-row">{inputFigures}</View>}
      <View className="flex-row gap-2">
        <Text variant="caption">{formatWeekStart(row.week)}</Text>
        <Text variant="caption" className="flex-1 text-right">
          {heldText}
        </Text>
      </View>
    </Pressable>
  );
}
