import type { Demo } from './people';

export const loadPlanning: (demo: Demo) => Promise<void> = () => Promise.resolve();
