import { combineDateAndTime, getStartOfWeek, getWeekOfDate, listWeeks } from './dates';
import { html } from './html';
import { filterBySearch, parseDecimal } from './text';

test('a week range crosses a year with 53 weeks', () => {
  expect(listWeeks('2026-W52', 4)).toEqual(['2026-W52', '2026-W53', '2027-W01', '2027-W02']);
});

test("New Year's Day can belong to the previous ISO year", () => {
  expect(getWeekOfDate('2027-01-01')).toBe('2026-W53');
});

test("the start of a week follows the organization's setting", () => {
  expect(getStartOfWeek('2027-02-13', 0)).toBe('2027-02-07');
});

test('a local time follows daylight saving time', () => {
  expect(combineDateAndTime('2027-03-28', '06:00', 'Europe/Amsterdam')).toBe('2027-03-28T04:00:00.000Z');
});

test.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 12 ', 12],
  ['', undefined],
  ['1.250', NaN],
  ['12a', NaN],
])('the typed number %j is %p', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

test('search ignores case, accents and word order', () => {
  expect(filterBySearch(['Michał Wójcik', 'Marta Kowalska'], 'WOJ michal', (name) => name)).toEqual(['Michał Wójcik']);
});

test("users' text stays text in a printed document", () => {
  expect(html`<b>${'<i>"A&B"'}</b>`.markup).toBe('<b>&#60;i&#62;&#34;A&#38;B&#34;</b>');
});
