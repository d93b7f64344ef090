import { createFormatter } from './format';

test.each([
  [950, '950'],
  [1240, '1,2k'],
  [-145_300, '−145k'],
  [2_500_000, '2,5M'],
])('%d is %s in compact Dutch', (value, expected) => {
  expect(createFormatter('nl', 'nl', 'Europe/Amsterdam').formatCompactNumber(value)).toBe(expected);
});
