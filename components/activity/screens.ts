import { ActivityLogScreen } from './ActivityLogScreen';
import { CrewActivityScreen } from './CrewActivityScreen';
import { FinishActivityScreen } from './FinishActivityScreen';
import { ScheduleScreen } from './ScheduleScreen';
import { WorkHistoryScreen } from './WorkHistoryScreen';

export const activityScreens = {
  ActivityLog: ActivityLogScreen,
  FinishActivity: FinishActivityScreen,
  CrewActivity: CrewActivityScreen,
  Schedule: ScheduleScreen,
  WorkHistory: WorkHistoryScreen,
};
