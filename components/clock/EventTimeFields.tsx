import { useTranslation } from 'react-i18next';

import { DateField, TimeField, useToday, yup, type Form } from '@/components/common';
import { t } from '@/i18n';
import { combineDateAndTime, getDateInZone, getTimeInZone, type Instant } from '@/utils/dates';

export interface EventTime {
  date: string;
  time: string;
}

export function splitInstant(instant: Instant, timeZone: string): EventTime {
  return { date: getDateInZone(instant, timeZone), time: getTimeInZone(instant, timeZone) };
}

/** The time must be in the past, and after `shiftStart` when that is given. */
export function buildEventTimeSchema(timeZone: string, shiftStart?: string) {
  return yup.object({
    time: yup.string().test('range', (time = '', { parent, createError }) => {
      const instant = Date.parse(combineDateAndTime((parent as EventTime).date, time, timeZone));
      if (instant > Date.now()) return createError({ message: t('clock.errors.future_time') });
      return !shiftStart || instant > Date.parse(shiftStart) || createError({ message: t('clock.finish.tooEarly') });
    }),
  });
}

interface EventTimeFieldsProps {
  form: Form<EventTime>;
  timeLabel: string;
  minimumDate?: string;
}

export function EventTimeFields({ form, timeLabel, minimumDate }: EventTimeFieldsProps) {
  const dateLabel = useTranslation().t('common.date');
  const today = useToday();
  return (
    <>
      <DateField label={dateLabel} minimumDate={minimumDate} maximumDate={today} {...form.getField('date')} />
      <TimeField label={timeLabel} {...form.getField('time')} />
    </>
  );
}
