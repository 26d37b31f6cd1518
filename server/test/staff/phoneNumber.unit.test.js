import {expect, test} from 'vitest';
import {readPhone} from '../../src/staff/phoneNumber';

test.each([
  '070-174 06 05',
  '701740605',
  '701740605.0',
  '46,701,740,605',
  '46701740605',
  "'+46701740605",
  '0046 70 174 06 05',
  '+46 (0)70 174 06 05',
  '(+46) 70–174\u00a006\u202f05',
  '\u202a+46 70 174 06 05\u202c',
  '070/174.06.05',
  'tel:+46701740605',
])('%s is read in Sweden', (text) => {
  expect(readPhone(text, 'SE')).toBe('+46701740605');
});

test.each([
  '4.67017E+10',
  '4,67017E+10',
  '70174060.0',
  '070-174 06 05 ext. 12',
  '070-174 06 05 / 070-174 06 06',
  '070-174',
  '+46 70 174 06 0',
  'ask Eva',
  '',
])('%j is not guessed at', (text) => {
  expect(readPhone(text, 'SE')).toBeNull();
});

test('without a country only international numbers are read', () => {
  expect(readPhone('070-174 06 05', null)).toBeNull();
  expect(readPhone('46701740605', null)).toBeNull();
  expect(readPhone('+46 70 174 06 05', null)).toBe('+46701740605');
  expect(readPhone('0046701740605', null)).toBe('+46701740605');
});

test('a foreign number keeps its own country', () => {
  expect(readPhone('+1 (202) 555-0123', 'SE')).toBe('+12025550123');
  expect(readPhone('+44 7700 900123', 'SE')).toBe('+447700900123');
});
