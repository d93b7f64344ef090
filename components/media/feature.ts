import type { Feature } from '@/components/common';

import { photoUploadKind } from './uploads';

export const mediaFeature: Feature = { outboxKinds: [photoUploadKind] };
