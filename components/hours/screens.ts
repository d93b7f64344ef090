import { HoursScreen } from './HoursScreen';
import { PayrollScreen } from './PayrollScreen';
import { PayrollStatementScreen } from './PayrollStatementScreen';
import { ShiftCorrectionScreen } from './ShiftCorrectionScreen';
import { TimesheetScreen } from './TimesheetScreen';

export const hoursScreens = {
  Hours: HoursScreen,
  TimesheetDetail: TimesheetScreen,
  ShiftCorrection: ShiftCorrectionScreen,
  Payroll: PayrollScreen,
  PayrollStatement: PayrollStatementScreen,
};
