import type { Feature } from '@/components/common';

export const clockFeature: Feature = {};
