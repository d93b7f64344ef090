import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MAX_QUANTITY, requiredList, showSuccess, useForm, yup } from '@/components/common';
import { useCreateAssignmentMutation, useUpdateAssignmentMutation, type PlannedAssignment } from '@/services/api';

import { DEFAULT_START } from './suggestStart';
import { useActivityTypes } from './useActivityTypes';
import type { PlanKey } from './usePlanActions';

const schema = yup.object({
  activityTypeId: yup.string().required(),
  memberIds: requiredList(),
  targetQty: yup.number().min(0.01).max(MAX_QUANTITY),
  note: yup.string().max(2000),
});

/** Creates an assignment, or edits the given one. */
export function useAssignmentForm(planKey: PlanKey, assignment: PlannedAssignment | undefined, memberId?: string) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getUnit } = useActivityTypes();
  const [createAssignment] = useCreateAssignmentMutation();
  const [updateAssignment] = useUpdateAssignmentMutation();
  const [baseRevision, setBaseRevision] = useState(assignment?.revision ?? 0);
  const form = useForm({
    initialValues: {
      activityTypeId: assignment?.activityTypeId ?? '',
      memberIds: assignment?.memberIds ?? (memberId ? [memberId] : []),
      crewId: assignment?.crewId,
      start: assignment?.start ?? DEFAULT_START,
      durationMin: assignment?.durationMin ?? 240,
      targetQty: assignment?.targetQty,
      batchId: assignment?.batchId,
      locationId: assignment?.locationId,
      note: assignment?.note ?? '',
    },
    schema,
    onSubmit: async (values, clientId) => {
      const input = { ...values, targetQty: getUnit(values.activityTypeId) ? values.targetQty : undefined };
      await (
        assignment
          ? updateAssignment({ assignmentId: assignment.id, updateAssignmentInput: { ...input, baseRevision } })
          : createAssignment({ ...planKey, createAssignmentInput: { ...input, clientId } })
      ).unwrap();
      navigation.goBack();
      showSuccess(t('common.saved'));
    },
  });
  return { form, baseRevision, setBaseRevision };
}
