import type { Demo } from './people';

export const loadHours: (demo: Demo) => Promise<void> = () => Promise.resolve();
