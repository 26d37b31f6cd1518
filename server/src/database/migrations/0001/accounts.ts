import type {Kysely} from 'kysely';
import {runScript} from '../runScript';

export function createAccountTables(db: Kysely<unknown>): Promise<void> {
  return runScript(
    db,
    `
    create table "account" (
      "id" text primary key,
      "staffId" text not null unique references "staff" on delete cascade,
      "passwordHash" text not null
    );

    create table "sessionToken" (
      "hash" text primary key,
      "sessionId" text not null,
      "staffId" text not null references "staff" on delete cascade,
      "kind" text not null,
      "expiresAt" bigint not null
    );
    create index "sessionTokenByOwner" on "sessionToken" ("staffId", "sessionId");

    create table "invitation" (
      "hash" text primary key,
      "staffId" text not null references "staff" on delete cascade,
      "expiresAt" bigint not null
    );
    create index "invitationByOwner" on "invitation" ("staffId");

    create table "attempt" (
      "key" text primary key,
      "count" integer not null,
      "resetAt" bigint not null
    );
    `,
  );
}
