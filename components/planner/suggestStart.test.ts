import { suggestStart } from './suggestStart';

const assignments = [
  { memberIds: ['marta', 'ion'], start: '07:00', durationMin: 240 },
  { memberIds: ['ion'], start: '12:30', durationMin: 45 },
  { memberIds: ['luis'], start: '22:00', durationMin: 480 },
];

test.each([
  [['bram'], '07:00'],
  [['marta'], '11:00'],
  [['marta', 'ion'], '13:15'],
  [['luis'], '07:00'],
])('new work for %j starts at %s', (memberIds, expected) => {
  expect(suggestStart(assignments, memberIds)).toBe(expected);
});
