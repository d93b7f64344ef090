import { BoardScreen } from './BoardScreen';

export const attendanceScreens = { Board: BoardScreen };
