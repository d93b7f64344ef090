import type { Person } from '../../accounts';

export interface ScanCode {
  label: string;
  text: string;
}

/** Lists codes that hang in the demo nursery. */
export type ScanCodeSource = (demoAdmin: Person) => Promise<ScanCode[]>;
