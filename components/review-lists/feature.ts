import type { Feature } from '@/components/common';

export const reviewListsFeature: Feature = {};
