import { getFollowingPeriod } from './payrollPeriods';

test('a calendar month is followed by the next month', () => {
  expect(getFollowingPeriod({ from: '2027-01-01', to: '2027-01-31' })).toEqual({
    from: '2027-02-01',
    to: '2027-02-28',
  });
});

test('four weeks are followed by four weeks', () => {
  expect(getFollowingPeriod({ from: '2027-01-04', to: '2027-01-31' })).toEqual({
    from: '2027-02-01',
    to: '2027-02-28',
  });
});
