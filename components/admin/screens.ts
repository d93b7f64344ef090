import { AdminScreen } from './AdminScreen';

export const adminScreens = { Admin: AdminScreen };
