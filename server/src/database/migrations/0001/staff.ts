import type {Kysely} from 'kysely';
import {runScript} from '../runScript';

export function createStaffTables(db: Kysely<unknown>): Promise<void> {
  return runScript(
    db,
    `
    create table "staff" (
      "id" text primary key,
      "authUserId" text,
      "subCompanyId" text references "subCompany",
      "departmentId" text references "department" on delete set null,
      "firstName" text not null,
      "lastName" text not null,
      "sortName" text not null,
      "photoUrl" text,
      "phone" text,
      "email" text unique,
      "channels" text not null,
      "role" text not null,
      "receptionFor" text not null,
      "hidden" integer not null,
      "isIn" integer not null,
      "status" text not null,
      "statusText" text,
      "statusUntil" bigint,
      "language" text not null
    );
    create index "staffByName" on "staff" ("sortName", "id");
    create index "staffBySubCompany" on "staff" ("subCompanyId", "sortName", "id");
    create index "staffByDepartment" on "staff" ("departmentId");
    create index "staffByRole" on "staff" ("role");
    create index "staffByStatusEnd" on "staff" ("statusUntil") where "statusUntil" is not null;

    create table "directoryEntry" (
      "subCompanyId" text not null,
      "staffId" text not null,
      "revision" bigint not null,
      "doorRevision" bigint not null,
      primary key ("staffId", "subCompanyId")
    );
    create index "entryBySubCompany" on "directoryEntry" ("subCompanyId", "revision");
    create index "entryAtDoor" on "directoryEntry" ("subCompanyId", "doorRevision");
    create index "entryByRevision" on "directoryEntry" ("revision");

    create table "quickReply" (
      "id" text primary key,
      "staffId" text references "staff" on delete cascade,
      "text" text not null,
      "order" integer not null
    );
    create index "quickReplyByOwner" on "quickReply" ("staffId");
    `,
  );
}
