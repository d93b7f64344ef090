import type { AllocationsInput, AssignableBatch } from '@/services/api';

/** Returns the batches from which the proposal takes more than is assigned now. */
export function listProposedAdditions(batches: AssignableBatch[]): AssignableBatch[] {
  return batches.filter((batch) => batch.proposedQty > batch.allocatedQty);
}

export function buildProposalInput(batches: AssignableBatch[]): AllocationsInput {
  return {
    allocations: batches.flatMap(({ id, proposedQty }) => (proposedQty > 0 ? { batchId: id, qty: proposedQty } : [])),
  };
}
