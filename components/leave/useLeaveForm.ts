import { skipToken } from '@reduxjs/toolkit/query';
import { useTranslation } from 'react-i18next';

import { showError, showSuccess, useForm, yup } from '@/components/common';
import { translateProblem } from '@/i18n';
import {
  useGetLeaveQuoteQuery,
  useRecordLeaveMutation,
  useRequestLeaveMutation,
  type GetLeaveQuoteApiArg,
} from '@/services/api';

import { useLeaveFormat } from './useLeaveFormat';

const DEFAULT_PART_DAY_MIN = 240;
const MINUTES_PER_DAY = 1440;

interface LeaveValues {
  memberId: string;
  leaveTypeId: string;
  from: string;
  to: string;
  isPartDay: boolean;
  partDayMin: number | undefined;
  reason: string;
}

interface LeaveFormOptions {
  isForColleague: boolean;
  memberId?: string;
  defaultTypeId: string;
  onSaved: () => void;
}

function isValidPartDay(minutes: number | undefined): boolean {
  return minutes !== undefined && minutes > 0 && minutes <= MINUTES_PER_DAY;
}

/** The period is a single day until a later last day is picked, and only a single day can be a part day. */
function toPeriod({ leaveTypeId, from, to, isPartDay, partDayMin }: LeaveValues): GetLeaveQuoteApiArg {
  if (to > from) return { leaveTypeId, from, to };
  return { leaveTypeId, from, to: from, partDayMin: isPartDay ? partDayMin : undefined };
}

/** The form's state, with the server's quote for what has been entered so far. */
export function useLeaveForm({ isForColleague, memberId = '', defaultTypeId, onSaved }: LeaveFormOptions) {
  const { t } = useTranslation();
  const { formatProblem, rethrowFormatted } = useLeaveFormat();
  const [requestLeave] = useRequestLeaveMutation();
  const [recordLeave] = useRecordLeaveMutation();
  const form = useForm<LeaveValues>({
    initialValues: {
      memberId,
      leaveTypeId: defaultTypeId,
      from: '',
      to: '',
      isPartDay: false,
      partDayMin: DEFAULT_PART_DAY_MIN,
      reason: '',
    },
    schema: yup.object({
      memberId: isForColleague ? yup.string().required() : yup.string(),
      from: yup.string().required(),
      partDayMin: yup.mixed().when(['isPartDay', 'from', 'to'], {
        is: (isPartDay: boolean, from = '', to = '') => isPartDay && to <= from,
        then: () => yup.number().test('range', t('leave.partDayRange'), isValidPartDay),
      }),
      reason: yup.string().max(500),
    }),
    onSubmit: async (values, clientId) => {
      const leaveRequestInput = { ...toPeriod(values), clientId, reason: values.reason };
      const request = isForColleague
        ? recordLeave({ memberId: values.memberId, leaveRequestInput })
        : requestLeave({ leaveRequestInput });
      await request.unwrap().catch(rethrowFormatted);
      showSuccess(isForColleague ? t('leave.recordedToast') : t('leave.requestedToast'));
      onSaved();
    },
  });

  const { values } = form;
  const period = toPeriod(values);
  const isSingleDay = period.from === period.to;
  const isComplete =
    values.from !== '' &&
    (!isForColleague || values.memberId !== '') &&
    (!isSingleDay || !values.isPartDay || isValidPartDay(values.partDayMin));
  const { currentData: quote } = useGetLeaveQuoteQuery(
    isComplete ? { ...period, memberId: values.memberId } : skipToken,
  );
  const refusalMessage = quote?.refusal && translateProblem(formatProblem(quote.refusal));

  return {
    ...form,
    quote,
    lastDay: period.to,
    isSingleDay,
    errorMessage: refusalMessage ?? form.errorMessage,
    submit: refusalMessage ? () => Promise.resolve(showError(t('leave.notSent'))) : form.submit,
  };
}
