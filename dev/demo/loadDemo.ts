import { createSessionToken } from '../accounts';
import { loadClock } from './clock';
import { loadCollaboration } from './collaboration';
import { loadCrop } from './crop';
import { loadHours } from './hours';
import { loadKnowledge } from './knowledge';
import { loadLeave } from './leave';
import { loadPlanning } from './planning';
import { loadSales } from './sales';
import { loadUpdates } from './updates';
import { DEMO_ADMIN_USERNAME } from './logins';
import { loadPeople } from './people';

/** Each loader may read, through the API, what the loaders before it stored. */
const loaders = [
  loadKnowledge,
  loadCrop,
  loadSales,
  loadPlanning,
  loadClock,
  loadLeave,
  loadHours,
  loadCollaboration,
  loadUpdates,
];

export async function isDemoLoaded(apiUrl: string): Promise<boolean> {
  return (await createSessionToken(apiUrl, DEMO_ADMIN_USERNAME)) !== '';
}

export async function loadDemo(apiUrl: string): Promise<void> {
  const demo = await loadPeople(apiUrl);
  for (const load of loaders) await load(demo);
}
