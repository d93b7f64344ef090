import type { AssignableBatch, CommitmentSummary, CreateCommitmentsInput, WeekAvailability } from '@/services/api';

import { ProblemError, type MemoryServer } from './MemoryServer';

export function createSalesState() {
  return {
    commitments: [] as CommitmentSummary[],
    /** The batches that every commitment's detail offers. */
    batches: [] as AssignableBatch[],
    /** The rows that every product's table shows. The availability rule is not applied. */
    weeks: [] as WeekAvailability[],
  };
}

export function buildCommitment(fields: Partial<CommitmentSummary> & { productId: string }): CommitmentSummary {
  return {
    id: crypto.randomUUID(),
    customerName: 'Green & Co',
    week: '2027-W14',
    reference: '',
    type: 'order',
    status: 'open',
    qty: 100,
    outstandingQty: fields.qty ?? 100,
    allocatedQty: 0,
    dispatchedQty: 0,
    lateQty: 0,
    shortQty: 0,
    isOverdue: false,
    ...fields,
  };
}

export function addSalesRoutes(server: MemoryServer): void {
  const state = server.getState(createSalesState);

  function findCommitment(commitmentId: string): CommitmentSummary {
    const commitment = state.commitments.find(({ id }) => id === commitmentId);
    if (!commitment) throw new ProblemError(404, 'common.not_found');
    return commitment;
  }

  function changeCommitment(commitmentId: string, changes: Partial<CommitmentSummary>) {
    return { commitments: [Object.assign(findCommitment(commitmentId), changes)], warnings: [] };
  }

  function createCommitments({ clientId, lines, reference = '', ...terms }: CreateCommitmentsInput) {
    const commitments = lines.map((line, index) =>
      buildCommitment({ ...terms, ...line, reference, id: `${clientId}-${index}` }),
    );
    state.commitments.push(...commitments.filter(({ id }) => !state.commitments.some((stored) => stored.id === id)));
    return { commitments: commitments.map(({ id }) => findCommitment(id)), warnings: [] };
  }

  server.handle('listProductAvailability', () => ({ items: [] }));
  server.handle('getAvailability', () => state.weeks);
  server.handle('listDemand', () => ({ items: [] }));
  server.handle('listCustomers', () => ({
    items: [...new Set(state.commitments.map(({ customerName }) => customerName))].map((name) => ({ name })),
  }));
  server.handle('listCommitments', ({ isShort }) => ({
    items: state.commitments.filter(({ shortQty }) => !isShort || shortQty > 0),
  }));
  server.handle('getCommitment', ({ commitmentId }) => ({
    commitment: findCommitment(commitmentId),
    batches: state.batches,
    changes: [],
  }));
  server.handle('createCommitments', ({ createCommitmentsInput }) => createCommitments(createCommitmentsInput));
  server.handle('updateCommitment', ({ commitmentId, updateCommitmentInput }) =>
    changeCommitment(commitmentId, updateCommitmentInput),
  );
  server.handle('cancelCommitment', ({ commitmentId }) => changeCommitment(commitmentId, { status: 'cancelled' }));
}
