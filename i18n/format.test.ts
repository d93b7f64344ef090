import { createFormatter } from './format';

afterEach(() => jest.useRealTimers());

test.each([
  [950, '950'],
  [1240, '1,2k'],
  [-145_300, '−145k'],
  [2_500_000, '2,5M'],
])('%d is %s in compact Dutch', (value, expected) => {
  expect(createFormatter('nl', 'nl', 'Europe/Amsterdam').formatCompactNumber(value)).toBe(expected);
});

test.each([
  ['2027-W02', 'Week 2'],
  ['2028-W03', 'Week 3'],
  ['2028-W40', 'Week 40, 2028'],
  ['2026-W40', 'Week 40, 2026'],
])('in November 2027, %s is %s', (week, expected) => {
  jest.useFakeTimers({ now: new Date('2027-11-15T12:00:00Z') });

  expect(createFormatter('en', 'en', 'Europe/Amsterdam').formatWeek(week)).toBe(expected);
});
