import pLimit, {type LimitFunction} from 'p-limit';
import type {KioskCaller} from '../access/caller';
import type {Client} from '../realtime/hub';
import type {Services} from '../services';
import {changesSince, latestCursor, scopeKey, type Scope} from './directory';

/** A kiosk that is told `more` fetches the rest itself. */
const CHANGES_PER_EVENT = 100;

interface Group {
  scope: Scope;
  clients: Set<Client<KioskCaller>>;
  /** Where the last event left off. */
  cursor?: string;
  inTurn: LimitFunction;
}

/** Sends `staff.changed` to kiosks: one query and one message for all that share a scope. */
export function feedKiosks({database, hub}: Services): void {
  const {db, bus} = database;
  const groups = new Map<string, Group>();

  async function sendChanges(group: Group): Promise<void> {
    const from = group.cursor;
    if (from === undefined) {
      return;
    }
    const changes = await changesSince(
      db,
      group.scope,
      from,
      CHANGES_PER_EVENT,
    );
    if (changes.cursor !== from) {
      group.cursor = changes.more
        ? await latestCursor(db, group.scope)
        : changes.cursor;
      hub.kiosks.send(group.clients, {
        type: 'staff.changed',
        data: {...changes, from},
      });
    }
  }

  hub.kiosks.watch({
    async joined(client) {
      const key = scopeKey(client.caller);
      const group = groups.get(key) ?? {
        scope: client.caller,
        clients: new Set(),
        inTurn: pLimit(1),
      };
      groups.set(key, group);
      group.clients.add(client);
      await group.inTurn(async () => {
        group.cursor ??= await latestCursor(db, group.scope);
      });
    },
    left(client) {
      const key = scopeKey(client.caller);
      groups.get(key)?.clients.delete(client);
      if (groups.get(key)?.clients.size === 0) {
        groups.delete(key);
      }
    },
  });

  bus.on('staff.changed', async ({people}) => {
    const concerned = [...groups.values()].filter(
      ({scope}) =>
        people === 'many' ||
        people.some(
          ({subCompanyId}) =>
            subCompanyId && scope.subCompanyIds.includes(subCompanyId),
        ),
    );
    for (const group of concerned) {
      await group.inTurn(sendChanges, group);
    }
  });
}
