import type { Feature } from '@/components/common';

export const plannerFeature: Feature = {};
