import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  IconButton,
  OptionSheet,
  Screen,
  SegmentedControl,
  toMemberOption,
  useColleagues,
  type RouteProps,
} from '@/components/common';
import { LeaveApprovals, usePendingLeaveCount } from '@/components/leave';
import { useIsOnline, usePermission, useProfile } from '@/store';

import { BulkApproval } from './BulkApproval';
import { TimesheetApprovals } from './TimesheetApprovals';
import { isClean, usePendingTimesheetCount, useTimesheetApprovals } from './useTimesheetApprovals';

type Segment = 'timesheets' | 'leave';

/** Deactivated members come last: their weeks can still be corrected. */
function MemberSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { member } = useProfile();
  const { colleagues, supervisedColleagues } = useColleagues();
  const deactivatedColleagues = colleagues.filter(
    ({ active, areaIds }) =>
      !active && (member.roles.includes('admin') || areaIds.some((areaId) => member.areaIds.includes(areaId))),
  );
  const options = [
    ...supervisedColleagues.filter(({ id }) => id !== member.id).map(toMemberOption),
    ...deactivatedColleagues.map((colleague) => ({ ...toMemberOption(colleague), detail: t('hours.deactivated') })),
  ];
  const openHours = (memberId: string) => {
    onClose();
    navigation.navigate('Hours', { memberId });
  };
  return (
    <OptionSheet
      title={t('approvals.findMember')}
      options={options}
      selectedValues={[]}
      onSelect={openHours}
      onClose={onClose}
    />
  );
}

function SegmentSwitch({ segment, onChange }: { segment: Segment; onChange: (segment: Segment) => void }) {
  const { t } = useTranslation();
  const appendCount = (label: string, count: number) => (count > 0 ? `${label} ${count}` : label);
  const timesheetLabel = appendCount(t('approvals.timesheets'), usePendingTimesheetCount());
  const leaveLabel = appendCount(t('approvals.leave'), usePendingLeaveCount());
  return (
    <SegmentedControl
      options={[
        { value: 'timesheets', label: timesheetLabel },
        { value: 'leave', label: leaveLabel },
      ]}
      value={segment}
      onChange={onChange}
    />
  );
}

export function ApprovalsScreen({ route: { params } }: RouteProps<{ segment?: Segment }>) {
  const { t } = useTranslation();
  const managesTime = usePermission('time.manage');
  const managesLeave = usePermission('leave.manage');
  const isOnline = useIsOnline();
  const [segment, setSegment] = useState<Segment>(params.segment ?? 'timesheets');
  const [isRejected, setIsRejected] = useState(false);
  const [isPickingMember, setIsPickingMember] = useState(false);
  const query = useTimesheetApprovals(isRejected);
  const showsTimesheets = managesTime && (segment === 'timesheets' || !managesLeave);
  const cleanSheets = (showsTimesheets && isOnline && !query.error && query.currentData?.filter(isClean)) || [];
  const memberAction = {
    label: t('approvals.findMember'),
    icon: 'account-search-outline',
    onPress: () => setIsPickingMember(true),
  } as const;
  return (
    <Screen
      title={t('approvals.title')}
      isScrollable={false}
      actions={showsTimesheets && <IconButton {...memberAction} />}
      footer={cleanSheets.length > 0 && <BulkApproval cleanSheets={cleanSheets} />}
    >
      {managesTime && managesLeave && <SegmentSwitch segment={segment} onChange={setSegment} />}
      {showsTimesheets ? (
        <TimesheetApprovals query={query} isRejected={isRejected} emptyAction={memberAction} onFilter={setIsRejected} />
      ) : (
        <LeaveApprovals />
      )}
      {isPickingMember && <MemberSheet onClose={() => setIsPickingMember(false)} />}
    </Screen>
  );
}
