import {ApiError} from '../lib/apiError';
import {readOrganisation} from '../organisation/organisation';
import type {Services} from '../services';
import {readNames} from '../staff/person';
import type {Claimed} from '../visits/deliveries';
import {answerVisit, refusalOf} from '../visits/reply';
import {settleDelivery} from '../visits/settle';
import {
  failed,
  TOO_LATE,
  type Arrival,
  type Channels,
  type SendResult,
} from './noticeSender';
import {sendWithRetries} from './sendWithRetries';

async function arrivalOf(
  {database: {db}}: Services,
  {visit, delivery}: Claimed,
): Promise<Arrival> {
  const {id, visitorName, company, partySize, kioskName, createdAt} = visit;
  const {timezone} = await readOrganisation(db);
  const otherHost = visit.hostId === delivery.staffId ? null : visit.hostId;
  const hostName = (await readNames(db, [otherHost])).get(otherHost) ?? null;
  const isGroup = visit.isGroup === 1;
  return {
    id,
    visitorName,
    company,
    partySize,
    isGroup,
    kioskName,
    createdAt,
    timezone,
    hostName,
    isTest: false,
  };
}

export async function deliver(
  services: Services,
  senders: Channels['senders'],
  claim: Claimed,
  signal: AbortSignal,
): Promise<SendResult> {
  const {delivery, visit, recipient, token} = claim;
  const now = services.clock.now();
  if (!recipient) {
    return failed(
      'recipient_gone',
      'The recipient is no longer on the staff list.',
    );
  }
  if (refusalOf(visit, now)) {
    return TOO_LATE;
  }
  const notice = {
    deliveryId: delivery.id,
    channel: delivery.channel,
    recipient,
    deadline: visit.expiresAt,
    arrival: await arrivalOf(services, claim),
    link: `${services.settings.publicUrl ?? ''}/r/${token}`,
  };
  return sendWithRetries(services, senders, notice, signal);
}

export async function recordResult(
  services: Services,
  {delivery, visit}: Claimed,
  result: SendResult,
): Promise<void> {
  const {database, clock} = services;
  const quickReplyId = result.state === 'sent' && result.quickReplyId;
  if (quickReplyId) {
    const replier = {staffId: delivery.staffId, deliveryId: delivery.id};
    await database
      .write((tx) =>
        answerVisit(tx, visit, replier, {quickReplyId}, clock.now()),
      )
      .catch((error: unknown) => {
        // A key pressed too late answers nothing, but the call did arrive.
        if (!(error instanceof ApiError)) {
          throw error;
        }
      });
  }
  await database.write((tx) => settleDelivery(services, tx, delivery, result));
}
