import { getDaySegments } from './dayBar';

test('daytime hours are one segment', () => {
  expect(getDaySegments({ opensAt: 360, closesAt: 1080 })).toEqual([{ start: 0.25, end: 0.75 }]);
});

test('closing after midnight wraps to the start of the bar', () => {
  expect(getDaySegments({ opensAt: 720, closesAt: 1620 })).toEqual([
    { start: 0, end: 0.125 },
    { start: 0.5, end: 1 },
  ]);
});

test('24 hours fill the bar, whatever the opening time', () => {
  expect(getDaySegments({ opensAt: 360, closesAt: 1800 })).toEqual([{ start: 0, end: 1 }]);
});
