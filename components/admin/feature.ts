import gear from '@iconify-icons/fluent-emoji-flat/gear';

import type { Feature } from '@/components/common';
import { useListAreasQuery, useListColleaguesQuery } from '@/services/api';

function DirectorySync() {
  useListColleaguesQuery();
  useListAreasQuery();
  return null;
}

export const adminFeature: Feature = {
  background: { permission: 'directory.read', Component: DirectorySync },
  offlineEndpoints: ['listColleagues', 'listAreas'],
  profileRows: [
    {
      permission: 'organization.administer',
      picture: gear,
      getLabel: (t) => t('admin.title'),
      open: (navigation) => navigation.navigate('Admin'),
    },
  ],
};
