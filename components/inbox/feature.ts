import type { Feature } from '@/components/common';

export const inboxFeature: Feature = {};
