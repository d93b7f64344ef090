import type { BatchEventInput } from '@/services/api';

import { CountSheet } from './CountSheet';
import { GrowthSheet } from './GrowthSheet';
import { LossSheet } from './LossSheet';
import { MoveSheet } from './MoveSheet';
import { NoteSheet } from './NoteSheet';
import { PotOnSheet } from './PotOnSheet';

export const eventSheets = {
  loss: LossSheet,
  adjust: CountSheet,
  move: MoveSheet,
  potOn: PotOnSheet,
  growth: GrowthSheet,
  note: NoteSheet,
};

export type EventSheetName = keyof typeof eventSheets;

export function getEventSheetName({ kind, pottingOn }: BatchEventInput): EventSheetName {
  if (kind !== 'split') return kind;
  return pottingOn ? 'potOn' : 'move';
}
