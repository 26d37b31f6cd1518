import type {Kysely} from 'kysely';
import {runScript} from '../runScript';

export function createOrganisationTables(db: Kysely<unknown>): Promise<void> {
  return runScript(
    db,
    `
    create table "serverState" (
      "id" integer primary key,
      "revision" bigint not null,
      "epoch" text not null,
      "setupToken" text
    );

    create table "organisation" (
      "id" text primary key,
      "name" text not null,
      "defaultLanguage" text not null,
      "languages" text not null,
      "hiddenMinChars" integer not null,
      "nightStart" text,
      "nightEnd" text,
      "timezone" text not null,
      "replyTimeoutSec" integer not null,
      "country" text,
      "eraseAfterDays" integer
    );

    create table "subCompany" (
      "id" text primary key,
      "orgId" text not null references "organisation",
      "name" text not null,
      "sortName" text not null,
      "logoUrl" text,
      "backgroundUrl" text,
      "welcomeText" text not null,
      "wifiSsid" text,
      "wifiPassword" text,
      "parkingHours" integer
    );
    create index "subCompanyByName" on "subCompany" ("sortName", "id");

    create table "department" (
      "id" text primary key,
      "subCompanyId" text not null references "subCompany" on delete cascade,
      "name" text not null,
      "sortName" text not null
    );
    create index "departmentByName" on "department" ("sortName", "id");
    create index "departmentBySubCompany" on "department" ("subCompanyId", "sortName", "id");

    create table "image" (
      "id" text primary key,
      "contentType" text not null,
      "createdAt" bigint not null,
      "bytes" bytea not null
    );

    create table "kiosk" (
      "id" text primary key,
      "name" text not null,
      "sortName" text not null,
      "subCompanyIds" text not null,
      "outside" integer not null,
      "helpPhone" text,
      "pairingCode" text unique,
      "pairingExpiresAt" bigint,
      "tokenHash" text unique,
      "lastSeen" bigint,
      "online" integer not null,
      "lastNoticeAt" bigint not null
    );
    create index "kioskByName" on "kiosk" ("sortName", "id");
    `,
  );
}
