import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  Columns,
  Field,
  FormScreen,
  IconButton,
  Notice,
  NumberField,
  SelectField,
  Text,
  TextField,
  TimeField,
  useAreas,
  useFormat,
  type RouteProps,
} from '@/components/common';
import { useGetDayPlanQuery, type Crew, type PlannedAssignment } from '@/services/api';
import { joinParts } from '@/utils/text';

import { AssignmentRow } from './AssignmentRow';
import { CropFields } from './CropFields';
import { DurationField } from './DurationField';
import { PeopleField } from './PeopleField';
import { RemovalSheet } from './RemovalSheet';
import { suggestStart } from './suggestStart';
import { useActivityTypes } from './useActivityTypes';
import { useAssignmentForm } from './useAssignmentForm';
import { useCrews } from './useCrews';
import type { PlanKey } from './usePlanActions';
import { useWarningText } from './useWarningText';

type Params = PlanKey & { assignment?: PlannedAssignment; memberId?: string };

function AssignmentForm({
  assignment,
  memberId,
  onReplace,
  ...planKey
}: Params & { onReplace: (assignment: PlannedAssignment) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const { getAreaName } = useAreas();
  const { listOptions, getUnit } = useActivityTypes();
  const getWarningText = useWarningText();
  const crews = useCrews().crews.filter((crew) => crew.memberIds.length > 0);
  const plan = useGetDayPlanQuery(planKey, { refetchOnMountOrArgChange: false }).currentData;
  const { form, baseRevision, setBaseRevision } = useAssignmentForm(planKey, assignment, memberId);
  const [isRemoving, setIsRemoving] = useState(false);
  const [isStartChosen, setIsStartChosen] = useState(assignment !== undefined);
  const { activityTypeId, crewId } = form.values;
  const unit = getUnit(activityTypeId);
  const isPublished = plan?.status === 'published';
  const latest = plan?.assignments.find(({ id }) => id === assignment?.id);
  const hasConflict = latest !== undefined && latest.revision !== baseRevision && !form.isSubmitting;

  function assignPeople(memberIds: string[], crew: Crew | undefined) {
    form.setValue('memberIds', memberIds);
    form.setValue('crewId', crew?.memberIds.some((id) => memberIds.includes(id)) ? crew.id : undefined);
    if (!isStartChosen) form.setValue('start', suggestStart(plan?.assignments ?? [], memberIds));
  }

  function chooseStart(start: string) {
    setIsStartChosen(true);
    form.setValue('start', start);
  }

  const conflictChoice = hasConflict && (
    <>
      <Notice message={t('planner.conflict.message')} />
      <AssignmentRow assignment={{ ...latest, warnings: [] }} />
      <Columns>
        <Button label={t('planner.conflict.useTheirs')} variant="outline" onPress={() => onReplace(latest)} />
        <Button
          label={t('planner.conflict.keepMine')}
          variant="secondary"
          onPress={() => setBaseRevision(latest.revision)}
        />
      </Columns>
    </>
  );
  const publishedHint = isPublished && (
    <Text variant="caption" className="text-center">
      {t('planner.editsAreSent')}
    </Text>
  );

  return (
    <FormScreen
      title={assignment ? t('planner.editWork') : t('planner.newWork')}
      form={{ ...form, hasUnsavedInput: () => !isRemoving && form.hasUnsavedInput() }}
      summary={conflictChoice || publishedHint}
      actions={
        assignment && (
          <IconButton label={t('common.remove')} icon="trash-can-outline" onPress={() => setIsRemoving(true)} />
        )
      }
    >
      <Text variant="detail" className="text-center">
        {joinParts(getAreaName(planKey.areaId), formatDate(planKey.date, 'weekdayLong'))}
      </Text>
      {latest?.warnings.map((warning) => (
        <Notice key={warning.kind} message={getWarningText(warning)} />
      ))}
      <SelectField
        label={t('planner.activity')}
        options={listOptions(activityTypeId)}
        {...form.getField('activityTypeId')}
      />
      {crews.length > 0 && (
        <Field label={t('planner.crew')}>
          <ChipRow>
            {crews.map((crew) => (
              <Chip
                key={crew.id}
                role="checkbox"
                label={crew.name}
                isSelected={crew.id === crewId}
                onPress={() => assignPeople(crew.id === crewId ? [] : crew.memberIds, crew)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <PeopleField
        planMembers={plan?.members}
        {...form.getField('memberIds')}
        onChange={(memberIds) =>
          assignPeople(
            memberIds,
            crews.find(({ id }) => id === crewId),
          )
        }
      />
      <TimeField label={t('planner.start')} {...form.getField('start')} onChange={chooseStart} />
      <DurationField {...form.getField('durationMin')} />
      {unit !== '' && (
        <NumberField
          allowsDecimals
          label={t('planner.target')}
          unit={unit}
          hint={t('planner.targetHint')}
          {...form.getField('targetQty')}
        />
      )}
      <CropFields batch={form.getField('batchId')} location={form.getField('locationId')} />
      <TextField label={t('common.note')} multiline {...form.getField('note')} />
      {isRemoving && assignment && (
        <RemovalSheet
          {...{ baseRevision, isPublished }}
          assignmentId={assignment.id}
          onRemoved={() => navigation.goBack()}
          onClose={() => setIsRemoving(false)}
        />
      )}
    </FormScreen>
  );
}

export function AssignmentFormScreen({ route: { params } }: RouteProps<Params>) {
  const [assignment, setAssignment] = useState(params.assignment);
  return <AssignmentForm key={assignment?.revision} {...params} assignment={assignment} onReplace={setAssignment} />;
}
