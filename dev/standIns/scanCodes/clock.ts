import type { ScanCodeSource } from './types';

export const listClockCodes: ScanCodeSource = () => Promise.resolve([]);
