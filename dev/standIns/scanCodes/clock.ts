import { formatBadgeCode } from '@/components/clock/codes';

import type { ScanCodeSource } from './types';

export const listClockCodes: ScanCodeSource = async (admin) => {
  const [sites, { members }] = await Promise.all([
    admin.call('listSites', undefined),
    admin.call('getRoster', undefined),
  ]);
  const posters = await Promise.all(sites.map((site) => admin.call('getSitePoster', { siteId: site.id })));
  return [
    ...posters.map(({ site, code }) => ({ label: site.name, text: code })),
    ...members.flatMap(({ displayName, badgeId }) =>
      badgeId ? [{ label: `Badge: ${displayName}`, text: formatBadgeCode(admin.orgId, badgeId) }] : [],
    ),
  ];
};
