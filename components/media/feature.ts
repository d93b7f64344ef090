import type { Feature } from '@/components/common';

export const mediaFeature: Feature = {};
