import type { MemoryServer } from './MemoryServer';

export const addCollaborationRoutes: (server: MemoryServer) => void = () => undefined;
