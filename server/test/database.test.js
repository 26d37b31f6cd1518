import {expect, test} from 'vitest';
import {preparedRows} from '../src/database/prepared';
import {startOffice} from './support/office.js';

// So far ahead that housekeeping leaves the rows alone.
const FAR = 1e15;
const attempt = (key) => ({key, count: 1, resetAt: FAR});

test('of writes that arrive together, a failing one undoes only itself and sends no event', async () => {
  const {db, write, bus} = (await startOffice({setUp: false})).services
    .database;
  const heard = [];
  bus.on('kiosk.changed', ({id}) => void heard.push(id));

  const outcomes = await Promise.allSettled(
    ['a', 'refused', 'b'].map((key) =>
      write(async (tx) => {
        await tx.db.insertInto('attempt').values(attempt(key)).execute();
        tx.publish('kiosk.changed', {id: key});
        if (key === 'refused') {
          throw new Error('Refused');
        }
      }),
    ),
  );
  expect(outcomes.map(({status}) => status)).toEqual([
    'fulfilled',
    'rejected',
    'fulfilled',
  ]);
  expect(
    await db.selectFrom('attempt').select('key').orderBy('key').execute(),
  ).toEqual([{key: 'a'}, {key: 'b'}]);
  expect(heard.sort()).toEqual(['a', 'b']);
});

test('a prepared query follows the keys, gaps and list lengths of each input', async () => {
  const {db} = (await startOffice({setUp: false})).services.database;
  await db.insertInto('attempt').values(['a', 'b', 'c'].map(attempt)).execute();
  const update = preparedRows((query, {change, keys}) =>
    query
      .updateTable('attempt')
      .set(change)
      .where('key', 'in', keys)
      .returningAll(),
  );

  expect(
    await update(db, {change: {count: 2, resetAt: FAR + 3}, keys: ['a']}),
  ).toEqual([{key: 'a', count: 2, resetAt: FAR + 3}]);
  expect(
    await update(db, {change: {count: 4, resetAt: FAR + 5}, keys: ['b']}),
  ).toEqual([{key: 'b', count: 4, resetAt: FAR + 5}]);
  expect(
    await update(db, {change: {resetAt: FAR + 6, count: 7}, keys: ['b']}),
  ).toEqual([{key: 'b', count: 7, resetAt: FAR + 6}]);
  expect(
    await update(db, {
      change: {count: undefined, resetAt: FAR + 8},
      keys: ['a'],
    }),
  ).toEqual([{key: 'a', count: 2, resetAt: FAR + 8}]);
  expect(
    await update(db, {change: {count: 9, resetAt: FAR + 9}, keys: ['a', 'c']}),
  ).toHaveLength(2);
});
