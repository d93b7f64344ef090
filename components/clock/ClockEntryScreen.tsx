import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  Notice,
  SegmentedControl,
  showSuccess,
  useColleagues,
  useForm,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { translateProblem } from '@/i18n';
import type { OutboxEntry } from '@/services/outbox';
import { useFailedEntry } from '@/store';
import { combineDateAndTime } from '@/utils/dates';

import { clockEventKind, type ClockPayload } from './clockEventKind';
import { buildEventTimeSchema, EventTimeFields, splitInstant } from './EventTimeFields';
import { useEnqueueClockEvent } from './useEnqueueClockEvent';

function ClockEntryForm({ entry: { payload, failure } }: { entry: OutboxEntry<ClockPayload> }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useFormat();
  const { getName } = useColleagues();
  const enqueueEvent = useEnqueueClockEvent();
  const [kind, setKind] = useState(payload.kind);
  const { clientId, memberId } = payload;
  const initialValues = splitInstant(payload.at, timeZone);
  const form = useForm({
    initialValues,
    schema: buildEventTimeSchema(timeZone),
    async onSubmit({ date, time }) {
      const isTimeChanged = date !== initialValues.date || time !== initialValues.time;
      const at = isTimeChanged ? combineDateAndTime(date, time, timeZone) : payload.at;
      // Without its code or badge, the edited event is manual.
      await enqueueEvent({ clientId, memberId, kind, at, isTyped: isTimeChanged || payload.isTyped });
      showSuccess(t('common.saved'));
      navigation.goBack();
    },
  });
  return (
    <FormScreen
      worksOffline
      title={getName(memberId) || t('clock.edit.title')}
      submitLabel={t('clock.edit.submit')}
      form={form}
    >
      {failure && <Notice tone="danger" message={translateProblem(failure)} />}
      <SegmentedControl
        options={(['in', 'out'] as const).map((value) => ({ value, label: t(`clock.action.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
      <EventTimeFields form={form} timeLabel={t('clock.edit.time')} />
      <Notice tone="info" message={t('clock.edit.hint')} />
    </FormScreen>
  );
}

/** Edits and resends an event that the server rejected. */
export function ClockEntryScreen({ route }: RouteProps<{ clientId: string }>) {
  // Resending removes the entry from the failed ones while this screen is still visible.
  const [entry] = useState(useFailedEntry(clockEventKind, route.params.clientId));
  return entry ? <ClockEntryForm entry={entry} /> : null;
}
