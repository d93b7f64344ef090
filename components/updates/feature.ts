import type { Feature } from '@/components/common';

export const updatesFeature: Feature = {};
