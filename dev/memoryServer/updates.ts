import type { MemoryServer } from './MemoryServer';

export const addUpdatesRoutes: (server: MemoryServer) => void = () => undefined;
