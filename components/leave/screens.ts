import { AdjustmentScreen } from './admin/AdjustmentScreen';
import { BalancesScreen } from './admin/BalancesScreen';
import { HolidaysScreen } from './admin/HolidaysScreen';
import { LeaveTypesScreen } from './admin/LeaveTypesScreen';
import { LeaveFormScreen } from './LeaveFormScreen';
import { LeaveScreen } from './LeaveScreen';
import { LedgerScreen } from './LedgerScreen';
import { RequestScreen } from './RequestScreen';

export const leaveScreens = {
  Leave: LeaveScreen,
  LeaveForm: LeaveFormScreen,
  LeaveRequest: RequestScreen,
  LeaveLedger: LedgerScreen,
  LeaveTypes: LeaveTypesScreen,
  LeaveBalances: BalancesScreen,
  LeaveAdjustment: AdjustmentScreen,
  Holidays: HolidaysScreen,
};
