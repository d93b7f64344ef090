import type { Demo } from './people';

export const loadUpdates: (demo: Demo) => Promise<void> = () => Promise.resolve();
