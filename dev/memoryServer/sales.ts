import type { MemoryServer } from './MemoryServer';

export const addSalesRoutes: (server: MemoryServer) => void = () => undefined;
