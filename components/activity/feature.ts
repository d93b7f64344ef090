import type { Feature } from '@/components/common';

export const activityFeature: Feature = {};
