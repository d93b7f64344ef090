import type { MemoryServer } from './MemoryServer';

export const addCropRoutes: (server: MemoryServer) => void = () => undefined;
