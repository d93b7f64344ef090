import { listChanges, toAdjustmentInput, type AdjustmentValues } from './adjustment';

function buildValues(overrides: Partial<AdjustmentValues>): AdjustmentValues {
  const defaults = { leaveTypeId: 'type', memberIds: ['member'], minutes: 240, isAboveLimit: false, note: '' };
  return { ...defaults, kind: 'grant', direction: 'add', ...overrides };
}

test('a subtracting correction is sent as negative minutes', () => {
  expect(toAdjustmentInput(buildValues({ kind: 'correction', direction: 'subtract' }), 'id').minutes).toBe(-240);
});

test('a grant ignores the options of the other kinds', () => {
  expect(listChanges(buildValues({ direction: 'subtract', isAboveLimit: true }), [0, 960])).toEqual([240, 240]);
});

test('an expiry above a limit changes only the balances above it', () => {
  expect(listChanges(buildValues({ kind: 'expiry', isAboveLimit: true }), [960, 240, -30])).toEqual([-720]);
});
