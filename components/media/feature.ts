import type { Feature } from '@/components/common';

import { ImageCacheBackground } from './imageCache';
import { photoUploadKind } from './uploads';

export const mediaFeature: Feature = {
  background: { permission: 'profile.use', Component: ImageCacheBackground },
  outboxKinds: [photoUploadKind],
};
