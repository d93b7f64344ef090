import type { MemoryServer } from './MemoryServer';

export const addHoursRoutes: (server: MemoryServer) => void = () => undefined;
