import { useTranslation } from 'react-i18next';

import { ReasonSheet, showSuccess } from '@/components/common';
import { useReverseLeaveAdjustmentMutation, type LeaveLedgerItem } from '@/services/api';

import { useLeaveFormat } from '../useLeaveFormat';

export function ReversalSheet({ entry, onClose }: { entry: LeaveLedgerItem; onClose: () => void }) {
  const { t } = useTranslation();
  const { formatDuration, formatSignedDuration } = useLeaveFormat();
  const [reverseAdjustment] = useReverseLeaveAdjustmentMutation();
  const submitReversal = async (reason: string) => {
    await reverseAdjustment({ entryId: entry.id, leaveReversalInput: { reason } }).unwrap();
    showSuccess(t('leave.admin.reversedToast'));
  };
  return (
    <ReasonSheet
      title={t('leave.admin.reverseTitle')}
      subtitle={
        entry.kind === 'payout'
          ? t('leave.admin.reversePayoutHint', { duration: formatDuration(-entry.minutes) })
          : t('leave.admin.reverseHint', { duration: formatSignedDuration(-entry.minutes) })
      }
      submitLabel={t('leave.admin.reverse')}
      onSubmit={submitReversal}
      onClose={onClose}
    />
  );
}
