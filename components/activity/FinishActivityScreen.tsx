import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, ConfirmSheet, FormScreen, IconButton, showSuccess, type RouteProps } from '@/components/common';
import { WorkHeading } from '@/components/planner';
import { useProfile } from '@/store';

import { EntryCropFields, NoteField, PeriodFields, QuantityField } from './EntryFields';
import { floorToMinute, MINUTE_MS } from './periods';
import { useRunningActivity, type RunningActivity } from './runningActivity';
import { useEntryForm } from './useEntryForm';
import { useSafetyCheck } from './useSafetyCheck';
import { useSaveEntry } from './useSaveEntry';

/** Turns the running activity into an entry. The timer keeps running until the entry is stored. */
export function FinishActivityScreen({ route }: RouteProps<{ running: RunningActivity }>) {
  const { running } = route.params;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useProfile();
  const { storeRunning } = useRunningActivity();
  const saveEntry = useSaveEntry();
  const safety = useSafetyCheck(running.activityTypeId);
  const [isDiscarding, setIsDiscarding] = useState(false);

  async function stopTimer() {
    await storeRunning(undefined);
    navigation.goBack();
  }

  const form = useEntryForm(
    () => {
      const start = Date.parse(running.start);
      const end = Math.max(floorToMinute(Date.now()), start + MINUTE_MS);
      return { ...running, memberIds: [member.id], period: { start, end } };
    },
    async (payload) => {
      await saveEntry({ ...payload, input: { ...payload.input, clientId: running.clientId } });
      await stopTimer();
      showSuccess(t('activity.logged'));
    },
  );

  return (
    <FormScreen
      worksOffline
      title={t('activity.finishTitle')}
      form={{
        ...form,
        submit: () => Promise.resolve(safety.openItems(form.submit)),
        hasUnsavedInput: () => !isDiscarding && form.hasUnsavedInput(),
      }}
      actions={
        <IconButton
          label={t('activity.discard.action')}
          icon="trash-can-outline"
          onPress={() => setIsDiscarding(true)}
        />
      }
    >
      <Card>
        <WorkHeading activityTypeId={running.activityTypeId} subtitle={running.cropLabel} />
      </Card>
      <QuantityField form={form} />
      <PeriodFields form={form} />
      <EntryCropFields form={form} />
      <NoteField form={form} />
      {safety.gate}
      {isDiscarding && (
        <ConfirmSheet
          isDestructive
          title={t('activity.discard.title')}
          message={t('activity.discard.message')}
          confirmLabel={t('common.discard')}
          onConfirm={stopTimer}
          onClose={() => setIsDiscarding(false)}
        />
      )}
    </FormScreen>
  );
}
