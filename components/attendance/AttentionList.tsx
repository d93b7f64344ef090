import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  IconDisc,
  ListRow,
  Notice,
  RowCard,
  SectionHeader,
  useColleagues,
  useFormat,
} from '@/components/common';
import type { FlaggedClockEvent, OnSiteBoard } from '@/services/api';
import { joinParts } from '@/utils/text';

import { FlagSheet, getMainFlag } from './FlagSheet';
import { useTimesheetNavigation } from './useTimesheetNavigation';

const COLLAPSED_ROW_COUNT = 4;

export function AttentionList({ board: { overdueShifts, attention } }: { board: OnSiteBoard }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormat();
  const { getName } = useColleagues();
  const { openCorrection } = useTimesheetNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openEvent, setOpenEvent] = useState<FlaggedClockEvent>();
  const { pendingTimesheetCount, pendingLeaveCount } = attention;
  const approvalCount = pendingTimesheetCount + pendingLeaveCount;

  const overdueRows = overdueShifts.map(({ memberId, displayName, clockInId, clockedInAt = '' }) => (
    <ListRow
      key={memberId}
      title={t('attendance.neverClockedOut', { name: displayName })}
      subtitle={t('clock.inSince', { time: formatDateTime(clockedInAt) })}
      leading={<IconDisc name="clock-alert-outline" tone="danger" />}
      onPress={() => openCorrection(memberId, clockedInAt, clockInId)}
    />
  ));
  const approvalRow = (
    <ListRow
      key="approvals"
      title={t('attendance.toApprove', { total: approvalCount })}
      subtitle={joinParts(
        pendingTimesheetCount > 0 && t('attendance.timesheets', { count: pendingTimesheetCount }),
        pendingLeaveCount > 0 && t('attendance.leaveRequests', { count: pendingLeaveCount }),
      )}
      leading={<IconDisc name="check-decagram-outline" tone="warning" />}
      onPress={() => navigation.navigate('Approvals', { segment: pendingTimesheetCount > 0 ? 'timesheets' : 'leave' })}
    />
  );
  const reviewRows = attention.overdueReviewLists.map(({ id, name, doneCount, itemCount }) => (
    <ListRow
      key={id}
      title={t('attendance.reviewOverdue', { name })}
      subtitle={t('attendance.batchesDone', { doneCount, count: itemCount })}
      leading={<IconDisc name="clipboard-list-outline" tone="warning" />}
      onPress={() => navigation.navigate('ReviewList', { reviewListId: id })}
    />
  ));
  const flagRows = attention.flaggedEvents.map((event) => (
    <ListRow
      key={event.id}
      title={getName(event.memberId)}
      subtitle={joinParts(t(`attendance.flags.${getMainFlag(event)}`), formatDateTime(event.at))}
      leading={<IconDisc name="flag-outline" tone="warning" />}
      onPress={() => setOpenEvent(event)}
    />
  ));
  const rows = [...overdueRows, ...(approvalCount > 0 ? [approvalRow] : []), ...reviewRows, ...flagRows];
  const isTruncated = !isExpanded && rows.length > COLLAPSED_ROW_COUNT;

  return (
    <>
      {rows.length === 0 ? (
        <Notice tone="success" icon="check-circle-outline" message={t('attendance.nothingToDo')} />
      ) : (
        <>
          <SectionHeader title={t('attendance.needsAttention')} />
          <RowCard>
            {isTruncated ? rows.slice(0, COLLAPSED_ROW_COUNT - 1) : rows}
            {isTruncated && (
              <Button
                label={t('attendance.showAll', { total: rows.length })}
                variant="text"
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowCard>
        </>
      )}
      {openEvent && <FlagSheet event={openEvent} onClose={() => setOpenEvent(undefined)} />}
    </>
  );
}
