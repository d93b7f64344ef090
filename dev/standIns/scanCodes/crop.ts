import { formatLabelPayload } from '@/components/crop/labelCodes';

import { FEATURED_BATCH_CODE, RESTRICTED_LOCATION_CODE } from '../../demo/crop';
import type { ScanCodeSource } from './types';

export const listCropCodes: ScanCodeSource = async (admin) => {
  const { orgId } = admin;
  const [featured, others, locations] = await Promise.all([
    admin.call('searchBatches', { code: FEATURED_BATCH_CODE }),
    admin.call('searchBatches', { limit: 1 }),
    admin.call('listLocations', undefined),
  ]);
  return [
    ...[...featured.items, ...others.items].map(({ id, code }) => ({
      label: `Batch ${code}`,
      text: formatLabelPayload({ orgId, kind: 'batch', id }),
    })),
    ...locations
      .filter(({ code }) => code === RESTRICTED_LOCATION_CODE)
      .map(({ id, name }) => ({ label: name, text: formatLabelPayload({ orgId, kind: 'location', id }) })),
  ];
};
