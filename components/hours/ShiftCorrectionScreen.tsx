import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Avatar,
  Chip,
  ChipField,
  FormScreen,
  ListRow,
  Notice,
  QueryView,
  Screen,
  TextField,
  TimeField,
  useColleagues,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useGetTimesheetQuery, type TimesheetDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { countMinutesBetween, endsOnLaterDate, getShiftId } from './shifts';
import { useDayOptions } from './useDayOptions';
import { useShiftCorrection } from './useShiftCorrection';
import { useShiftFormat } from './useShiftFormat';
import { useWeekFormat } from './useWeekFormat';

function CorrectionForm({ title, detail, shiftId }: { title: string; detail: TimesheetDetail; shiftId?: string }) {
  const { t } = useTranslation();
  const { formatDate, formatDuration, timeZone } = useFormat();
  const { formatShiftTimes } = useShiftFormat();
  const { formatWeekDates } = useWeekFormat();
  const name = useColleagues().getName(detail.timesheet.memberId);
  // A refetch must not replace the events that the form is about to void.
  const [initialDetail] = useState(detail);
  const shift = initialDetail.days.flatMap((day) => day.shifts).find((candidate) => getShiftId(candidate) === shiftId);
  const dayOptions = useDayOptions(detail.days);
  const { form, instants } = useShiftCorrection(initialDetail, shift);
  const minutes = instants.startAt && instants.finishAt ? countMinutesBetween(instants.startAt, instants.finishAt) : 0;
  const reasons = [t('hours.reasons.forgot'), t('hours.reasons.wrongTime'), t('hours.reasons.phone')];
  return (
    <FormScreen title={title} form={form}>
      <ListRow
        leading={<Avatar name={name} size={48} />}
        title={name}
        subtitle={
          shift
            ? joinParts(formatDate(shift.workDate, 'weekdayShort'), formatShiftTimes(shift))
            : formatWeekDates(detail.timesheet.weekStart)
        }
      />
      {!shift && <ChipField label={t('hours.day')} options={dayOptions} {...form.getField('date')} />}
      <TimeField label={t('hours.start')} {...form.getField('start')} />
      <TimeField label={t('hours.finish')} {...form.getField('finish')} />
      {minutes > 0 && (
        <Notice
          tone={endsOnLaterDate(instants, timeZone) ? 'warning' : 'success'}
          icon="timer-outline"
          message={joinParts(
            t('hours.shiftLength', { duration: formatDuration(minutes) }),
            endsOnLaterDate(instants, timeZone) && t('hours.spansMidnight'),
          )}
        />
      )}
      <TextField label={t('common.reason')} hint={t('hours.correctionHint')} {...form.getField('reason')} />
      <View className="flex-row flex-wrap gap-2">
        {reasons.map((reason) => (
          <Chip
            key={reason}
            label={reason}
            isSelected={form.values.reason === reason}
            onPress={() => form.setValue('reason', reason)}
          />
        ))}
      </View>
    </FormScreen>
  );
}

/** Without `shiftId` it adds a shift to the week. */
export function ShiftCorrectionScreen({
  route,
}: RouteProps<{ memberId: string; weekStart: string; shiftId?: string }>) {
  const { t } = useTranslation();
  const { memberId, weekStart, shiftId } = route.params;
  const query = useGetTimesheetQuery({ memberId, weekStart });
  const title = shiftId ? t('hours.correctTimes') : t('hours.addShift');
  if (query.currentData) return <CorrectionForm title={title} detail={query.currentData} shiftId={shiftId} />;
  return (
    <Screen title={title}>
      <QueryView query={query} skeleton="detail">
        {() => null}
      </QueryView>
    </Screen>
  );
}
