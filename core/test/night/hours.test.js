import fc from 'fast-check';
import {expect, test} from 'vitest';
import {isNight} from '../../src/night/hours';

const hours = (nightStart, nightEnd) => ({
  nightStart,
  nightEnd,
  timezone: 'Europe/Stockholm',
});

test.each([
  ['2027-01-06T20:59Z', false],
  ['2027-01-06T21:00Z', true],
  ['2027-01-06T23:00Z', true],
  ['2027-03-28T03:59Z', true],
  ['2027-03-28T04:00Z', false],
  ['2027-10-31T04:59Z', true],
  ['2027-10-31T05:00Z', false],
])('22:00–06:00 in Stockholm, at %s: night is %s', (time, expected) => {
  expect(isNight(time, hours('22:00', '06:00'))).toBe(expected);
});

test.each([
  [null, null],
  ['22:00', null],
  [null, '06:00'],
  ['23:00', '23:00'],
])('is off from %s to %s', (start, end) => {
  expect(isNight('2027-01-06T22:00Z', hours(start, end))).toBe(false);
});

test('swapping start and end swaps night and day', () => {
  const clockTime = fc
    .integer({min: 0, max: 24 * 60 - 1})
    .map((minute) => new Date(minute * 60_000).toISOString().slice(11, 16));
  const time = fc.integer({min: Date.UTC(2027, 0), max: Date.UTC(2029, 0)});
  fc.assert(
    fc.property(clockTime, clockTime, time, (start, end, now) => {
      fc.pre(start !== end);
      expect(isNight(now, hours(start, end))).toBe(
        !isNight(now, hours(end, start)),
      );
    }),
    {seed: 8},
  );
});
