import {expect, test} from 'vitest';
import {wifiJoinCode} from '../../src/wifi/joinCode';

test('escapes the characters that the format uses', () => {
  expect(wifiJoinCode('Guest;5G', String.raw`a:b,c\d;e`)).toBe(
    String.raw`WIFI:T:WPA;S:Guest\;5G;P:a\:b\,c\\d\;e;;`,
  );
  expect(wifiJoinCode('"Gäst"', ' x ')).toBe(
    String.raw`WIFI:T:WPA;S:\"Gäst\";P: x ;;`,
  );
});

test('a network without a password is open', () => {
  expect(wifiJoinCode('Guest', null)).toBe('WIFI:T:nopass;S:Guest;;');
});
