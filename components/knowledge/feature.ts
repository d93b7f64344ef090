import type { Feature } from '@/components/common';

export const knowledgeFeature: Feature = {};
