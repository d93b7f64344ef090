import type { Demo } from './people';

export const loadCrop: (demo: Demo) => Promise<void> = () => Promise.resolve();
