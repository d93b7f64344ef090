import type { MemoryServer } from './MemoryServer';

export const addPlanningRoutes: (server: MemoryServer) => void = () => undefined;
