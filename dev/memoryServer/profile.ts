import type { Member, Profile } from '@/services/api';

type Role = Member['roles'][number];
type Permissions = Profile['permissions'];

const everyone: Permissions = ['profile.use', 'directory.read', 'inbox.use', 'crop.read', 'knowledge.read'];
const worker: Permissions = [
  ...everyone,
  'today.use',
  'time.record',
  'leave.request',
  'planning.record',
  'crop.record',
];
const supervisor: Permissions = [
  ...worker,
  'time.manage',
  'leave.manage',
  'planning.manage',
  'staff.manage',
  'crop.manage',
  'products.manage',
  'reports.read',
  'updates.send',
];
const sales: Permissions = [...everyone, 'products.manage', 'sales.manage'];
const admin: Permissions = [
  ...supervisor,
  'sales.manage',
  'time.administer',
  'leave.administer',
  'planning.administer',
  'crop.administer',
  'knowledge.administer',
  'organization.administer',
];

export const ORG_ID = '00000000-0000-4000-8000-000000000001';
export const AREA_ID = '00000000-0000-4000-8000-000000000002';

/** Returns the profile of Marta Kowalska in a role, with every module on. */
export function buildProfile(role: Role = 'worker', member: Partial<Member> = {}): Profile {
  return {
    account: { id: '00000000-0000-4000-8000-000000000003', username: 'marta' },
    member: {
      id: '00000000-0000-4000-8000-000000000004',
      orgId: ORG_ID,
      displayName: 'Marta Kowalska',
      roles: [role],
      areaIds: [AREA_ID],
      startDate: '2026-01-01',
      active: true,
      workingMinutes: [480, 480, 480, 480, 480, 0, 0],
      payrollNumber: '',
      ...member,
    },
    organization: {
      id: ORG_ID,
      name: 'Test nursery',
      modules: ['time', 'leave', 'planning', 'crop', 'sales', 'knowledge'],
      defaultLanguage: 'en',
      timeZone: 'Europe/Amsterdam',
      weekStartsOn: 1,
      isWeekStartLocked: false,
    },
    permissions: { worker, supervisor, sales, admin }[role],
    isNewStarter: false,
  };
}
