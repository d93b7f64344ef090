export { LeaveApprovals } from './LeaveApprovals';
export { usePendingLeaveCount } from './queries';
