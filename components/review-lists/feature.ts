import type { Feature, Navigation } from '@/components/common';

import { OpenListsBackground } from './OpenListsBackground';
import { reviewListPages, reviewMarkKind } from './queries';

function openList(navigation: Navigation, { reviewListId }: Record<string, unknown>) {
  navigation.navigate('ReviewList', { reviewListId: reviewListId as string });
}

export const reviewListsFeature: Feature = {
  background: { permission: 'crop.record', Component: OpenListsBackground },
  offlineEndpoints: ['getReviewList', reviewListPages.endpointName],
  outboxKinds: [reviewMarkKind],
  notificationTargets: { 'reviewLists.assigned': openList, 'reviewLists.completed': openList },
};
