import type { Demo } from './people';

export const loadKnowledge: (demo: Demo) => Promise<void> = () => Promise.resolve();
