import type { Feature } from '@/components/common';

export const approvalsFeature: Feature = {};
