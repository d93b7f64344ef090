import type { Demo } from './people';

export const loadCollaboration: (demo: Demo) => Promise<void> = () => Promise.resolve();
