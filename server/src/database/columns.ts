import {sql, type RawBuilder} from 'kysely';

// Both databases store booleans as 0 or 1, times as milliseconds and JSON as text.

export type Flag = 0 | 1;

declare const holds: unique symbol;
export type Json<Value> = string & {[holds]: Value};

export function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

export function toJson<Value>(value: Value): Json<Value> {
  return JSON.stringify(value) as Json<Value>;
}

export function fromJson<Value>(text: Json<Value>): Value {
  return JSON.parse(text) as Value;
}

/** Whether a JSON list of generated ids holds one. */
export function listHas(column: string, id: string): RawBuilder<boolean> {
  return sql`${sql.ref(column)} like ${`%"${id}"%`}`;
}
