import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, ReasonSheet, showSuccess } from '@/components/common';
import { useCancelLeaveRequestMutation, type LeaveRequestSummary } from '@/services/api';
import { joinParts } from '@/utils/text';

import { useLeaveFormat } from './useLeaveFormat';

/** Members confirm cancelling their own leave; a supervisor gives a reason. */
export function CancelButton({ request, isOwn }: { request: LeaveRequestSummary; isOwn: boolean }) {
  const { t } = useTranslation();
  const { formatDuration, formatPeriod } = useLeaveFormat();
  const [isOpen, setIsOpen] = useState(false);
  const [cancel] = useCancelLeaveRequestMutation();
  const submitCancellation = async (reason?: string) => {
    await cancel({ requestId: request.id, leaveReasonInput: { reason } }).unwrap();
    showSuccess(t('leave.cancelledToast'));
  };
  const label = request.status === 'pending' ? t('leave.cancelRequest') : t('leave.cancelLeave');
  const restoresBalance = request.status === 'approved' && request.balanceMin !== undefined;
  const consequence = restoresBalance
    ? t('leave.cancelRestores', { duration: formatDuration(request.minutes) })
    : t('leave.cancelKeepsBalance');
  const sheetProps = { title: t('leave.cancelTitle'), onClose: () => setIsOpen(false) };
  return (
    <>
      <Button label={label} variant="danger" onPress={() => setIsOpen(true)} />
      {isOpen && isOwn && (
        <ConfirmSheet
          {...sheetProps}
          isDestructive
          message={joinParts(formatPeriod(request), consequence)}
          confirmLabel={label}
          cancelLabel={t('leave.keep')}
          onConfirm={() => submitCancellation()}
        />
      )}
      {isOpen && !isOwn && (
        <ReasonSheet {...sheetProps} subtitle={consequence} submitLabel={label} onSubmit={submitCancellation} />
      )}
    </>
  );
}
