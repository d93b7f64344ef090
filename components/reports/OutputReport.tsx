import stopwatch from '@iconify-icons/fluent-emoji-flat/stopwatch';
import { useTranslation } from 'react-i18next';

import { ArtDisc, getPicture, List, useFormat } from '@/components/common';
import { useGetOutputReportQuery } from '@/services/api';
import { joinParts } from '@/utils/text';

import { PeriodChips, usePeriodText, type PeriodState } from './PeriodChips';
import { RankedRow, TotalCard } from './ReportParts';

export function OutputReport(periodState: PeriodState) {
  const { t } = useTranslation();
  const { formatNumber, formatDuration, pickText } = useFormat();
  const { from, to } = periodState.period;
  const periodText = usePeriodText(periodState.period);
  const query = useGetOutputReportQuery({ from, to });
  const outputs = query.currentData ?? [];
  const totalMinutes = outputs.reduce((sum, output) => sum + output.minutes, 0);
  return (
    <List
      requiresConnection
      query={query}
      items={outputs}
      separator="line"
      getKey={(output) => output.activityTypeId}
      header={
        <>
          <PeriodChips {...periodState} />
          {totalMinutes > 0 && (
            <TotalCard
              figure={formatDuration(totalMinutes)}
              caption={t('reports.totals.output', { period: periodText })}
            />
          )}
        </>
      }
      empty={{ picture: stopwatch, title: t('reports.empty.output'), message: t('reports.tryLongerPeriod') }}
      renderItem={({ name, unit, iconName, minutes, qty, qtyPerHour }) => (
        <RankedRow
          leading={<ArtDisc picture={getPicture(iconName)} />}
          label={pickText(name)}
          figure={formatDuration(minutes)}
          detail={joinParts(
            qty > 0 && `${formatNumber(Math.round(qty))} ${pickText(unit)}`,
            qtyPerHour !== undefined &&
              t('reports.perHour', { rate: formatNumber(qtyPerHour < 10 ? qtyPerHour : Math.round(qtyPerHour)) }),
          )}
          value={minutes}
          largestValue={outputs[0]?.minutes ?? 0}
        />
      )}
    />
  );
}
