import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { BarChart, ChipField, List, useFormat, useIsNarrow } from '@/components/common';
import { useGetStockChangeReportQuery } from '@/services/api';

import { PeriodChips, usePeriodText, type PeriodState } from './PeriodChips';
import { RankedRow, TotalCard } from './ReportParts';
import { buildWeekBars } from './weekBars';

const GROUPINGS = ['reason', 'product', 'location'] as const;

export function StockChangeReport({ kind, ...periodState }: PeriodState & { kind: 'loss' | 'adjust' }) {
  const { t } = useTranslation();
  const { formatNumber, formatCompactNumber, formatSignedNumber } = useFormat();
  const isNarrow = useIsNarrow();
  const [groupBy, setGroupBy] = useState<(typeof GROUPINGS)[number]>('reason');
  const { from, to } = periodState.period;
  const periodText = usePeriodText(periodState.period);
  const query = useGetStockChangeReportQuery({ kind, groupBy, from, to });
  const report = query.currentData;
  // Losses are always negative, so they are shown as plain amounts.
  const sign = kind === 'loss' ? -1 : 1;
  const formatDelta = (delta: number) => (kind === 'loss' ? formatNumber(-delta) : formatSignedNumber(delta));

  return (
    <List
      requiresConnection
      query={query}
      items={report?.groups}
      separator="line"
      getKey={({ label, delta }) => `${label}:${delta}`}
      header={
        <>
          <PeriodChips {...periodState} />
          {report && report.groups.length > 0 && (
            <>
              <TotalCard
                figure={formatDelta(report.delta)}
                caption={t(`reports.totals.${kind}`, { period: periodText })}
              >
                <BarChart
                  bars={buildWeekBars(report.weeks, isNarrow).map(({ weekNumbers, delta }) => ({
                    label: t('reports.shortWeek', { number: weekNumbers }),
                    value: sign * delta,
                    valueLabel: formatCompactNumber(sign * delta),
                  }))}
                />
              </TotalCard>
              <ChipField
                label={t('reports.groupBy')}
                value={groupBy}
                onChange={setGroupBy}
                options={GROUPINGS.map((value) => ({ value, label: t(`reports.groupings.${value}`) }))}
              />
            </>
          )}
        </>
      }
      empty={{ picture: seedling, title: t(`reports.empty.${kind}`), message: t('reports.tryLongerPeriod') }}
      renderItem={({ label, delta, eventCount }) => (
        <RankedRow
          label={label}
          detail={t('reports.recordCount', { count: eventCount })}
          figure={formatDelta(delta)}
          value={delta}
          largestValue={report?.groups[0]?.delta ?? 0}
        />
      )}
    />
  );
}
