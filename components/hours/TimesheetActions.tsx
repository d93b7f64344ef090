import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Button,
  ConfirmSheet,
  IconButton,
  ReasonSheet,
  showSuccess,
  Text,
  useAction,
  useColleagues,
  useFormat,
  useIsNarrow,
} from '@/components/common';
import {
  useApproveTimesheetMutation,
  useRejectTimesheetMutation,
  useSubmitTimesheetMutation,
  type Timesheet,
  type TimesheetDetail,
} from '@/services/api';
import { useIsOnline } from '@/store';

import { ApprovedHoursSheet } from './ApprovedHoursSheet';
import { hasIncompleteShift } from './TimesheetTags';

function FooterNote({ text }: { text: string }) {
  return (
    <Text variant="caption" className="text-center">
      {text}
    </Text>
  );
}

export function canSubmit({ status, recordedMin }: Timesheet): boolean {
  return status === 'rejected' || (status === 'open' && recordedMin > 0);
}

export function SubmitAction({ sheet }: { sheet: Timesheet }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const isOnline = useIsOnline();
  const [submitTimesheet] = useSubmitTimesheetMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const label = sheet.status === 'rejected' ? t('hours.resubmit') : t('hours.submit');
  async function submitWeek() {
    await submitTimesheet({ weekStart: sheet.weekStart }).unwrap();
    showSuccess(t('hours.submitted'));
  }
  return (
    <>
      {!isOnline && <FooterNote text={t('common.needsConnection')} />}
      <Button label={label} isDisabled={!isOnline} onPress={() => setIsConfirming(true)} />
      {isConfirming && (
        <ConfirmSheet
          title={label}
          message={t('hours.submitMessage', { duration: formatDuration(sheet.recordedMin) })}
          confirmLabel={label}
          onConfirm={submitWeek}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}

export function DecisionActions({ detail }: { detail: TimesheetDetail }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDuration } = useFormat();
  const { getName } = useColleagues();
  const [approveTimesheet] = useApproveTimesheetMutation();
  const [rejectTimesheet] = useRejectTimesheetMutation();
  const [openSheet, setOpenSheet] = useState<'hours' | 'rejection'>();
  const { memberId, weekStart, recordedMin, status } = detail.timesheet;
  const isNarrow = useIsNarrow();
  const isBlocked = hasIncompleteShift(detail.timesheet);
  const bankedMin = recordedMin - (detail.contractMin ?? Infinity);
  const closeSheet = () => setOpenSheet(undefined);

  async function approveWeek(approvedMin: number, reason?: string) {
    await approveTimesheet({
      memberId,
      weekStart,
      timesheetApprovalInput: { recordedMin, approvedMin, reason },
    }).unwrap();
    showSuccess(t('hours.statuses.approved'), formatDuration(approvedMin));
    navigation.goBack();
  }
  async function rejectWeek(reason: string) {
    await rejectTimesheet({ memberId, weekStart, timesheetRejectionInput: { reason } }).unwrap();
    showSuccess(t('hours.sentBack', { name: getName(memberId) }));
    navigation.goBack();
  }
  const approval = useAction(() => approveWeek(recordedMin));
  const changeAction = {
    label: t('hours.changeHours'),
    icon: 'pencil-outline',
    onPress: () => setOpenSheet('hours'),
  } as const;

  return (
    <>
      {isBlocked && <FooterNote text={t('hours.errors.incomplete_shift')} />}
      {!isBlocked && status !== 'approved' && bankedMin > 0 && (
        <FooterNote text={t('hours.willBank', { duration: formatDuration(bankedMin) })} />
      )}
      {status === 'approved' ? (
        <Button {...changeAction} variant="outline" />
      ) : (
        <View className="flex-row flex-wrap-reverse gap-2">
          {status === 'submitted' && (
            <Button
              label={t('hours.reject')}
              variant="danger"
              className={isNarrow ? 'w-full' : 'flex-auto'}
              onPress={() => setOpenSheet('rejection')}
            />
          )}
          <Button
            label={t('hours.approve')}
            className="flex-auto"
            isDisabled={isBlocked}
            isLoading={approval.isRunning}
            onPress={approval.run}
          />
          <IconButton {...changeAction} size={52} isDisabled={isBlocked} />
        </View>
      )}
      {openSheet === 'hours' && <ApprovedHoursSheet detail={detail} onApprove={approveWeek} onClose={closeSheet} />}
      {openSheet === 'rejection' && (
        <ReasonSheet
          title={t('hours.rejectTitle')}
          subtitle={t('hours.reasonHint')}
          submitLabel={t('hours.reject')}
          onSubmit={rejectWeek}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
