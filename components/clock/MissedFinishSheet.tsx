import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  FormSheet,
  Notice,
  Sheet,
  showSuccess,
  useAction,
  useColleagues,
  useForm,
  useFormat,
} from '@/components/common';
import { combineDateAndTime, getDateInZone } from '@/utils/dates';
import { joinParts } from '@/utils/text';

import type { ClockPayload } from './clockEventKind';
import { buildEventTimeSchema, EventTimeFields, splitInstant } from './EventTimeFields';
import { useEnqueueClockEvent } from './useEnqueueClockEvent';

const SUGGESTED_SHIFT_MS = 8 * 3_600_000;

/** A shift that may lack its "out", with the scan that is being handled. */
export interface OpenShift extends Pick<ClockPayload, 'memberId' | 'code' | 'badgeId'> {
  startAt: string;
}

interface MissedFinishSheetProps {
  shift: OpenShift;
  onClose: () => void;
}

function FinishTimeSheet({ shift, subtitle, onClose }: MissedFinishSheetProps & { subtitle: string }) {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const enqueueEvent = useEnqueueClockEvent();
  const { startAt, ...scan } = shift;
  // The new shift starts when the question was answered, however long the typing takes.
  const [newStartAt] = useState(Date.now);
  const form = useForm({
    initialValues: splitInstant(Math.min(Date.parse(startAt) + SUGGESTED_SHIFT_MS, newStartAt), timeZone),
    schema: buildEventTimeSchema(timeZone, startAt),
    async onSubmit({ date, time }, clientId) {
      const at = combineDateAndTime(date, time, timeZone);
      await enqueueEvent({ clientId, kind: 'out', at, isTyped: true, memberId: shift.memberId });
      await enqueueEvent({ ...scan, kind: 'in', at: new Date(Math.max(newStartAt, Date.parse(at))).toISOString() });
      showSuccess(t('clock.state.in'));
      onClose();
    },
  });
  return (
    <FormSheet
      worksOffline
      title={t('clock.finish.timeTitle')}
      submitLabel={t('clock.finish.submit')}
      {...{ subtitle, form, onClose }}
    >
      <EventTimeFields form={form} timeLabel={t('clock.finish.time')} minimumDate={getDateInZone(startAt, timeZone)} />
      {!shift.memberId && <Notice tone="info" message={t('clock.typedTimeHint')} />}
    </FormSheet>
  );
}

export function MissedFinishSheet({ shift, onClose }: MissedFinishSheetProps) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const enqueueEvent = useEnqueueClockEvent();
  const [isStarting, setIsStarting] = useState(false);
  const { startAt, ...scan } = shift;
  const subtitle = joinParts(getName(shift.memberId), t('clock.inSince', { time: formatDateTime(startAt) }));
  const finishing = useAction(
    async () => {
      await enqueueEvent({ ...scan, kind: 'out' });
      showSuccess(t('clock.state.out'));
      onClose();
    },
    { showsErrorToast: false },
  );

  if (isStarting) return <FinishTimeSheet {...{ shift, subtitle, onClose }} />;
  return (
    <Sheet title={t('clock.finish.question')} subtitle={subtitle} onClose={onClose}>
      {finishing.errorMessage && <Notice tone="danger" message={finishing.errorMessage} />}
      <Button label={t('clock.finish.starting')} icon="login" onPress={() => setIsStarting(true)} />
      <Button
        label={t('clock.finish.finishing')}
        icon="logout"
        variant="outline"
        isLoading={finishing.isRunning}
        onPress={finishing.run}
      />
    </Sheet>
  );
}
