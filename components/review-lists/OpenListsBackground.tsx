import { api } from '@/services/api';

import { reviewListPages } from './queries';

function ListSubscription({ reviewListId }: { reviewListId: string }) {
  api.endpoints.getReviewList.useQuerySubscription({ reviewListId });
  return null;
}

/** Keeps the open lists on the phone, so that one can be worked without signal. */
export function OpenListsBackground() {
  const { currentData } = reviewListPages.usePages({ isClosed: false });
  return currentData?.map(({ id }) => <ListSubscription key={id} reviewListId={id} />);
}
