import type { Demo } from './people';

export const loadLeave: (demo: Demo) => Promise<void> = () => Promise.resolve();
