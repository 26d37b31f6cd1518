import {randomUUID} from 'node:crypto';
import {deliveryApi, type ChannelOutcome} from '@reception/core/api/deliveries';
import {channel as channels, type Channel} from '@reception/core/api/staff';
import {fullName} from '@reception/core/text/names';
import type {FastifyInstance} from 'fastify';
import {route} from '../http/route';
import {found} from '../lib/apiError';
import {readOrganisation} from '../organisation/organisation';
import type {Services} from '../services';
import {findPerson} from '../staff/person';
import {GAVE_UP} from './failedUrl';
import type {Arrival, Channels} from './noticeSender';
import {sendWithRetries} from './sendWithRetries';

export function testNoticeRoute(
  app: FastifyInstance,
  services: Services,
  senders: Channels['senders'],
): void {
  const {database, clock, settings} = services;

  route(app, deliveryApi.test, async ({caller}) => {
    const recipient = found(await findPerson(database.db, caller.id));
    const {name, timezone} = await readOrganisation(database.db);
    const arrival: Arrival = {
      id: randomUUID(),
      visitorName: fullName(recipient),
      company: null,
      partySize: 1,
      isGroup: false,
      kioskName: name,
      createdAt: clock.now(),
      timezone,
      hostName: null,
      isTest: true,
    };
    const givenUp = new Set<string>();
    const stopListening = database.bus.on(
      'gateway.gaveUp',
      ({deliveryId}) => void givenUp.add(deliveryId),
    );

    async function test(channel: Channel): Promise<() => ChannelOutcome> {
      const notice = {
        deliveryId: randomUUID(),
        channel,
        recipient,
        arrival,
        deadline: Infinity,
        link: `${settings.publicUrl}/`,
      };
      const sent = await sendWithRetries(
        services,
        senders,
        notice,
        new AbortController().signal,
      );
      return () => {
        const result = givenUp.has(notice.deliveryId) ? GAVE_UP : sent;
        const failure = result.state === 'failed' ? result : undefined;
        return {
          channel,
          state: result.state,
          reason: failure?.reason ?? null,
          error: failure?.error ?? null,
        };
      };
    }

    const outcomes = await Promise.all(channels.options.map(test)).finally(
      stopListening,
    );
    return {items: outcomes.map((outcome) => outcome())};
  });
}
