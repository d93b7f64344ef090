export { LeaveApprovals } from './LeaveApprovals';
export { usePendingLeaveCount } from './queries';
export { useSupervisedOptions } from './useSupervisedOptions';
