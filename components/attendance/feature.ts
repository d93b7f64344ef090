import type { Feature } from '@/components/common';

export const attendanceFeature: Feature = {};
