import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Columns, ReasonSheet, showSuccess, useAction } from '@/components/common';
import {
  useApproveLeaveRequestMutation,
  useRejectLeaveRequestMutation,
  type LeaveRequestSummary,
} from '@/services/api';
import { joinParts } from '@/utils/text';

import { useLeaveFormat } from './useLeaveFormat';

export function DecisionButtons({ request }: { request: LeaveRequestSummary }) {
  const { t } = useTranslation();
  const { formatPeriod, rethrowFormatted } = useLeaveFormat();
  const [isRejecting, setIsRejecting] = useState(false);
  const [approve] = useApproveLeaveRequestMutation();
  const [reject] = useRejectLeaveRequestMutation();
  const requestId = request.id;
  const approval = useAction(async () => {
    await approve({ requestId }).unwrap().catch(rethrowFormatted);
    showSuccess(t('leave.approvedToast'));
  });
  const submitRejection = async (reason: string) => {
    await reject({ requestId, leaveReasonInput: { reason } }).unwrap();
    showSuccess(t('leave.rejectedToast'));
  };
  return (
    <>
      <Columns>
        <Button label={t('leave.reject')} variant="outline" onPress={() => setIsRejecting(true)} />
        <Button label={t('leave.approve')} isLoading={approval.isRunning} onPress={approval.run} />
      </Columns>
      {isRejecting && (
        <ReasonSheet
          title={t('leave.rejectTitle')}
          subtitle={joinParts(request.memberName, formatPeriod(request))}
          submitLabel={t('leave.reject')}
          onSubmit={submitRejection}
          onClose={() => setIsRejecting(false)}
        />
      )}
    </>
  );
}
