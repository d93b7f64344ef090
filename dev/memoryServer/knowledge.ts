import type { MemoryServer } from './MemoryServer';

export const addKnowledgeRoutes: (server: MemoryServer) => void = () => undefined;
