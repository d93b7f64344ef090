import checkMark from '@iconify-icons/fluent-emoji-flat/check-mark-button';

import type { Feature } from '@/components/common';
import { usePendingLeaveCount } from '@/components/leave';
import { usePermission } from '@/store';

import { usePendingTimesheetCount } from './useTimesheetApprovals';

function useCanApprove(): boolean {
  return [usePermission('time.manage'), usePermission('leave.manage')].includes(true);
}

function usePendingCount(): number {
  return (usePendingTimesheetCount() ?? 0) + usePendingLeaveCount();
}

export const approvalsFeature: Feature = {
  todayTiles: [
    {
      permission: 'staff.manage',
      picture: checkMark,
      getLabel: (t) => t('approvals.title'),
      open: (navigation) => navigation.navigate('Approvals', {}),
      useIsVisible: useCanApprove,
      useBadgeCount: usePendingCount,
    },
  ],
};
