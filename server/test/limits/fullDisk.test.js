import {sql} from 'kysely';
import {expect, test} from 'vitest';
import {visitTo} from '../support/furnish.js';
import {onPostgres, startOffice} from '../support/office.js';

const run = (db, text) => sql.raw(text).execute(db);

/** SQLite is held to a few more pages, and reports it as it does a full disk. */
async function fillSqlite(db) {
  const {rows} = await run(db, 'pragma page_count');
  await run(db, `pragma max_page_count = ${rows[0].page_count + 6}`);
  return () => run(db, 'pragma max_page_count = 1000000');
}

/** PostgreSQL has no such setting, so a trigger raises its disk_full, at the commit. */
async function fillPostgres(db) {
  await run(
    db,
    `create function no_room() returns trigger language plpgsql as $$ begin
       if (select count(*) from staff) > 20 then raise 'No space left on device' using errcode = 'disk_full'; end if;
       return new;
     end $$;
     create constraint trigger no_room after insert on "directoryEntry" initially deferred for each row execute function no_room()`,
  );
  return () => run(db, 'drop function no_room cascade');
}

test('a full disk is named, loses nothing that was acknowledged, and needs no restart', async () => {
  const office = await startOffice();
  const {admin, subCompany} = office;
  const kiosk = await office.addKiosk();
  const makeRoom = await (onPostgres ? fillPostgres : fillSqlite)(
    office.services.database.db,
  );

  const responses = [];
  const refusals = () => responses.filter(({status}) => status !== 200);
  const add = () =>
    admin.call('POST', '/staff', {
      subCompanyId: subCompany.id,
      firstName: 'Al',
      lastName: 'Ek',
    });
  while (refusals().length < 10 && responses.length < 1000) {
    responses.push(...(await Promise.all([add(), add(), add(), add()])));
  }
  expect(
    new Set(refusals().map(({status, body}) => `${status} ${body.error.code}`)),
  ).toEqual(new Set(['507 disk_full']));

  const acknowledged = responses.flatMap(({body}) => body.id ?? []).sort();
  const listed = async () =>
    (await kiosk.get('/staff')).items.map(({id}) => id).sort();
  expect(acknowledged).not.toEqual([]);
  expect(await listed()).toEqual(acknowledged);

  await makeRoom();
  const host = await office.addStaff();
  await kiosk.post('/visits', visitTo(host));
  await expect.poll(() => office.sent).toHaveLength(1);
  await office.restart();
  expect(await listed()).toEqual([...acknowledged, host.id].sort());
});
