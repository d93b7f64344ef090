import type { MemoryServer } from './MemoryServer';

export const addClockRoutes: (server: MemoryServer) => void = () => undefined;
