export { IssueTags } from './TimesheetTags';
export { useWeekFormat } from './useWeekFormat';
