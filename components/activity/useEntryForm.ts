import { useState } from 'react';

import { MAX_QUANTITY, requiredList, useForm, useFormat, yup } from '@/components/common';
import { useBatchCatalogue, useLocations, useProducts } from '@/components/crop';
import { describeCrop, useActivityTypes } from '@/components/planner';
import type { AssignmentDetail } from '@/services/api';

import type { ActivityPayload } from './outboxKind';
import { getPlannedPeriod, suggestPeriod, toPeriod, toPeriodFields, type Period } from './periods';

export type Work = Partial<
  Pick<ActivityPayload['input'], 'assignmentId' | 'activityTypeId' | 'batchId' | 'locationId'>
>;

/** What the form starts with. */
export interface EntryDraft extends Work {
  memberIds: string[];
  period: Period;
  qty?: number;
  note?: string;
}

const schema = yup.object({
  activityTypeId: yup.string().required(),
  memberIds: requiredList(),
  qty: yup.number().min(0).max(MAX_QUANTITY),
  note: yup.string().max(2000),
});

export function toWork(assignment: AssignmentDetail | undefined): Work {
  const { id: assignmentId, activityTypeId, batchId, locationId } = assignment ?? {};
  return { assignmentId, activityTypeId, batchId, locationId };
}

function useCropLabel() {
  const { getBatch } = useBatchCatalogue();
  const { getProductName } = useProducts();
  const { getLocationName } = useLocations();
  return ({ batchId, locationId }: Work) => {
    const batch = getBatch(batchId);
    return describeCrop({
      productName: getProductName(batch?.productId),
      locationName: getLocationName(locationId ?? batch?.locationId),
    });
  };
}

/** The form of one activity entry. `createDraft` is called once. */
export function useEntryForm(createDraft: () => EntryDraft, onSubmit: (payload: ActivityPayload) => Promise<void>) {
  const { timeZone } = useFormat();
  const { getUnit } = useActivityTypes();
  const [draft] = useState(createDraft);
  const [suggested, setSuggested] = useState(toPeriodFields(draft.period, timeZone));
  const getCropLabel = useCropLabel();
  const form = useForm({
    initialValues: {
      memberIds: draft.memberIds,
      assignmentId: draft.assignmentId,
      activityTypeId: draft.activityTypeId ?? '',
      batchId: draft.batchId,
      locationId: draft.locationId,
      qty: draft.qty,
      note: draft.note ?? '',
      ...toPeriodFields(draft.period, timeZone),
    },
    schema,
    onSubmit: ({ date, start, end, endsNextDay, qty, ...values }, clientId) => {
      const period = toPeriod({ date, start, end, endsNextDay }, timeZone);
      return onSubmit({
        input: {
          ...values,
          clientId,
          start: new Date(period.start).toISOString(),
          end: new Date(period.end).toISOString(),
          qty: getUnit(values.activityTypeId) ? qty : undefined,
        },
        cropLabel: getCropLabel(values),
      });
    },
  });

  /** Sets the times to the past part of the assignment, unless the user has changed them or it has yet to start. */
  function applyPlannedPeriod(assignment: AssignmentDetail, loggedUntil = 0) {
    const planned = getPlannedPeriod(assignment, timeZone);
    if (form.values.start !== suggested.start || form.values.end !== suggested.end || planned.start >= Date.now())
      return;
    const fields = toPeriodFields(
      suggestPeriod(Date.now(), loggedUntil < planned.end ? loggedUntil : 0, planned),
      timeZone,
    );
    setSuggested(fields);
    for (const name of ['date', 'start', 'end', 'endsNextDay'] as const) form.setValue(name, fields[name]);
  }

  return { ...form, applyPlannedPeriod };
}

export type EntryForm = ReturnType<typeof useEntryForm>;
