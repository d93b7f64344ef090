import { api, createPagedQuery, useGetPendingLeaveCountQuery } from '@/services/api';
import { usePermission } from '@/store';

export const requestPages = createPagedQuery(api.endpoints.listLeaveRequests, ['Leave']);
export const approvalPages = createPagedQuery(api.endpoints.listLeaveApprovals, ['Leave']);
export const ledgerPages = createPagedQuery(api.endpoints.listLeaveLedger, ['Leave']);

/** Returns the number of requests that the signed-in member can decide; 0 without the permission. */
export function usePendingLeaveCount(): number {
  const canManageLeave = usePermission('leave.manage');
  return useGetPendingLeaveCountQuery(undefined, { skip: !canManageLeave }).data?.count ?? 0;
}
