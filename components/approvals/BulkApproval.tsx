import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmSheet, showError, showSuccess, useFormat } from '@/components/common';
import { useApproveCleanTimesheetsMutation, type Timesheet } from '@/services/api';

export function BulkApproval({ cleanSheets }: { cleanSheets: Timesheet[] }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const [approveClean] = useApproveCleanTimesheetsMutation();
  // The sheets are fixed when the question is asked, so that one arriving later is not approved unseen.
  const [selectedSheets, setSelectedSheets] = useState<Timesheet[]>();

  async function approveSheets(sheets: Timesheet[]) {
    const timesheets = sheets.map(({ memberId, weekStart, recordedMin }) => ({ memberId, weekStart, recordedMin }));
    const { approvedCount } = await approveClean({ bulkApprovalInput: { timesheets } }).unwrap();
    const title = t('approvals.approved', { count: approvedCount });
    if (approvedCount === sheets.length) showSuccess(title);
    else showError(title, t('approvals.skipped'));
  }

  return (
    <>
      <Button
        label={t('approvals.approveClean', { number: cleanSheets.length })}
        icon="check-all"
        onPress={() => setSelectedSheets(cleanSheets)}
      />
      {selectedSheets && (
        <ConfirmSheet
          title={t('approvals.confirmTitle', { count: selectedSheets.length })}
          message={t('approvals.confirmMessage', {
            duration: formatDuration(selectedSheets.reduce((sum, sheet) => sum + sheet.recordedMin, 0)),
          })}
          confirmLabel={t('hours.approve')}
          onConfirm={() => approveSheets(selectedSheets)}
          onClose={() => setSelectedSheets(undefined)}
        />
      )}
    </>
  );
}
