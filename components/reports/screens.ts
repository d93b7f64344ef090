import { ReportsScreen } from './ReportsScreen';

export const reportsScreens = { Reports: ReportsScreen };
