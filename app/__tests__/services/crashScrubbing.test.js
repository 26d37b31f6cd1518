import fc from 'fast-check';
import {scrubCrash} from 'services/crashScrubbing';

const frame = {
  filename: 'app:///main.jsbundle',
  function: 'render',
  lineno: 1,
  colno: 4711,
};
const crash = (exception, rest) => ({
  exception: {values: [exception]},
  ...rest,
});
const scrubbed = (exception) =>
  scrubCrash(crash(exception)).exception.values[0];

test.each([
  [
    "Cannot read properties of undefined (reading 'Åsa')",
    'Cannot read properties of undefined …',
  ],
  ['undefined is not a function', 'undefined is not a function'],
  ['Invalid plate ABC-123 for sara lind', 'Invalid …'],
  ['Failed to fetch https://office.example/r/k3J9xQ', 'Failed to fetch …'],
  ['山田 太郎 is not defined', '… is not defined'],
])('%s becomes %s', (value, expected) => {
  expect(scrubbed({type: 'TypeError', value})).toMatchObject({
    type: 'TypeError',
    value: expected,
  });
});

test('keeps the frames in our code, and drops those that name a page', () => {
  const inPage = {
    ...frame,
    filename: 'https://office.example/app/password?token=k3J9xQ',
  };
  const inMessage = {filename: 'sara.lind.js', function: 'Sara'};

  expect(
    scrubbed({stacktrace: {frames: [inPage, inMessage, frame]}}).stacktrace
      .frames,
  ).toEqual([frame]);
});

test('lets a secret through in no part of a report', () => {
  fc.assert(
    fc.property(
      fc.stringMatching(/^[A-Za-z0-9]{12,24}$/),
      fc.string(),
      (secret, around) => {
        const text = `${around}${secret}${around}`;
        const event = crash(
          {type: text, value: text, mechanism: {type: 'generic', data: {text}}},
          {
            message: text,
            transaction: text,
            user: {username: text},
            tags: {text},
            extra: {__serialized__: {visitorName: text}},
            breadcrumbs: [{message: text}],
            contexts: {device: {name: text}, state: {text}},
            request: {url: text, headers: {Referer: text, Authorization: text}},
          },
        );
        expect(JSON.stringify(scrubCrash(event))).not.toContain(secret);
      },
    ),
    {seed: 6},
  );
});
