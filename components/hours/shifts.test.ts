import type { ClockEvent, ClockShift } from '@/services/api';
import { combineDateAndTime } from '@/utils/dates';

import { buildCorrection, overlapsShifts, resolveShiftTimes } from './shifts';

const TIME_ZONE = 'Europe/Amsterdam';
const DATE = '2027-02-02';
const CLIENT_IDS = { in: 'new-in', out: 'new-out' };

const getInstant = (time: string, date = DATE) => combineDateAndTime(date, time, TIME_ZONE);

function buildShift(startAt?: string, finishAt?: string): ClockShift {
  const buildEvent = (kind: ClockEvent['kind'], at?: string): ClockEvent | undefined =>
    at ? { id: `old-${kind}`, kind, at, receivedAt: at, memberId: 'marta', manual: false, flags: [] } : undefined;
  const events = { in: buildEvent('in', startAt), out: buildEvent('out', finishAt) };
  return { ...events, memberId: 'marta', workDate: DATE, minutes: 0, isOpen: false };
}

test('a finish before the start is on the next day, across a clock change too', () => {
  expect(resolveShiftTimes({ start: '22:00', finish: '06:00' }, '2027-03-27', TIME_ZONE)).toEqual({
    startAt: '2027-03-27T21:00:00.000Z',
    finishAt: '2027-03-28T04:00:00.000Z',
  });
});

test('a start added to a lone early clock-out is on the day before', () => {
  const shift = buildShift(undefined, getInstant('02:30'));

  const { startAt } = resolveShiftTimes({ start: '22:00', finish: '02:30' }, DATE, TIME_ZONE, shift);

  expect(startAt).toBe(getInstant('22:00', '2027-02-01'));
});

test('a lone early clock-out keeps its date when its time is edited too', () => {
  const shift = buildShift(undefined, getInstant('02:30'));

  expect(resolveShiftTimes({ start: '22:00', finish: '03:00' }, DATE, TIME_ZONE, shift)).toEqual({
    startAt: getInstant('22:00', '2027-02-01'),
    finishAt: getInstant('03:00'),
  });
});

test('a correction replaces only the time that was edited', () => {
  const shift = buildShift('2027-02-02T06:00:41.5Z', getInstant('07:05', '2027-02-03'));

  const instants = resolveShiftTimes({ start: '07:00', finish: '15:30' }, DATE, TIME_ZONE, shift);

  expect(buildCorrection(instants, CLIENT_IDS, shift)).toEqual({
    voidEventIds: ['old-out'],
    addEvents: [{ clientId: 'new-out', kind: 'out', at: getInstant('15:30') }],
  });
});

test.each([
  ['11:00', '13:00', true],
  ['06:00', '13:00', true],
  ['12:00', '13:00', false],
])('%s to %s overlaps a shift from 07:00 to 12:00: %s', (start, finish, isOverlapping) => {
  const instants = { startAt: getInstant(start), finishAt: getInstant(finish) };

  expect(overlapsShifts(instants, [buildShift(getInstant('07:00'), getInstant('12:00'))])).toBe(isOverlapping);
});
