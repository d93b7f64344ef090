import type { Feature } from '@/components/common';

export const reportsFeature: Feature = {};
