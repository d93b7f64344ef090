export { ThreadList } from './ThreadList';
export { useThreadSummary, useUnreadThreadCount, type ThreadContext } from './threads';
