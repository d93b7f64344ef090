import type { Feature } from '@/components/common';

export const labelsFeature: Feature = {};
