import type {accountApi} from '@reception/core/api/accounts';
import type {Result} from '@reception/core/api/endpoint';
import {fullName} from '@reception/core/text/names';
import {networkOf, spend} from '../access/attempts';
import {lockOrganisation} from '../database/serverState';
import {ApiError, found} from '../lib/apiError';
import {translator} from '../lib/translate';
import {mailBody} from '../mail/mailBody';
import {readOrganisation} from '../organisation/organisation';
import type {Services} from '../services';
import {findPerson} from '../staff/person';
import {createInvitation, invitationLink} from './invitations';

/** Few, so that a notice never queues long behind them at the mail server. */
const INVITATIONS_PER_BATCH = 10;
const RESETS_PER_ACCOUNT = 3;
const RESETS_PER_ADDRESS = 20;

function requireMail({mailer}: Services): void {
  if (!mailer) {
    throw new ApiError('mail_not_configured');
  }
}

/** `origin` is the link's base when no public address is set; then no mail can be sent either. */
export async function invite(
  services: Services,
  staffId: string,
  origin = '',
): Promise<Result<typeof accountApi.invite>> {
  const {database, clock, mailer, settings, log} = services;
  const {email, language, authUserId, token} = await database.write(
    async (tx) => {
      await lockOrganisation(tx);
      const person = found(await findPerson(tx.db, staffId));
      if (!person.email) {
        throw new ApiError('email_needed', {field: 'email'});
      }
      return {
        ...person,
        email: person.email,
        token: await createInvitation(tx, staffId, clock.now()),
      };
    },
  );
  const link = invitationLink(settings.publicUrl ?? origin, token);
  if (!mailer) {
    return {token, link, mail: 'not_configured'};
  }

  const t = translator(language);
  const kind = authUserId ? 'reset' : 'invitation';
  const organisation = (await readOrganisation(database.db)).name;
  const heading = t(`accountMail.${kind}.heading`, {organisation});
  const body = mailBody({
    language,
    heading,
    lines: [t(`accountMail.${kind}.text`), t('accountMail.validity')],
    action: {label: t('accountMail.action'), url: link},
  });
  try {
    await mailer.send({to: email, subject: heading, ...body});
    return {token, link, mail: 'sent'};
  } catch (err) {
    log.warn({err}, 'An invitation could not be mailed');
    return {token, link, mail: 'failed'};
  }
}

export async function inviteBatch(
  services: Services,
  after = '',
): Promise<Result<typeof accountApi.inviteAll>> {
  requireMail(services);
  const people = await services.database.db
    .selectFrom('staff')
    .select(['id', 'firstName', 'lastName'])
    .where('authUserId', 'is', null)
    .where('email', 'is not', null)
    .where('id', '>', after)
    .orderBy('id')
    .limit(INVITATIONS_PER_BATCH)
    .execute();
  const failed: string[] = [];
  for (const person of people) {
    if ((await invite(services, person.id)).mail !== 'sent') {
      failed.push(fullName(person));
    }
  }
  const next = people[INVITATIONS_PER_BATCH - 1]?.id ?? null;
  return {sent: people.length - failed.length, failed, next};
}

/** Answers alike, and as quickly, whether or not the address has an account. */
export async function mailResetLink(
  services: Services,
  email: string,
  ip: string,
): Promise<void> {
  const {database, clock, log} = services;
  requireMail(services);
  await database.write(async (tx) => {
    await spend(
      tx,
      {key: `reset ${networkOf(ip)}`, max: RESETS_PER_ADDRESS},
      clock.now(),
    );
    await spend(
      tx,
      {key: `reset ${email}`, max: RESETS_PER_ACCOUNT},
      clock.now(),
    );
  });
  const person = await database.db
    .selectFrom('staff')
    .select('id')
    .where('email', '=', email)
    .where('authUserId', 'is not', null)
    .executeTakeFirst();
  if (person) {
    invite(services, person.id).catch((err: unknown) =>
      log.error({err}, 'A reset link could not be made'),
    );
  }
}
