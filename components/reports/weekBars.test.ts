import { addWeeks } from '@/utils/dates';

import { buildWeekBars } from './weekBars';

function buildWeeks(length: number) {
  return Array.from({ length }, (_, index) => ({ week: addWeeks('2026-W52', index), delta: -10 }));
}

test('weeks that fit have a bar each', () => {
  expect(buildWeekBars(buildWeeks(3), false).map((bar) => bar.weekNumbers)).toEqual(['52', '53', '1']);
});

test('a narrow screen joins weeks, and names and sums each range', () => {
  expect(buildWeekBars(buildWeeks(5), true)).toEqual([
    { weekNumbers: '52–53', delta: -20 },
    { weekNumbers: '1–2', delta: -20 },
    { weekNumbers: '3', delta: -10 },
  ]);
});
