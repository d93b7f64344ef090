import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow, DateField, FormSheet, useForm, useFormat, useToday } from '@/components/common';
import { addDays, getStartOfWeek } from '@/utils/dates';

const WEEK_COUNTS = [4, 8, 52];
const MONDAY = 1;

export interface Period {
  from: string;
  to: string;
}

export interface PeriodState {
  period: Period;
  setPeriod: (period: Period) => void;
}

/** This ISO week so far, and the whole weeks before it. */
function getRecentWeeks(today: string, weekCount: number): Period {
  return { from: addDays(getStartOfWeek(today, MONDAY), -7 * (weekCount - 1)), to: today };
}

export function usePeriod(): PeriodState {
  const [period, setPeriod] = useState(getRecentWeeks(useToday(), 8));
  return { period, setPeriod };
}

/** The period with its years, which a report of 52 weeks needs. */
export function usePeriodText({ from, to }: Period): string {
  const { formatDate } = useFormat();
  return `${formatDate(from, 'full')} – ${formatDate(to, 'full')}`;
}

function PeriodSheet({ period, setPeriod, onClose }: PeriodState & { onClose: () => void }) {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: period,
    onSubmit: (values) => {
      setPeriod(values);
      return Promise.resolve(onClose());
    },
  });
  return (
    <FormSheet
      worksOffline
      title={t('reports.otherDates')}
      submitLabel={t('common.done')}
      form={form}
      onClose={onClose}
    >
      <DateField label={t('common.from')} maximumDate={form.values.to} {...form.getField('from')} />
      <DateField label={t('common.to')} minimumDate={form.values.from} {...form.getField('to')} />
    </FormSheet>
  );
}

export function PeriodChips({ period, setPeriod }: PeriodState) {
  const { t } = useTranslation();
  const { formatDateRange } = useFormat();
  const today = useToday();
  const [isChoosing, setIsChoosing] = useState(false);
  const selectedCount = WEEK_COUNTS.find(
    (count) => period.to === today && period.from === getRecentWeeks(today, count).from,
  );
  return (
    <>
      <ChipRow>
        {WEEK_COUNTS.map((count) => (
          <Chip
            key={count}
            role="radio"
            label={t('reports.weekCount', { count })}
            isSelected={count === selectedCount}
            onPress={() => setPeriod(getRecentWeeks(today, count))}
          />
        ))}
        <Chip
          label={selectedCount ? t('reports.otherDates') : formatDateRange(period.from, period.to)}
          isSelected={!selectedCount}
          trailingIcon="chevron-down"
          onPress={() => setIsChoosing(true)}
        />
      </ChipRow>
      {isChoosing && <PeriodSheet period={period} setPeriod={setPeriod} onClose={() => setIsChoosing(false)} />}
    </>
  );
}
