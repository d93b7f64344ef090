import type { Feature } from '@/components/common';

export const discussionsFeature: Feature = {};
