import chartIncreasing from '@iconify-icons/fluent-emoji-flat/chart-increasing';
import farmer from '@iconify-icons/fluent-emoji-flat/farmer';
import handshake from '@iconify-icons/fluent-emoji-flat/handshake';
import pottedPlant from '@iconify-icons/fluent-emoji-flat/potted-plant';
import roundPushpin from '@iconify-icons/fluent-emoji-flat/round-pushpin';
import seedling from '@iconify-icons/fluent-emoji-flat/seedling';

import type { Picture } from '@/components/common';
import type { PreviewImportApiArg, Profile } from '@/services/api';

export type ImportKind = PreviewImportApiArg['kind'];
type Module = Profile['organization']['modules'][number];

export const importKinds: Record<ImportKind, { picture: Picture; module?: Module }> = {
  members: { picture: farmer },
  products: { picture: pottedPlant, module: 'crop' },
  locations: { picture: roundPushpin, module: 'crop' },
  batches: { picture: seedling, module: 'crop' },
  forecasts: { picture: chartIncreasing, module: 'sales' },
  commitments: { picture: handshake, module: 'sales' },
};

export function listEnabledKinds(modules: readonly Module[]): ImportKind[] {
  return (Object.keys(importKinds) as ImportKind[]).filter((kind) => {
    const { module } = importKinds[kind];
    return !module || modules.includes(module);
  });
}
