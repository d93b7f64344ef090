export { MissedFinishSheet, type OpenShift } from './MissedFinishSheet';
export { clockEventKind } from './clockEventKind';
export { formatBadgeCode, parseBadgeCode } from './codes';
export { isOverdue, needsFinishQuestion, type ClockKind } from './shifts';
export { useBoardRoom } from './useBoardRoom';
export { useEnqueueClockEvent } from './useEnqueueClockEvent';
export { useSites } from './useSites';
