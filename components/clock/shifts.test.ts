import { appendQueuedEvents, needsFinishQuestion, sumMinutesSince, type KnownEvent } from './shifts';

const ZONE = 'Europe/Amsterdam';

function buildEvent(kind: KnownEvent['kind'], localTime: string): KnownEvent {
  return { id: localTime, kind, at: `${localTime}+01:00` };
}

const parseLocalTime = (localTime: string) => Date.parse(`${localTime}+01:00`);

test('a Sunday night shift counts in the week in which it began', () => {
  const events = [buildEvent('in', '2027-02-07T22:00'), buildEvent('out', '2027-02-08T02:30')];
  const now = parseLocalTime('2027-02-08T09:00');

  expect(sumMinutesSince(events, '2027-02-01', now, ZONE)).toBe(270);
  expect(sumMinutesSince(events, '2027-02-08', now, ZONE)).toBe(0);
});

test('an unpaired event counts nothing, and an open shift counts until now', () => {
  const events = [buildEvent('in', '2027-02-01T06:58'), buildEvent('in', '2027-02-01T07:00:59')];

  expect(sumMinutesSince(events, '2027-02-01', parseLocalTime('2027-02-01T08:00'), ZONE)).toBe(60);
});

test.each([
  ['2027-02-01T07:00', '2027-02-01T20:59', false],
  ['2027-02-01T07:00', '2027-02-01T21:01', true],
  ['2027-02-01T22:00', '2027-02-02T02:30', true],
])('in at %s, clocking at %s asks about the finish: %s', (start, now, expected) => {
  expect(needsFinishQuestion(`${start}+01:00`, parseLocalTime(now), ZONE)).toBe(expected);
});

test('a queued event that the server has already stored appears once', () => {
  const event = buildEvent('in', '2027-02-01T07:00');

  expect(appendQueuedEvents([event], [{ clientId: event.id, kind: 'in', at: event.at }])).toEqual([event]);
});
