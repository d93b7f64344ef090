import { api, createPagedQuery, useGetPendingTimesheetCountQuery, type Timesheet } from '@/services/api';
import { usePermission } from '@/store';

/** The server's largest page, so that one bulk approval covers the whole week of most teams. */
const PAGE_SIZE = 200;
const approvalPages = createPagedQuery(api.endpoints.listTimesheetApprovals, ['Approvals']);

export function isClean({ status, issues }: Timesheet): boolean {
  return status === 'submitted' && issues.length === 0;
}

export function useTimesheetApprovals(isRejected: boolean) {
  return approvalPages.usePages({ isRejected, limit: PAGE_SIZE }, { skip: !usePermission('time.manage') });
}

/** Returns undefined until the count has loaded, and without the permission. */
export function usePendingTimesheetCount(): number | undefined {
  return useGetPendingTimesheetCountQuery(undefined, { skip: !usePermission('time.manage') }).data?.count;
}
