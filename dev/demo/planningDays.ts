import type { AreaName, Demo } from './people';

export type Username = keyof Demo['people'];

export const demoCrews = {
  'Crew A': ['marta', 'oksana', 'ion', 'piotr', 'elena', 'bram'],
  'Crew B': ['kasia', 'andriy', 'pieter'],
  'Cuttings team': ['carmen', 'mihai', 'iryna'],
  Pickers: ['diego', 'ruben', 'ana'],
} satisfies Record<string, Username[]>;

/** One assignment. Activity types and products go by their English names, and locations by code. */
export interface DemoJob {
  typeName: string;
  people: keyof typeof demoCrews | Username[];
  start: string;
  durationMin: number;
  targetQty?: number;
  /** With a target and neither of these two, the job gets one of the area's batches. */
  productName?: string;
  locationCode?: string;
  note?: string;
}

/** An ordinary day: eight hours for everyone. */
export const usualJobs: Record<AreaName, DemoJob[]> = {
  Tunnels: [
    { typeName: 'Potting', people: 'Crew A', start: '07:00', durationMin: 300, targetQty: 2000 },
    { typeName: 'Spacing', people: 'Crew A', start: '12:00', durationMin: 180, targetQty: 1800 },
    { typeName: 'Trimming', people: 'Crew B', start: '07:00', durationMin: 240, targetQty: 900 },
    { typeName: 'Labelling', people: 'Crew B', start: '11:00', durationMin: 240, targetQty: 1500 },
    { typeName: 'Watering', people: ['luis'], start: '07:00', durationMin: 480, note: 'Tunnels 1 to 6' },
  ],
  Propagation: [
    { typeName: 'Taking cuttings', people: 'Cuttings team', start: '07:00', durationMin: 480, targetQty: 6000 },
    { typeName: 'Sowing', people: ['lotte', 'tomasz'], start: '07:00', durationMin: 480, targetQty: 160 },
  ],
  Dispatch: [
    { typeName: 'Order picking', people: 'Pickers', start: '07:00', durationMin: 330, targetQty: 2400 },
    { typeName: 'Loading', people: 'Pickers', start: '12:30', durationMin: 150, targetQty: 24, locationCode: 'BED1' },
  ],
};

export const pottingJob: DemoJob = { ...usualJobs.Tunnels[0]! };
export const wateringJob: DemoJob = { ...usualJobs.Tunnels[4]!, start: '07:30', durationMin: 240 };
export const trimmingJob: DemoJob = {
  typeName: 'Trimming',
  people: ['marta', 'ion', 'oksana'],
  start: '13:00',
  durationMin: 180,
  targetQty: 600,
  productName: 'Box hedging',
};
