import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requiredText, showSuccess, useForm, useFormat, yup } from '@/components/common';
import { useCorrectClockEventsMutation, type ClockShift, type TimesheetDetail } from '@/services/api';

import { buildCorrection, countMinutesBetween, overlapsShifts, resolveShiftTimes, type ShiftTimes } from './shifts';

interface Values extends ShiftTimes {
  date?: string;
  reason: string;
}

/** The form that corrects `shift`, or adds one to the week. */
export function useShiftCorrection(detail: TimesheetDetail, shift?: ClockShift) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTime, timeZone } = useFormat();
  const [correctEvents] = useCorrectClockEventsMutation();
  const [outClientId] = useState(randomUUID);
  const otherShifts = detail.days.flatMap((day) => day.shifts).filter((other) => other !== shift);
  const resolveInstants = (values: Values) =>
    values.date ? resolveShiftTimes(values, values.date, timeZone, shift) : {};

  function findTimeError(values: Values): string | undefined {
    const instants = resolveInstants(values);
    const { startAt, finishAt } = instants;
    if ([startAt, finishAt].some((at) => at && Date.parse(at) > Date.now())) return t('hours.errors.future_date');
    if (startAt && finishAt && countMinutesBetween(startAt, finishAt) <= 0) return t('hours.finishBeforeStart');
    return overlapsShifts(instants, otherShifts) ? t('hours.overlap') : undefined;
  }

  const form = useForm<Values>({
    initialValues: {
      date: shift?.workDate,
      start: shift?.in && formatTime(shift.in.at),
      finish: shift?.out && formatTime(shift.out.at),
      reason: '',
    },
    schema: yup.object({
      date: yup.string().required(),
      start: yup.string().required(),
      finish: yup.string().test((_value, context) => {
        const message = findTimeError(context.parent as Values);
        return message ? context.createError({ message }) : true;
      }),
      reason: requiredText(500),
    }),
    onSubmit: async (values, clientId) => {
      const correction = buildCorrection(resolveInstants(values), { in: clientId, out: outClientId }, shift);
      const clockCorrectionInput = { ...correction, reason: values.reason };
      await correctEvents({ memberId: detail.timesheet.memberId, clockCorrectionInput }).unwrap();
      showSuccess(t('hours.timesCorrected'));
      navigation.goBack();
    },
  });
  return { form, instants: resolveInstants(form.values) };
}
