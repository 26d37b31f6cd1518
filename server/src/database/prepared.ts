import type {Compilable, CompiledQuery, QueryResult} from 'kysely';
import mapValues from 'lodash/mapValues';
import {LRUCache} from 'lru-cache';
import type {Db} from './database';

const SHAPES_PER_QUERY = 32;

/** Stands for one of the values while the query is built. */
class Slot {
  constructor(readonly index: number) {}
}

/** Collects the values in order, and names the keys and list lengths that they came in. */
function shapeOf(input: unknown, values: unknown[]): string {
  if (typeof input !== 'object' || input === null) {
    values.push(input);
    return input === undefined ? '-' : '?';
  }
  let shape = '(';
  for (const key in input) {
    shape += key + shapeOf(input[key as keyof object], values);
  }
  return `${shape})`;
}

function withSlots(input: unknown, next: () => Slot): unknown {
  if (typeof input !== 'object' || input === null) {
    const slot = next();
    return input === undefined ? undefined : slot;
  }
  const fill = (part: unknown): unknown => withSlots(part, next);
  return Array.isArray(input) ? input.map(fill) : mapValues(input, fill);
}

/**
 * For the queries of every visit, where building the SQL costs more than running it.
 * `build` runs once for each shape of input, with stand-ins for its strings, numbers and nulls:
 * it may place them in the query, but not compare them or compute with them.
 */
export function prepared<Input, Row>(
  build: (db: Db, input: Input) => Compilable<Row>,
): (db: Db, input: Input) => Promise<QueryResult<Row>> {
  const compiled = new LRUCache<string, CompiledQuery<Row>>({
    max: SHAPES_PER_QUERY,
  });

  return (db, input) => {
    const values: unknown[] = [];
    const dialect = db.getExecutor().adapter.constructor.name;
    const key = dialect + shapeOf(input, values);
    let query = compiled.get(key);
    if (!query) {
      let count = 0;
      query = build(
        db,
        withSlots(input, () => new Slot(count++)) as Input,
      ).compile();
      compiled.set(key, query);
    }
    const parameters = query.parameters.map((value) =>
      value instanceof Slot ? values[value.index] : value,
    );
    return db.executeQuery({...query, parameters});
  };
}

export function preparedRows<Input, Row>(
  build: (db: Db, input: Input) => Compilable<Row>,
): (db: Db, input: Input) => Promise<Row[]> {
  const run = prepared(build);
  return async (db, input) => (await run(db, input)).rows;
}

export function preparedRow<Input, Row>(
  build: (db: Db, input: Input) => Compilable<Row>,
): (db: Db, input: Input) => Promise<Row | undefined> {
  const run = prepared(build);
  return async (db, input) => (await run(db, input)).rows[0];
}
