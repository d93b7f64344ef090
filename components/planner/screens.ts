import { ActivityTypeFormScreen } from './ActivityTypeFormScreen';
import { ActivityTypesScreen } from './ActivityTypesScreen';
import { AssignmentFormScreen } from './AssignmentFormScreen';
import { CrewsScreen } from './CrewsScreen';
import { PlannerScreen } from './PlannerScreen';

export const plannerScreens = {
  Planner: PlannerScreen,
  AssignmentForm: AssignmentFormScreen,
  Crews: CrewsScreen,
  ActivityTypes: ActivityTypesScreen,
  ActivityTypeForm: ActivityTypeFormScreen,
};
