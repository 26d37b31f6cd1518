import {backoffMs} from 'lib/backoff';

test('waits double from 1 s and never pass 30 s', () => {
  const waits = (random) =>
    [0, 1, 2, 3, 4, 5000].map((failures) => backoffMs(failures, () => random));
  expect(waits(0)).toEqual([1000, 2000, 4000, 8000, 15_000, 15_000]);
  expect(waits(1)).toEqual([2000, 4000, 8000, 16_000, 30_000, 30_000]);
});
