import { findPeriodFault, MINUTE_MS, suggestPeriod, toPeriod, toPeriodFields } from './periods';

const TIME_ZONE = 'Europe/Amsterdam';

const parseTime = (time: string) => Date.parse(`2027-02-01T${time}:00+01:00`);
const buildPeriod = (start: string, end: string) => ({ start: parseTime(start), end: parseTime(end) });

test('a night shift across the clock change lasts its real minutes', () => {
  const fields = { date: '2027-03-27', start: '22:00', end: '06:00', endsNextDay: true };

  const period = toPeriod(fields, TIME_ZONE);

  expect((period.end - period.start) / MINUTE_MS).toBe(420);
  expect(toPeriodFields(period, TIME_ZONE)).toEqual(fields);
});

test('an end that is not after the start is refused', () => {
  expect(findPeriodFault(buildPeriod('10:00', '10:00'), parseTime('12:00'))).toBe('activity.end_before_start');
});

test('an end in the future is refused', () => {
  expect(findPeriodFault(buildPeriod('10:00', '13:00'), parseTime('12:00'))).toBe('activity.future_end');
});

test('the suggested period continues the planned work from the last entry until now', () => {
  expect(suggestPeriod(parseTime('11:15'), parseTime('09:30'), buildPeriod('07:00', '12:00'))).toEqual(
    buildPeriod('09:30', '11:15'),
  );
});

test('work done before its planned time is suggested as the last hour', () => {
  expect(suggestPeriod(parseTime('11:15'), 0, buildPeriod('13:00', '16:00'))).toEqual(buildPeriod('10:15', '11:15'));
});
