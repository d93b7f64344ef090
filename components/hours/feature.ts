import type { Feature } from '@/components/common';

export const hoursFeature: Feature = {};
