import type { Area, Colleague } from '@/services/api';

import type { MemoryServer } from './MemoryServer';
import { AREA_ID } from './profile';

export const createDirectoryState = () => ({
  areas: [{ id: AREA_ID, name: 'Tunnels' }] as Area[],
  colleagues: [] as Colleague[],
});

export function addAccountsRoutes(server: MemoryServer) {
  const { areas, colleagues } = server.getState(createDirectoryState);
  server.handle('getProfile', () => server.profile);
  server.handle('listMemberships', () => {
    const { account, member, organization } = server.profile;
    return {
      account,
      memberships: [
        { memberId: member.id, orgId: organization.id, organizationName: organization.name, roles: member.roles },
      ],
    };
  });
  server.handle('selectOrganization', () => ({ token: 'member-token' }));
  server.handle('setLanguage', ({ languageInput }) => {
    server.profile = { ...server.profile, member: { ...server.profile.member, language: languageInput.language } };
    return {};
  });
  server.handle('signOut', () => ({}));
  server.handle('getSetupProgress', () => ({
    hasArea: true,
    hasSite: true,
    hasColleague: true,
    hasBatch: true,
    hasLeaveGrant: true,
    hasKnowledgeItem: true,
  }));
  server.handle('listAreas', () => areas);
  server.handle('listColleagues', () => [{ ...server.profile.member, hasAccount: true }, ...colleagues]);
}
