export { clockEventKind } from './clockEventKind';
export { formatBadgeCode, parseBadgeCode } from './codes';
export { MissedFinishSheet, type OpenShift } from './MissedFinishSheet';
export { isOverdue, needsFinishQuestion, type ClockKind } from './shifts';
export { useEnqueueClockEvent } from './useEnqueueClockEvent';
export { useSites } from './useSites';
