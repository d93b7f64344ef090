import { useListCommitmentsQuery, type CommitmentSummary } from '@/services/api';

/** Returns the commitments that have an unresolved shortage alert, earliest week first. */
export function useShortages(): CommitmentSummary[] {
  return useListCommitmentsQuery({ isShort: true, limit: 100 }).data?.items ?? [];
}
