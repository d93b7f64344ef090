import { useTranslation } from 'react-i18next';

import {
  Chip,
  ChipRow,
  Columns,
  DateField,
  Field,
  SelectField,
  Stepper,
  SwitchField,
  TextField,
  TimeField,
  useFormat,
  useToday,
} from '@/components/common';
import { RestrictionNotice, useBatch } from '@/components/crop';
import { CropFields, useActivityTypes } from '@/components/planner';
import type { AssignmentDetail } from '@/services/api';
import { joinParts } from '@/utils/text';

import { MINUTE_MS, toPeriod } from './periods';
import { toWork, type EntryForm } from './useEntryForm';

interface WorkFieldsProps {
  form: EntryForm;
  assignments: AssignmentDetail[];
  date: string;
  onSelectAssignment: (assignment: AssignmentDetail) => void;
}

/** What was done: one of the day's assignments, or any activity type. */
export function WorkFields({ form, assignments, date, onSelectAssignment }: WorkFieldsProps) {
  const { t } = useTranslation();
  const { listOptions, getTypeName } = useActivityTypes();
  const { activityTypeId, assignmentId } = form.values;
  const choices = assignments.filter((assignment) => assignment.date === date || assignment.id === assignmentId);

  function toggleAssignment(assignment: AssignmentDetail) {
    const work = toWork(assignment.id === assignmentId ? undefined : assignment);
    form.setValue('assignmentId', work.assignmentId);
    form.setValue('activityTypeId', work.activityTypeId ?? '');
    form.setValue('batchId', work.batchId);
    form.setValue('locationId', work.locationId);
    if (work.assignmentId) onSelectAssignment(assignment);
  }

  function changeType(changedTypeId: string) {
    if (changedTypeId !== activityTypeId) form.setValue('assignmentId', undefined);
    form.setValue('activityTypeId', changedTypeId);
  }

  return (
    <>
      {choices.length > 0 && (
        <Field label={t('activity.plannedWork')}>
          <ChipRow>
            {choices.map((assignment) => (
              <Chip
                key={assignment.id}
                role="checkbox"
                label={joinParts(assignment.start, getTypeName(assignment.activityTypeId))}
                isSelected={assignment.id === assignmentId}
                onPress={() => toggleAssignment(assignment)}
              />
            ))}
          </ChipRow>
        </Field>
      )}
      <SelectField
        label={t('planner.activity')}
        options={listOptions(activityTypeId)}
        {...form.getField('activityTypeId')}
        onChange={changeType}
      />
    </>
  );
}

export function QuantityField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { activityTypeId, memberIds } = form.values;
  const unit = useActivityTypes().getUnit(activityTypeId);
  if (!unit) return null;
  return (
    <Field label={t('common.quantity')}>
      <Stepper
        allowsDecimals
        label={t('common.quantity')}
        caption={joinParts(unit, memberIds.length > 1 && t('activity.sharedBy', { count: memberIds.length }))}
        {...form.getField('qty')}
      />
    </Field>
  );
}

export function PeriodFields({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  const { formatDuration, timeZone } = useFormat();
  const today = useToday();
  const { start, end, endsNextDay } = form.values;
  const period = toPeriod(form.values, timeZone);
  const duration = period.end > period.start ? formatDuration((period.end - period.start) / MINUTE_MS) : undefined;
  return (
    <>
      <Field error={form.getError('start') ?? form.getError('end')} hint={duration}>
        <Columns>
          <TimeField label={t('common.from')} {...form.getField('start')} error={undefined} />
          <TimeField label={t('common.to')} {...form.getField('end')} error={undefined} />
        </Columns>
      </Field>
      {(endsNextDay || end < start) && (
        <SwitchField label={t('activity.endsNextDay')} {...form.getField('endsNextDay')} />
      )}
      <DateField label={t('common.date')} maximumDate={today} {...form.getField('date')} />
    </>
  );
}

export function EntryCropFields({ form }: { form: EntryForm }) {
  return <CropFields batch={form.getField('batchId')} location={form.getField('locationId')} />;
}

export function EntryRestriction({ form }: { form: EntryForm }) {
  const batch = useBatch(form.values.batchId);
  return <RestrictionNotice locationId={form.values.locationId ?? batch?.locationId} />;
}

export function NoteField({ form }: { form: EntryForm }) {
  const { t } = useTranslation();
  return <TextField label={t('common.note')} multiline {...form.getField('note')} />;
}
