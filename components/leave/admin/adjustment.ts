import type { LeaveAdjustmentInput } from '@/services/api';

export type AdjustmentKind = LeaveAdjustmentInput['kind'];

export interface AdjustmentValues {
  kind: AdjustmentKind;
  leaveTypeId: string;
  memberIds: string[];
  minutes: number | undefined;
  /** For a correction. A phone's decimal keypad has no minus sign. */
  direction: 'add' | 'subtract';
  /** For an expiry or payout: `minutes` is then what each member keeps. */
  isAboveLimit: boolean;
  note: string;
}

export function isDeduction(kind: AdjustmentKind): boolean {
  return kind === 'expiry' || kind === 'payout';
}

export function usesLimit({ kind, isAboveLimit }: Pick<AdjustmentValues, 'kind' | 'isAboveLimit'>): boolean {
  return isDeduction(kind) && isAboveLimit;
}

export function toAdjustmentInput(values: AdjustmentValues, clientId: string): LeaveAdjustmentInput {
  const { kind, leaveTypeId, memberIds, note, minutes = 0 } = values;
  const input = { clientId, kind, leaveTypeId, memberIds, note };
  if (usesLimit(values)) return { ...input, remainingMin: minutes };
  return { ...input, minutes: kind === 'correction' && values.direction === 'subtract' ? -minutes : minutes };
}

/** Returns the change to each balance that the adjustment would make, leaving out the unchanged ones. */
export function listChanges(values: AdjustmentValues, balanceMinutes: number[]): number[] {
  const { minutes = 0, remainingMin } = toAdjustmentInput(values, '');
  const fixedChange = isDeduction(values.kind) ? -minutes : minutes;
  return balanceMinutes
    .map((balanceMin) => (remainingMin === undefined ? fixedChange : Math.min(0, remainingMin - balanceMin)))
    .filter((change) => change !== 0);
}
