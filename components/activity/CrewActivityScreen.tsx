import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  FormScreen,
  MultiSelectField,
  Notice,
  showSuccess,
  useColleagues,
  useSupervisedOptions,
  type RouteProps,
} from '@/components/common';
import { useSafetyStatus } from '@/components/knowledge';
import { useActivityTypes } from '@/components/planner';
import { useListTeamAssignmentsQuery, type AssignmentDetail } from '@/services/api';
import { getFirstName } from '@/utils/text';

import { EntryCropFields, NoteField, PeriodFields, QuantityField, WorkFields } from './EntryFields';
import { suggestPeriod } from './periods';
import { useEntryForm } from './useEntryForm';
import { CACHED } from './useLoggedWork';
import { useRejectedEntry } from './useRejectedEntry';
import { useSaveEntry } from './useSaveEntry';

/** A supervisor logs one piece of work for several people, who share its quantity. */
export function CrewActivityScreen({ route: { params } }: RouteProps<{ memberIds: string[]; rejectedId?: string }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colleagues, getName } = useColleagues();
  const { getSafetyItemIds } = useActivityTypes();
  const { listUnacknowledged } = useSafetyStatus();
  const teamAssignments = useListTeamAssignmentsQuery(undefined, CACHED).data ?? [];
  const { rejectedDraft, discardRejected } = useRejectedEntry(params.rejectedId);
  const saveEntry = useSaveEntry();
  const form = useEntryForm(
    () => rejectedDraft ?? { memberIds: params.memberIds, period: suggestPeriod(Date.now(), 0) },
    async (payload) => {
      await saveEntry(payload);
      await discardRejected();
      navigation.goBack();
      showSuccess(t('activity.logged'));
    },
  );
  const { memberIds, activityTypeId } = form.values;
  const peopleOptions = useSupervisedOptions(memberIds);
  const requiredIds = getSafetyItemIds(activityTypeId);
  // A deactivated member cannot be briefed. The server flags their entry if an acknowledgement is missing.
  const deactivatedIds = new Set(colleagues.filter(({ active }) => !active).map(({ id }) => id));
  const unbriefedIds = memberIds.filter(
    (memberId) => !deactivatedIds.has(memberId) && listUnacknowledged(requiredIds, memberId).length > 0,
  );
  const needsBriefing = unbriefedIds.length > 0;

  function applyAssignment(assignment: AssignmentDetail) {
    if (memberIds.length === 0) form.setValue('memberIds', assignment.memberIds);
    form.applyPlannedPeriod(assignment);
  }

  function openBriefing() {
    const items = unbriefedIds.flatMap((memberId) => listUnacknowledged(requiredIds, memberId));
    navigation.navigate('CrewBriefing', { memberIds: unbriefedIds, itemIds: [...new Set(items.map(({ id }) => id))] });
    return Promise.resolve();
  }

  return (
    <FormScreen
      worksOffline
      title={t('activity.crew.title')}
      form={{ ...form, submit: needsBriefing ? openBriefing : form.submit }}
      submitLabel={needsBriefing ? t('activity.crew.briefFirst') : undefined}
    >
      <MultiSelectField
        label={t('planner.people')}
        icon="account-multiple-outline"
        options={peopleOptions}
        {...form.getField('memberIds')}
      />
      <WorkFields
        form={form}
        date={form.values.date}
        assignments={teamAssignments.filter(
          (assignment) => memberIds.length === 0 || assignment.memberIds.some((id) => memberIds.includes(id)),
        )}
        onSelectAssignment={applyAssignment}
      />
      {needsBriefing && (
        <Notice
          icon="shield-alert"
          message={t('planner.warnings.safety', {
            count: unbriefedIds.length,
            names: unbriefedIds.map((memberId) => getFirstName(getName(memberId))).join(', '),
          })}
          onPress={openBriefing}
        />
      )}
      <QuantityField form={form} />
      <PeriodFields form={form} />
      <EntryCropFields form={form} />
      <NoteField form={form} />
    </FormScreen>
  );
}
