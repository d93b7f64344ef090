import type { Feature } from '@/components/common';

export const transferFeature: Feature = {};
