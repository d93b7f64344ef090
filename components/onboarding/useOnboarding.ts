import { useKnowledgeItems, useSafetyStatus, useSyncedQueryOptions } from '@/components/knowledge';
import { useListOnboardingItemsQuery } from '@/services/api';

/** Returns the member's checklist, offline too. A safety step is done as soon as its acknowledgement is queued. */
export function useOnboarding() {
  const stepsQuery = useListOnboardingItemsQuery(undefined, useSyncedQueryOptions());
  const { getItem, query: itemsQuery } = useKnowledgeItems();
  const { isAcknowledged } = useSafetyStatus();
  const steps = (stepsQuery.currentData ?? []).flatMap(({ id, knowledgeItemId, doneAt }) => {
    const item = getItem(knowledgeItemId);
    return item ? { id, item, isDone: item.isSafety ? isAcknowledged(item) : doneAt !== undefined } : [];
  });
  return {
    steps,
    doneCount: steps.filter((step) => step.isDone).length,
    nextStep: steps.find((step) => !step.isDone),
    query: {
      currentData: itemsQuery.currentData && stepsQuery.currentData,
      error: itemsQuery.error ?? stepsQuery.error,
      refetch: () => Promise.all([itemsQuery.refetch(), stepsQuery.refetch()]),
    },
  };
}

export type OnboardingStep = ReturnType<typeof useOnboarding>['steps'][number];
