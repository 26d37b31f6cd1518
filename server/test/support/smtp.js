import {once} from 'node:events';
import {simpleParser} from 'mailparser';
import {SMTPServer} from 'smtp-server';

/**
 * A real SMTP server on loopback. `env` points the reception server at it, and
 * `mails` collects `{to, from, subject, text, html, messageId, link}`.
 * `refuseWith(450, 450)` refuses the next recipients with those codes.
 */
export async function startSmtp({user, password} = {}) {
  const mails = [];
  const refusals = [];
  const server = new SMTPServer({
    authOptional: !user,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onAuth(given, _session, done) {
      const isRight = given.username === user && given.password === password;
      done(isRight ? null : new Error('Wrong password'), {user});
    },
    onRcptTo(_address, _session, done) {
      const responseCode = refusals.shift();
      done(
        responseCode && Object.assign(new Error('Not taken'), {responseCode}),
      );
    },
    async onData(stream, {envelope}, done) {
      const {subject, text, html, messageId} = await simpleParser(stream);
      mails.push({
        to: envelope.rcptTo.map(({address}) => address).join(),
        from: envelope.mailFrom.address,
        subject,
        text,
        html,
        messageId,
        link: text.match(/^https?:\S+$/m)?.[0],
      });
      done();
    },
  });
  // A reception server that is killed resets its connections.
  server.on('error', () => {});
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const login = user ? `${user}:${encodeURIComponent(password)}@` : '';
  return {
    env: {
      RECEPTION_SMTP_URL: `smtp://${login}127.0.0.1:${server.server.address().port}`,
      RECEPTION_MAIL_FROM: 'Reception <reception@example.com>',
    },
    mails,
    refuseWith: (...codes) => refusals.push(...codes),
    refusalsLeft: () => refusals.length,
    stop: () => new Promise((resolve) => server.close(resolve)),
  };
}
