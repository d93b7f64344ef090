import type { Demo } from './people';

export const loadClock: (demo: Demo) => Promise<void> = () => Promise.resolve();
