import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  OptionSheet,
  Screen,
  SegmentedControl,
  useSupervisedOptions,
  type RouteProps,
} from '@/components/common';
import { LeaveApprovals, usePendingLeaveCount } from '@/components/leave';
import { useIsOnline, usePermission, useProfile } from '@/store';

import { BulkApproval } from './BulkApproval';
import { TimesheetApprovals } from './TimesheetApprovals';
import { isClean, usePendingTimesheetCount, useTimesheetApprovals } from './useTimesheetApprovals';

type Segment = 'timesheets' | 'leave';

/** The server stops counting pending timesheets at 100. */
const MAX_SHOWN_COUNT = 99;

function appendCount(label: string, count = 0): string {
  if (count === 0) return label;
  return `${label} ${count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}`;
}

export function ApprovalsScreen({ route: { params } }: RouteProps<{ segment?: Segment }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const ownId = useProfile().member.id;
  const memberOptions = useSupervisedOptions().filter(({ value }) => value !== ownId);
  const managesTime = usePermission('time.manage');
  const managesLeave = usePermission('leave.manage');
  const isOnline = useIsOnline();
  const timesheetCount = usePendingTimesheetCount();
  const leaveCount = usePendingLeaveCount();
  const [segment, setSegment] = useState<Segment>(
    params.segment ?? (timesheetCount === 0 && leaveCount > 0 ? 'leave' : 'timesheets'),
  );
  const [isRejected, setIsRejected] = useState(false);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const query = useTimesheetApprovals(isRejected);
  const showsTimesheets = managesTime && (segment === 'timesheets' || !managesLeave);
  const cleanSheets = (showsTimesheets && isOnline && !query.error && query.currentData?.filter(isClean)) || [];
  const memberAction = {
    label: showsTimesheets ? t('approvals.findMember') : t('approvals.findMemberLeave'),
    icon: 'account-search-outline',
    onPress: () => setIsPickingMember(true),
  } as const;
  const openMember = (memberId: string) => {
    setIsPickingMember(false);
    navigation.navigate(showsTimesheets ? 'Hours' : 'Leave', { memberId });
  };
  return (
    <Screen
      title={t('approvals.title')}
      isScrollable={false}
      actions={<IconButton {...memberAction} />}
      footer={cleanSheets.length > 0 && <BulkApproval cleanSheets={cleanSheets} />}
    >
      {managesTime && managesLeave && (
        <SegmentedControl<Segment>
          options={[
            { value: 'timesheets', label: appendCount(t('approvals.timesheets'), timesheetCount) },
            { value: 'leave', label: appendCount(t('approvals.leave'), leaveCount) },
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      {showsTimesheets ? (
        <TimesheetApprovals query={query} isRejected={isRejected} emptyAction={memberAction} onFilter={setIsRejected} />
      ) : (
        <LeaveApprovals />
      )}
      {isPickingMember && (
        <OptionSheet
          title={memberAction.label}
          options={memberOptions}
          selectedValues={[]}
          onSelect={openMember}
          onClose={() => setIsPickingMember(false)}
        />
      )}
    </Screen>
  );
}
