import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSheet, Notice, NumberField, TextField, useForm, useFormat, yup } from '@/components/common';
import type { TimesheetDetail } from '@/services/api';

const HOURS_PER_WEEK = 168;

interface ApprovedHoursSheetProps {
  detail: TimesheetDetail;
  onApprove: (approvedMin: number, reason: string) => Promise<void>;
  onClose: () => void;
}

/** Takes hours and minutes apart, because decimal hours cannot name every minute exactly. */
export function ApprovedHoursSheet({ detail, onApprove, onClose }: ApprovedHoursSheetProps) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { recordedMin, approvedMin: initialMin = recordedMin } = detail.timesheet;
  const sumMinutes = (hours = 0, minutes = 0) => hours * 60 + minutes;
  const form = useForm<{ hours?: number; minutes?: number; reason: string }>({
    initialValues: { hours: Math.floor(initialMin / 60), minutes: initialMin % 60, reason: '' },
    schema: yup.object({
      hours: yup
        .number()
        .required()
        .integer()
        .min(0)
        .max(HOURS_PER_WEEK - 1),
      minutes: yup.number().integer().min(0).max(59),
      reason: yup
        .string()
        .trim()
        .max(500)
        .when(['hours', 'minutes'], ([hours, minutes]: (number | undefined)[], schema) =>
          sumMinutes(hours, minutes) === recordedMin ? schema : schema.required(),
        ),
    }),
    onSubmit: async ({ hours, minutes, reason }) => {
      await onApprove(sumMinutes(hours, minutes), reason);
      onClose();
    },
  });
  const bankedMin = sumMinutes(form.values.hours, form.values.minutes) - (detail.contractMin ?? Infinity);
  return (
    <FormSheet
      title={t('hours.changeHours')}
      subtitle={t('hours.recordedDuration', { duration: formatDuration(recordedMin) })}
      submitLabel={t('hours.approve')}
      form={form}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <NumberField className="flex-1" label={t('hours.hoursField')} {...form.getField('hours')} />
        <NumberField className="flex-1" label={t('hours.minutesField')} {...form.getField('minutes')} />
      </View>
      <TextField label={t('common.reason')} hint={t('hours.reasonHint')} {...form.getField('reason')} />
      {bankedMin > 0 && <Notice tone="info" message={t('hours.willBank', { duration: formatDuration(bankedMin) })} />}
    </FormSheet>
  );
}
