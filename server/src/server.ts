import {HOUR_MS, SECOND_MS} from '@reception/core/time/durations';
import type {FastifyInstance} from 'fastify';
import type {Logger} from 'pino';
import type {Database} from './database/database';
import {migrate} from './database/migrate';
import {databaseSetting} from './database/open';
import {ensureServerState} from './database/serverState';
import {keepHouse} from './housekeeping';
import {createApp} from './http/createApp';
import {drainOnClose} from './http/drain';
import {serveWebApp} from './http/webApp';
import {feedConfig} from './kiosks/config';
import {trackPresence} from './kiosks/presence';
import type {Clock} from './lib/clock';
import {repeat} from './lib/repeat';
import {blame, type Settings} from './lib/settings';
import {createMailer} from './mail/mailer';
import type {Channels} from './notices/noticeSender';
import {Outbox} from './notices/outbox';
import {pushSender} from './notices/pushSender';
import {connectChannels} from './notices/senders/connectChannels';
import {testNoticeRoute} from './notices/testNotice';
import {Hub} from './realtime/hub';
import {socketRoute} from './realtime/socketRoute';
import {ROUTES} from './routes';
import type {Services} from './services';
import {lapseStatuses} from './staff/editing';
import {feedKiosks} from './staff/kioskFeed';
import {feedStaff} from './staff/staffFeed';
import {feedVisits} from './visits/feed';
import {endAllLeases} from './visits/leases';
import {expireVisits} from './visits/transitions';

const SWEEP_EVERY_MS = SECOND_MS / 2;

export interface Parts {
  settings: Settings;
  secret: string;
  clock: Clock;
  log: Logger;
  /** The server closes it when it stops. */
  database: Database;
  /** The folder of the built web app. */
  webRoot?: string;
  /** For channels that have no server configured. Only the demo and tests give any. */
  standIns?: Channels['senders'];
  /** Called before any route is added. */
  prepare?(app: FastifyInstance, services: Services): void | Promise<void>;
}

export interface Server {
  url: string;
  app: FastifyInstance;
  services: Services;
  /** Finishes the requests and notices under way first. */
  stop(): Promise<void>;
}

async function prepareDatabase(database: Database): Promise<void> {
  await database.occupy('serve');
  await migrate(database.db);
  await database.write(ensureServerState);
  if (await database.isAlone()) {
    await database.write(endAllLeases);
  }
}

export async function startServer(parts: Parts): Promise<Server> {
  const {settings, secret, clock, log, database} = parts;
  const mailer = createMailer(settings);
  const channels = connectChannels(settings, mailer, log, clock);
  const outside = {...parts.standIns, ...channels.senders};
  await prepareDatabase(database).catch(blame(databaseSetting(settings)));

  const services: Services = {
    settings,
    secret,
    clock,
    log,
    database,
    mailer,
    hub: new Hub(database.bus),
    configured: {
      sms: 'sms' in outside,
      email: 'email' in outside,
      call: 'call' in outside,
      push: true,
    },
  };
  const senders = {push: pushSender(services), ...outside};
  const outbox = new Outbox(services, senders);
  [feedVisits, feedKiosks, feedStaff, feedConfig].forEach((feed) =>
    feed(services),
  );

  const app = await createApp(services);
  await parts.prepare?.(app, services);
  await socketRoute(app, services);
  drainOnClose(app);
  ROUTES.forEach((addRoutes) => addRoutes(app, services));
  testNoticeRoute(app, services, senders);
  if (parts.webRoot) {
    await serveWebApp(app, parts.webRoot);
  }
  const url = await app
    .listen({host: settings.host, port: settings.port})
    .catch(blame('RECEPTION_HOST and RECEPTION_PORT'));

  const timers = [
    repeat(services, SWEEP_EVERY_MS, () => expireVisits(services)),
    repeat(services, SWEEP_EVERY_MS, () => outbox.sweep()),
    repeat(services, SWEEP_EVERY_MS, () => lapseStatuses(services)),
    repeat(services, HOUR_MS, () => keepHouse(services)),
    trackPresence(services),
  ];

  async function stop(): Promise<void> {
    await app.close();
    await Promise.all(timers.map((stopTimer) => stopTimer()));
    await outbox.stop();
    await channels.close();
    mailer?.close();
    await database.close();
  }

  return {url, app, services, stop};
}
