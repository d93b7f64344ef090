import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';
import tulip from '@iconify-icons/fluent-emoji-flat/tulip';

import type { Feature } from '@/components/common';
import {
  useListCropTermsQuery,
  useListLocationsQuery,
  useListProductsQuery,
  type RestrictEntryApiArg,
} from '@/services/api';

import { useCatalogueSync } from './catalogue/hooks';
import { CropScreen } from './CropScreen';
import { batchEventKind, batchHistory } from './events/outboxKinds';
import { entryRestrictionKind } from './restrictions';

const permission = 'crop.administer';

function CropSync() {
  useCatalogueSync();
  useListProductsQuery();
  useListLocationsQuery();
  useListCropTermsQuery();
  return null;
}

export const cropFeature: Feature = {
  tab: {
    name: 'Crop',
    icon: 'sprout',
    Screen: CropScreen,
    getLabel: (t) => t('crop.title'),
    isVisible: ({ permissions }) => permissions.includes('crop.read'),
  },
  background: { permission: 'crop.read', Component: CropSync },
  offlineEndpoints: ['listProducts', 'listLocations', 'listCropTerms', 'getBatch', batchHistory.endpointName],
  outboxKinds: [batchEventKind, entryRestrictionKind],
  outboxEditors: {
    [batchEventKind.name]: (navigation, { clientId }) => navigation.navigate('RefusedBatchEvent', { clientId }),
    [entryRestrictionKind.name]: (navigation, { clientId, payload }) =>
      navigation.navigate('LocationDetail', {
        locationId: (payload as RestrictEntryApiArg).locationId,
        failedClientId: clientId,
      }),
  },
  adminRows: [
    {
      permission,
      picture: tulip,
      getLabel: (t) => t('crop.products.title'),
      open: (navigation) => navigation.navigate('Products'),
    },
    {
      permission,
      picture: roundPushpin,
      getLabel: (t) => t('crop.locations.title'),
      open: (navigation) => navigation.navigate('Locations'),
    },
    {
      permission,
      picture: seedling,
      getLabel: (t) => t('crop.terms.title'),
      open: (navigation) => navigation.navigate('CropTerms'),
    },
  ],
};
