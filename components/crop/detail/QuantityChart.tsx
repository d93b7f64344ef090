import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Card, colors, Text, useFormat, useNow, useToday } from '@/components/common';
import type { QuantityPoint } from '@/services/api';
import { getDateInZone } from '@/utils/dates';

const PLOT_WIDTH = 320;
const PLOT_HEIGHT = 64;
const TOP_MARGIN = 2;
/** Leaves room after the last step, so that a change of today is visible. */
const LAST_STEP_X = 304;

/** Returns the SVG path of a step line from the first point until `endTime`, on an axis that starts at 0. */
function buildStepPath(points: QuantityPoint[], endTime: number): string {
  const startTime = Date.parse(points[0]!.at);
  const maximum = Math.max(...points.map(({ quantity }) => quantity));
  let x = 0;
  const steps = points.map(({ at, quantity }, index) => {
    // An event that synced late is applied after ones with a later time, so x never runs backwards.
    x = Math.min(
      LAST_STEP_X,
      Math.max(x, (LAST_STEP_X * (Date.parse(at) - startTime)) / Math.max(1, endTime - startTime)),
    );
    const y = PLOT_HEIGHT - ((PLOT_HEIGHT - TOP_MARGIN) * quantity) / (maximum || 1);
    return index === 0 ? `M0 ${y}` : `H${x} V${y}`;
  });
  return `${steps.join(' ')} H${PLOT_WIDTH}`;
}

function ChartEnd({ quantity, date, className }: { quantity: number; date: string; className?: string }) {
  const { formatNumber } = useFormat();
  return (
    <View className={className}>
      <Text variant="label">{formatNumber(quantity)}</Text>
      <Text variant="caption">{date}</Text>
    </View>
  );
}

export function QuantityChart({ points }: { points: QuantityPoint[] }) {
  const { t } = useTranslation();
  const { formatDate, timeZone } = useFormat();
  const now = useNow();
  const today = useToday();
  if (points.length < 2 || getDateInZone(points[0]!.at, timeZone) === today) return null;
  const [first, last] = [points[0]!, points.at(-1)!];
  const line = buildStepPath(points, now);
  return (
    <Card className="gap-1.5">
      <View accessible role="img" aria-label={t('crop.detail.chart')}>
        <Svg width="100%" height={PLOT_HEIGHT} viewBox={`0 0 ${PLOT_WIDTH} ${PLOT_HEIGHT}`} preserveAspectRatio="none">
          <Path d={`${line} V${PLOT_HEIGHT} H0 Z`} fill={colors['success-soft']} />
          <Path d={line} fill="none" stroke={colors.primary} strokeWidth={2.5} strokeLinejoin="round" />
        </Svg>
      </View>
      <View className="flex-row justify-between">
        <ChartEnd quantity={first.quantity} date={formatDate(getDateInZone(first.at, timeZone))} />
        <ChartEnd quantity={last.quantity} date={t('common.today')} className="items-end" />
      </View>
    </Card>
  );
}
