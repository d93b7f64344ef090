import { useTranslation } from 'react-i18next';

import { ChipField, useFormat, WeekField } from '@/components/common';

import { buildWeekRange, formatWeekRange } from '../weeks';

export interface WeekSelection {
  fromWeek: string;
  weekCount: number;
}

interface WeekRangeFieldsProps {
  value: WeekSelection;
  weekCounts: number[];
  onChange: (value: WeekSelection) => void;
}

export function WeekRangeFields({ value, weekCounts, onChange }: WeekRangeFieldsProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <>
      <WeekField
        label={t('sales.availability.firstWeek')}
        value={value.fromWeek}
        onChange={(fromWeek) => onChange({ ...value, fromWeek })}
      />
      <ChipField
        label={t('sales.availability.weekCount')}
        hint={formatWeekRange(buildWeekRange(value.fromWeek, value.weekCount), format)}
        options={weekCounts.map((weekCount) => ({ value: weekCount, label: String(weekCount) }))}
        value={value.weekCount}
        onChange={(weekCount) => onChange({ ...value, weekCount })}
      />
    </>
  );
}
