import { addAccountsRoutes } from './accounts';
import { addClockRoutes } from './clock';
import { addCollaborationRoutes } from './collaboration';
import { addCropRoutes } from './crop';
import { addHoursRoutes } from './hours';
import { addKnowledgeRoutes } from './knowledge';
import { addLeaveRoutes } from './leave';
import { addPlanningRoutes } from './planning';
import { addSalesRoutes } from './sales';
import { addUpdatesRoutes } from './updates';
import { MemoryServer } from './MemoryServer';
import type { Profile } from '@/services/api';

export { MemoryServer, ProblemError } from './MemoryServer';
export { AREA_ID, buildProfile, ORG_ID } from './profile';

const routeAdders = [
  addAccountsRoutes,
  addClockRoutes,
  addCropRoutes,
  addSalesRoutes,
  addPlanningRoutes,
  addKnowledgeRoutes,
  addUpdatesRoutes,
  addHoursRoutes,
  addLeaveRoutes,
  addCollaborationRoutes,
];

export function createMemoryServer(profile: Profile): MemoryServer {
  const server = new MemoryServer(profile);
  for (const addRoutes of routeAdders) addRoutes(server);
  return server;
}
