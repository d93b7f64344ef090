import type { Feature } from '@/components/common';

export const cropFeature: Feature = {};
