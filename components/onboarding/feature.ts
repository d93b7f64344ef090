import type { Feature } from '@/components/common';

export const onboardingFeature: Feature = {};
