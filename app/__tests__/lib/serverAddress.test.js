import {serverAddress} from 'lib/serverAddress';

const release = serverAddress({allowHttp: false});
const problemOf = (text) =>
  release.safeParse(text).error.issues[0].params.problem;

test.each([
  [' Reception.Example.com ', 'https://reception.example.com'],
  ['https://example.com:8443/', 'https://example.com:8443'],
  ['HTTPS://example.com/app/password?token=AbC', 'https://example.com'],
  ['[fd00::1]:8443', 'https://[fd00::1]:8443'],
])('reads %s', (typed, origin) => {
  expect(release.parse(typed)).toBe(origin);
});

test.each(['our office', 'ftp://example.com', 'anna@example.com', 'https://'])(
  'refuses %s',
  (typed) => expect(problemOf(typed)).toBe('welcome.server.malformed'),
);

test('only a development build takes plain HTTP', () => {
  expect(problemOf('http://example.com')).toBe('welcome.server.httpsNeeded');
  expect(serverAddress({allowHttp: true}).parse('http://localhost:8080')).toBe(
    'http://localhost:8080',
  );
});
