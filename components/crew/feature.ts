import type { Feature } from '@/components/common';

export const crewFeature: Feature = {};
