import type { MemoryServer } from './MemoryServer';

export const addLeaveRoutes: (server: MemoryServer) => void = () => undefined;
