import farmer from '@iconify-icons/fluent-emoji-flat/farmer';
import gear from '@iconify-icons/fluent-emoji-flat/gear';
import houseWithGarden from '@iconify-icons/fluent-emoji-flat/house-with-garden';
import worldMap from '@iconify-icons/fluent-emoji-flat/world-map';

import type { Feature } from '@/components/common';
import { useListAreasQuery, useListColleaguesQuery } from '@/services/api';

const permission = 'organization.administer';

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
      permission,
      picture: gear,
      getLabel: (t) => t('admin.title'),
      open: (navigation) => navigation.navigate('Admin'),
    },
  ],
  adminRows: [
    {
      permission,
      picture: houseWithGarden,
      getLabel: (t) => t('admin.settings.title'),
      open: (navigation) => navigation.navigate('OrganizationSettings'),
    },
    {
      permission,
      picture: farmer,
      getLabel: (t) => t('admin.members.title'),
      open: (navigation) => navigation.navigate('Members'),
    },
    {
      permission,
      picture: worldMap,
      getLabel: (t) => t('admin.areas.title'),
      open: (navigation) => navigation.navigate('Areas'),
    },
  ],
};
