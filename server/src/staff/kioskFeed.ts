import pLimit from 'p-limit';
import type {KioskCaller} from '../access/caller';
import {readServerState} from '../database/serverState';
import type {Client} from '../realtime/hub';
import type {Services} from '../services';
import {
  asSeenFrom,
  cursorPrefix,
  latestRevision,
  readChanges,
  revisionColumn,
  scopeKey,
  type ChangeRow,
  type Scope,
} from './directory';

/** Beyond this, kiosks are told `more` and fetch the changes themselves. */
const CHANGES_PER_EVENT = 100;

interface Group {
  scope: Scope;
  clients: Set<Client<KioskCaller>>;
  prefix: string;
  /** Where its last event left off. */
  revision: number;
}

/** Sends `staff.changed` to kiosks: one query for all, and one message for those that share a scope. */
export function feedKiosks({database, hub}: Services): void {
  const {db, bus} = database;
  const groups = new Map<string, Group>();
  const inTurn = pLimit(1);
  let readUpTo = 0;

  async function join(
    client: Client<KioskCaller>,
    scope: Scope,
  ): Promise<void> {
    const key = scopeKey(scope);
    let group = groups.get(key);
    if (!group) {
      const {epoch, revision} = await readServerState(db);
      readUpTo = groups.size === 0 ? revision : readUpTo;
      group = {
        scope,
        clients: new Set(),
        prefix: cursorPrefix(epoch, scope),
        revision: await latestRevision(db, scope),
      };
      groups.set(key, group);
    }
    group.clients.add(client);
  }

  function leave(client: Client<KioskCaller>, scope: Scope): void {
    const key = scopeKey(scope);
    groups.get(key)?.clients.delete(client);
    if (groups.get(key)?.clients.size === 0) {
      groups.delete(key);
    }
  }

  /** Without rows, the event only says that there is more. */
  function advance(group: Group, revision: number, rows: ChangeRow[]): void {
    if (revision <= group.revision) {
      return;
    }
    const more = rows.length === 0;
    const from = group.prefix + group.revision;
    const cursor = more ? from : group.prefix + revision;
    group.revision = revision;
    const data = {
      ...asSeenFrom(group.scope, rows),
      from,
      cursor,
      more,
      reset: false,
    };
    hub.kiosks.send(group.clients, {type: 'staff.changed', data});
  }

  async function sendChanges(): Promise<void> {
    const rows =
      groups.size > 0
        ? await readChanges(db, readUpTo, CHANGES_PER_EVENT + 1)
        : [];
    if (rows.length > CHANGES_PER_EVENT) {
      const {revision} = await readServerState(db);
      for (const group of groups.values()) {
        advance(group, await latestRevision(db, group.scope), []);
      }
      readUpTo = revision;
      return;
    }
    for (const group of groups.values()) {
      const column = revisionColumn(group.scope);
      const theirs = rows.filter(
        (row) =>
          row[column] > group.revision &&
          group.scope.subCompanyIds.includes(row.changedIn),
      );
      advance(group, Math.max(...theirs.map((row) => row[column])), theirs);
    }
    readUpTo = rows.at(-1)?.revision ?? readUpTo;
  }

  hub.kiosks.watch({
    joined: (client) => inTurn(join, client, client.caller),
    left: (client) => void inTurn(leave, client, client.caller),
  });
  bus.on('staff.changed', () => inTurn(sendChanges));
}
