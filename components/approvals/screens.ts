import { ApprovalsScreen } from './ApprovalsScreen';

export const approvalsScreens = { Approvals: ApprovalsScreen };
