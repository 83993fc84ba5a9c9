import { groupByDay } from './log-days';

const KARACHI = { offsetAt: () => 5 * 3_600_000 };
const parseLocalTime = (time) => Date.parse(`${time}+05:00`);

function countRowsByDay(...localTimes) {
  const log = localTimes.map((time) => ({ at: parseLocalTime(time) }));
  const days = groupByDay(log, KARACHI, parseLocalTime('2027-01-08T12:00'));
  return days.map(({ daysAgo, data }) => ({ daysAgo, rowCount: data.length }));
}

test('rows are grouped by the local date, not the UTC date', () => {
  expect(countRowsByDay('2027-01-08T05:45', '2027-01-08T00:00', '2027-01-07T23:59')).toEqual([
    { daysAgo: 0, rowCount: 2 },
    { daysAgo: 1, rowCount: 1 },
  ]);
});

test('rows keep their order after the clock was set back', () => {
  const days = countRowsByDay('2027-01-08T11:00', '2027-01-09T06:00', '2027-01-08T20:00');
  expect(days.map(({ daysAgo }) => daysAgo)).toEqual([0, -1, 0]);
});
