import type { LeaveBalanceSummary, LeaveRequestDetail, LeaveRequestInput, LeaveType } from '@/services/api';

import { ProblemError, type MemoryServer } from './MemoryServer';

export const ANNUAL_LEAVE: LeaveType = {
  id: '00000000-0000-4000-8000-000000000901',
  name: { en: 'Annual leave' },
  iconName: 'beach',
  isToil: false,
  isUnpaid: false,
};

/** Every request costs this much: pricing is a rule of the real server. */
const REQUEST_MINUTES = 480;

export function createLeaveState() {
  return { balances: [] as LeaveBalanceSummary[], requests: [] as LeaveRequestDetail[] };
}

export function addLeaveRoutes(server: MemoryServer): void {
  const state = server.getState(createLeaveState);

  function findRequest(requestId: string): LeaveRequestDetail {
    const request = state.requests.find(({ id }) => id === requestId);
    if (!request) throw new ProblemError(404, 'common.not_found');
    return request;
  }

  function storeRequest({ clientId, reason = '', ...period }: LeaveRequestInput): LeaveRequestDetail {
    const { member } = server.profile;
    if (!state.requests.some(({ id }) => id === clientId)) {
      state.requests.push({
        ...period,
        id: clientId,
        memberId: member.id,
        memberName: member.displayName,
        typeName: ANNUAL_LEAVE.name,
        typeIconName: ANNUAL_LEAVE.iconName,
        minutes: REQUEST_MINUTES,
        days: [{ date: period.from, minutes: REQUEST_MINUTES }],
        reason,
        status: 'pending',
        createdBy: member.id,
        createdAt: new Date().toISOString(),
        deciderName: '',
        rejectionReason: '',
        cancellerName: '',
        cancellationReason: '',
        absences: [],
        absentCount: 0,
        canCancel: true,
        canDecide: false,
      });
    }
    return findRequest(clientId);
  }

  server.handle('listLeaveTypes', () => [ANNUAL_LEAVE]);
  server.handle('listLeaveBalances', () => state.balances);
  server.handle('listLeaveRequests', () => ({ items: state.requests }));
  server.handle('listLeaveApprovals', () => ({ items: [] }));
  server.handle('getPendingLeaveCount', () => ({ count: 0 }));
  server.handle('getLeaveQuote', ({ from }) => ({
    minutes: REQUEST_MINUTES,
    days: [{ date: from, minutes: REQUEST_MINUTES }],
    holidays: [],
  }));
  server.handle('getLeaveRequest', ({ requestId }) => findRequest(requestId));
  server.handle('requestLeave', ({ leaveRequestInput }) => storeRequest(leaveRequestInput));
  server.handle('cancelLeaveRequest', ({ requestId }) =>
    Object.assign(findRequest(requestId), { status: 'cancelled' as const, canCancel: false }),
  );
}
