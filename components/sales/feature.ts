import type { Feature } from '@/components/common';

export const salesFeature: Feature = {};
