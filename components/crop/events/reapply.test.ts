import type { Batch, BatchEvent, BatchEventInput, BatchEventResult } from '@/services/api';

import { batchEventKind, PENDING_UPDATED_AT } from './outboxKinds';
import { planReapplication } from './reapply';

const [EARLIER, ENTERED, LATER] = ['2027-02-01T08:00:00Z', '2027-02-01T09:00:00Z', '2027-02-01T10:00:00Z'];

function planAfter(input: Partial<BatchEventInput>, quantity: number, ...events: Partial<BatchEvent>[]) {
  const batch = { quantity, updatedAt: 'current', locationId: 'tunnel' } as Batch;
  return planReapplication(
    { clientId: 'entry', kind: 'adjust', at: ENTERED, baseUpdatedAt: 'stale', ...input },
    { batch, events: events.map((event) => ({ at: LATER, ...event }) as BatchEvent), serverTime: LATER },
    Date.parse(LATER),
  );
}

describe('re-applying', () => {
  test('carries a count forward by every later change of quantity', () => {
    const plan = planAfter({ qty: 480 }, 290, { kind: 'dispatch', delta: -200 }, { kind: 'loss', delta: -10 });

    expect(plan.input).toMatchObject({ qty: 270, baseUpdatedAt: 'current' });
    expect(plan.isOlderThanCount).toBe(false);
  });

  test('does not carry a count forward by a change from before it', () => {
    expect(planAfter({ qty: 480 }, 480, { kind: 'loss', delta: -20, at: EARLIER }).quantityAfter).toBe(480);
  });

  test.each([
    { skewHours: 3, dispatchedAt: LATER, expectedQty: 280 },
    { skewHours: -3, dispatchedAt: EARLIER, expectedQty: 480 },
  ])('corrects a clock skew of $skewHours hours', ({ skewHours, dispatchedAt, expectedQty }) => {
    const getPhoneTimeMs = (instant: string) => Date.parse(instant) + skewHours * 3_600_000;
    const events = [{ kind: 'dispatch', delta: -200, at: dispatchedAt } as BatchEvent];

    const plan = planReapplication(
      { clientId: 'entry', kind: 'adjust', qty: 480, at: new Date(getPhoneTimeMs(ENTERED)).toISOString() },
      { batch: { quantity: 300 } as Batch, events, serverTime: LATER },
      getPhoneTimeMs(LATER),
    );

    expect(plan.input.qty).toBe(expectedQty);
  });

  test('takes a loss from the current quantity', () => {
    expect(planAfter({ kind: 'loss', qty: 20 }, 300, { kind: 'dispatch', delta: -200 }).quantityAfter).toBe(280);
  });

  test("marks a loss that is older than a colleague's count", () => {
    expect(planAfter({ kind: 'loss', qty: 20 }, 480, { kind: 'adjust', delta: -20 }).isOlderThanCount).toBe(true);
  });

  test('is not possible when too few plants are left', () => {
    expect(planAfter({ kind: 'loss', qty: 20 }, 5, { kind: 'dispatch', delta: -495 }).obstacle).toBe('notEnough');
  });

  test('is not possible when the batch is already at the target', () => {
    expect(planAfter({ kind: 'move', toLocationId: 'tunnel' }, 500, { kind: 'move' }).obstacle).toBe('alreadyThere');
  });
});

describe('rebasing', () => {
  function getRebasedBase(batchId: string, baseUpdatedAt: string, sent: Partial<BatchEventInput>) {
    return batchEventKind.rebase!(
      { batchId, batchEventInput: { clientId: 'later', kind: 'loss', baseUpdatedAt } },
      { batchId: 'parent', batchEventInput: { clientId: 'sent', kind: 'loss', baseUpdatedAt: 'first', ...sent } },
      // The batch in a repeated response can already hold a colleague's edit.
      { event: { batchUpdatedAt: 'second' }, batch: { updatedAt: 'third' } } as BatchEventResult,
    ).batchEventInput.baseUpdatedAt;
  }

  test('uses the updatedAt that the sent event produced', () => {
    expect(getRebasedBase('parent', 'first', {})).toBe('second');
  });

  test("gives a split's child its first updatedAt", () => {
    expect(getRebasedBase('child', PENDING_UPDATED_AT, { kind: 'split', childBatchId: 'child' })).toBe('second');
  });

  test('leaves an edit that has not seen what a re-applied one saw', () => {
    expect(getRebasedBase('parent', 'first', { baseUpdatedAt: 'reapplied' })).toBe('first');
  });

  test('leaves an edit of another batch', () => {
    expect(getRebasedBase('other', 'first', {})).toBe('first');
  });
});
