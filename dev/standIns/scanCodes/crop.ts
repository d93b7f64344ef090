import type { ScanCodeSource } from './types';

export const listCropCodes: ScanCodeSource = () => Promise.resolve([]);
