import type { Demo } from './people';

export const loadSales: (demo: Demo) => Promise<void> = () => Promise.resolve();
