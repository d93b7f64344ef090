import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  Notice,
  SegmentedControl,
  showSuccess,
  useFormat,
  useToday,
  type RouteProps,
} from '@/components/common';
import { useGetScheduleQuery } from '@/services/api';
import { useProfile } from '@/store';

import { AssignmentCard } from './AssignmentCard';
import { EntryCropFields, EntryRestriction, NoteField, PeriodFields, QuantityField, WorkFields } from './EntryFields';
import type { ActivityPayload } from './outboxKind';
import { floorToMinute, getPlannedPeriod, suggestPeriod } from './periods';
import { RunningCard } from './RunningCard';
import { useRunningActivity } from './runningActivity';
import { toWork, useEntryForm } from './useEntryForm';
import { CACHED, useLoggedWork } from './useLoggedWork';
import { useRejectedEntry } from './useRejectedEntry';
import { useSafetyCheck } from './useSafetyCheck';
import { useSaveEntry } from './useSaveEntry';

type Mode = 'start' | 'record';

/** Starts a timer for planned or unplanned work, or records work that is already done. */
export function ActivityLogScreen({ route: { params } }: RouteProps<{ assignmentId?: string; rejectedId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { timeZone } = useFormat();
  const today = useToday();
  const { member } = useProfile();
  const assignments = useGetScheduleQuery(undefined, CACHED).data?.assignments ?? [];
  const assignment = assignments.find(({ id }) => id === params.assignmentId);
  const { loggedUntil } = useLoggedWork();
  const { running, storeRunning } = useRunningActivity();
  const { rejectedDraft, discardRejected } = useRejectedEntry(params.rejectedId);
  const saveEntry = useSaveEntry();
  const [mode, setMode] = useState<Mode>(params.rejectedId ? 'record' : 'start');
  const isStarting = mode === 'start';

  async function startTimer({ input, cropLabel }: ActivityPayload) {
    const { clientId, activityTypeId, assignmentId, batchId, locationId } = input;
    // An entry finished within its first minute ends in the future.
    const start = new Date(Math.max(floorToMinute(Date.now()), loggedUntil)).toISOString();
    await storeRunning({ clientId, activityTypeId, assignmentId, batchId, locationId, cropLabel, start });
  }

  const form = useEntryForm(
    () =>
      rejectedDraft ?? {
        ...toWork(assignment),
        memberIds: [member.id],
        period: suggestPeriod(
          running ? Date.parse(running.start) : Date.now(),
          loggedUntil,
          assignment && getPlannedPeriod(assignment, timeZone),
        ),
      },
    async (payload) => {
      await (isStarting ? startTimer(payload) : saveEntry(payload));
      await discardRejected();
      navigation.goBack();
      showSuccess(isStarting ? t('activity.started') : t('activity.logged'));
    },
  );
  const safety = useSafetyCheck(form.values.activityTypeId);
  const isBusy = isStarting && running !== undefined && !form.isSubmitting;
  const finishRunning = () => running && navigation.navigate('FinishActivity', { running });
  const submit = () => Promise.resolve(isBusy ? finishRunning() : safety.openItems(form.submit));
  const startLabel = isBusy ? t('activity.finishFirst') : t('activity.start');

  return (
    <FormScreen
      worksOffline
      title={t('activity.title')}
      form={{ ...form, submit }}
      submitLabel={isStarting ? startLabel : undefined}
    >
      {assignment && <AssignmentCard isExpanded assignment={assignment} />}
      <EntryRestriction form={form} />
      {!params.rejectedId && (
        <SegmentedControl
          value={mode}
          onChange={setMode}
          options={[
            { value: 'start', label: t('activity.modes.start') },
            { value: 'record', label: t('activity.modes.record') },
          ]}
        />
      )}
      {isBusy && <RunningCard running={running} />}
      {!assignment && (
        <WorkFields
          form={form}
          assignments={assignments}
          date={isStarting ? today : form.values.date}
          onSelectAssignment={(selected) => form.applyPlannedPeriod(selected, loggedUntil)}
        />
      )}
      {safety.isRequired && (
        <Notice icon="shield-alert" message={t('activity.safetyFirst')} onPress={() => safety.openItems()} />
      )}
      {!isStarting && (
        <>
          <QuantityField form={form} />
          <PeriodFields form={form} />
        </>
      )}
      <EntryCropFields form={form} />
      {!isStarting && <NoteField form={form} />}
      {safety.gate}
    </FormScreen>
  );
}
