import { useTranslation } from 'react-i18next';

import { ChipField, SectionHeader, useFormat, useToday } from '@/components/common';

import type { QuestionProps } from './useImport';

const NEAREST_YEAR = 0;

/** Says how each kind of ambiguous value was read, and offers the other readings. */
export function AmbiguityFields({ summary, options, onChange }: QuestionProps) {
  const { t } = useTranslation();
  const { formatDate, formatWeek } = useFormat();
  const currentYear = Number(useToday().slice(0, 4));
  const { date, number, week } = summary.ambiguities;
  if (!date && !number && !week) return null;
  const describeReading = (value: string, reading: string) => t('transfer.readings.readAs', { value, reading });
  return (
    <>
      <SectionHeader title={t('transfer.readings.title')} />
      {date && (
        <ChipField
          label={describeReading(date.value, formatDate(date.readAs, 'full'))}
          value={options.dateOrder ?? (summary.isMonthFirst ? 'monthFirst' : 'dayFirst')}
          options={[
            { value: 'dayFirst', label: t('transfer.readings.dayFirst') },
            { value: 'monthFirst', label: t('transfer.readings.monthFirst') },
          ]}
          onChange={(dateOrder) => onChange({ dateOrder })}
        />
      )}
      {number && (
        <ChipField
          // A formatted number could look just like the ambiguous one.
          label={describeReading(number.value, number.readAs)}
          value={options.readsDecimals ? 'decimals' : 'thousands'}
          options={[
            { value: 'thousands', label: t('transfer.readings.thousands') },
            { value: 'decimals', label: t('transfer.readings.decimals') },
          ]}
          onChange={(reading) => onChange({ readsDecimals: reading === 'decimals' })}
        />
      )}
      {week && (
        <ChipField
          label={describeReading(week.value, `${formatWeek(week.readAs)}, ${week.readAs.slice(0, 4)}`)}
          value={options.weekYear ?? NEAREST_YEAR}
          options={[
            { value: NEAREST_YEAR, label: t('transfer.readings.nearestYear') },
            ...[currentYear - 1, currentYear, currentYear + 1].map((year) => ({ value: year, label: String(year) })),
          ]}
          onChange={(year) => onChange({ weekYear: year === NEAREST_YEAR ? undefined : year })}
        />
      )}
    </>
  );
}
