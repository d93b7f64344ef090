import type { Feature } from '@/components/common';

export const leaveFeature: Feature = {};
