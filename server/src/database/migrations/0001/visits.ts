import type {Kysely} from 'kysely';
import {runScript} from '../runScript';

export function createVisitTables(db: Kysely<unknown>): Promise<void> {
  return runScript(
    db,
    `
    create table "visit" (
      "id" text primary key,
      "kioskId" text not null,
      "kioskName" text not null,
      "subCompanyId" text not null,
      "hostId" text,
      "visitorName" text not null,
      "company" text,
      "partySize" integer not null,
      "isGroup" integer not null,
      "language" text not null,
      "state" text not null,
      "version" integer not null,
      "round" integer not null,
      "reach" text not null,
      "viaReception" integer not null,
      "createdAt" bigint not null,
      "expiresAt" bigint not null,
      "dueAt" bigint,
      "replyText" text,
      "replyTranslations" text,
      "repliedBy" text,
      "repliedAt" bigint
    );
    create index "visitByTime" on "visit" ("createdAt", "id");
    create index "visitByHost" on "visit" ("hostId", "createdAt", "id");
    create index "visitBySubCompany" on "visit" ("subCompanyId", "createdAt", "id");
    create index "visitNotErased" on "visit" ("createdAt") where "visitorName" <> '';
    create index "visitByDeadline" on "visit" ("dueAt") where "dueAt" is not null;

    create table "delivery" (
      "id" text primary key,
      "visitId" text not null references "visit",
      "visitCreatedAt" bigint not null,
      "staffId" text not null,
      "round" integer not null,
      "channel" text not null,
      "state" text not null,
      "leasedUntil" bigint,
      "providerId" text,
      "reason" text,
      "error" text
    );
    create index "deliveryByVisit" on "delivery" ("visitId");
    create index "deliveryByRecipient" on "delivery" ("staffId", "visitCreatedAt", "visitId");
    create index "deliveryByLease" on "delivery" ("leasedUntil") where "leasedUntil" is not null;

    create table "replyToken" (
      "hash" text primary key,
      "visitId" text not null,
      "deliveryId" text not null,
      "staffId" text not null,
      "expiresAt" bigint not null
    );
    create index "replyTokenByExpiry" on "replyToken" ("expiresAt");
    `,
  );
}
