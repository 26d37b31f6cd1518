import {MAX_REPLY_LENGTH} from '@reception/core/api/quickReplies';
import type {Reply, StaffVisit} from '@reception/core/api/visits';
import {MINUTE_MS} from '@reception/core/time/durations';
import {timeOfDay} from '@reception/core/time/zones';
import {REPLY_LINK_LIFE_MS} from '@reception/core/visits/states';
import {html, type Html} from '../../http/html';
import type {Translate} from '../../lib/translate';
import {icon, type IconName} from './icons';

export interface View {
  /** Never a visitor's name: message previews show it. */
  title: string;
  header?: string;
  body: Html;
}

/** A visit as one link's holder reads it. */
export interface Reading {
  t: Translate;
  visit: StaffVisit;
  readerId: string;
  timezone: string;
  isLate: boolean;
  /** Both in the reader's language. */
  quickReplies: {id: string; text: string}[];
  replyText: string | null;
}

export interface Problem {
  kind: 'noChoice' | 'badText' | 'replyGone';
  /** Given back, so that it need not be typed again. */
  typed?: string;
}

type Tone = 'success' | 'warning' | 'danger';

function visitorCard(reading: Reading, heading: 'h1' | 'h2'): Html {
  const {t, visit, readerId, timezone} = reading;
  const {visitorName, company, partySize, hostId, hostName} = visit;
  const fact = (name: IconName, text: string): Html =>
    html`<li>${icon(name)}<span>${text}</span></li>`;
  const arrived = t('notices.arrived', {
    kiosk: visit.kioskName,
    time: timeOfDay(visit.createdAt, timezone),
  });
  return html`<section class="card">
<div class="visitor"><span class="disc">${icon(partySize > 1 ? 'people' : 'person')}</span>
<div><${heading} dir="auto">${visitorName}</${heading}>${company && html`<p class="muted" dir="auto">${company}</p>`}</div></div>
<ul class="facts">
${hostName && hostId !== readerId && fact('person', t('replyPage.forHost', {host: hostName}))}
${partySize > 1 && fact('people', t('notices.people', {count: partySize}))}
${fact('place', arrived)}
</ul>
</section>`;
}

export function askingView(reading: Reading, problem?: Problem): View {
  const {t, quickReplies, isLate} = reading;
  const isAboutText = problem?.kind === 'badText';
  const complaint =
    problem &&
    html`<p class="note danger" id="problem" role="alert">${icon('alert')}<span>${t(`replyPage.problem.${problem.kind}`, {max: MAX_REPLY_LENGTH})}</span></p>`;
  // Two forms, so that Enter in the field sends the text and not the first quick reply.
  return {
    title: t('replyPage.title'),
    header: t('replyPage.title'),
    body: html`${visitorCard(reading, 'h1')}
${isLate && html`<p class="note warning">${icon('clock')}<span>${t('replyPage.late')}</span></p>`}
${!isAboutText && complaint}
<form method="post"><fieldset><legend>${t('replyPage.choose')}</legend>
${quickReplies.map(({id, text}) => html`<button name="quickReplyId" value="${id}" dir="auto">${text}</button>`)}
</fieldset></form>
<form method="post"><label for="text">${t('replyPage.ownWords')}</label>
<div class="own"><input id="text" name="text" value="${problem?.typed}" maxlength="${MAX_REPLY_LENGTH}" required autocomplete="off" enterkeyhint="send" dir="auto"${isAboutText && html` aria-invalid="true" aria-describedby="problem" autofocus`}><button class="second">${t('replyPage.send')}</button></div>
${isAboutText && complaint}
</form>`,
  };
}

interface Outcome {
  mark: IconName;
  tone: Tone;
  title: string;
  hint?: string;
  quote?: string | null;
}

function outcomeView(outcome: Outcome, reading?: Reading): View {
  const {mark, tone, title, hint, quote} = outcome;
  return {
    title,
    body: html`<section class="card outcome"><span class="disc ${tone}">${icon(mark)}</span>
<h1>${title}</h1>
${quote && html`<blockquote dir="auto">${quote}</blockquote>`}
${hint && html`<p>${hint}</p>`}
</section>
${reading && visitorCard(reading, 'h2')}`,
  };
}

export function sentView(reading: Reading): View {
  const {t, isLate, replyText} = reading;
  return outcomeView(
    {
      mark: 'tick',
      tone: isLate ? 'warning' : 'success',
      title: t('replyPage.sent.title'),
      hint: t(isLate ? 'replyPage.sent.late' : 'replyPage.sent.hint'),
      quote: replyText,
    },
    reading,
  );
}

export function answeredView(reading: Reading): View {
  const {t, visit, readerId, timezone, replyText} = reading;
  const time = timeOfDay(visit.repliedAt ?? visit.createdAt, timezone);
  const name = visit.repliedByName ?? t('common.formerEmployee');
  return outcomeView(
    {
      mark: 'answered',
      tone: 'success',
      title: t('replyPage.answered.title'),
      hint:
        visit.repliedBy === readerId
          ? t('replyPage.answered.byYou', {time})
          : t('replyPage.answered.by', {name, time}),
      quote: replyText,
    },
    reading,
  );
}

export function leftView(reading: Reading): View {
  const {t} = reading;
  return outcomeView(
    {
      mark: 'walking',
      tone: 'warning',
      title: t('replyPage.left.title'),
      hint: t('replyPage.left.hint'),
    },
    reading,
  );
}

export function tooOldView(t: Translate): View {
  return outcomeView({
    mark: 'clock',
    tone: 'warning',
    title: t('replyPage.tooOld.title'),
    hint: t('replyPage.tooOld.hint', {minutes: REPLY_LINK_LIFE_MS / MINUTE_MS}),
  });
}

export function unknownView(t: Translate): View {
  return outcomeView({
    mark: 'alert',
    tone: 'danger',
    title: t('replyPage.unknown.title'),
    hint: t('replyPage.unknown.hint'),
  });
}

/** Its button sends the same reply again; with none, it opens the link anew. */
export function brokenView(t: Translate, reply: Reply): View {
  const fields = Object.entries(reply).filter(([, value]) => value);
  const hasReply = fields.length > 0;
  const {title, body} = outcomeView({
    mark: 'alert',
    tone: 'danger',
    title: t('replyPage.broken.title'),
    hint: hasReply ? t('replyPage.broken.hint') : undefined,
    quote: reply.text,
  });
  return {
    title,
    body: html`${body}<form method="${hasReply ? 'post' : 'get'}">
${fields.map(([name, value]) => html`<input type="hidden" name="${name}" value="${value}">`)}
<button>${t('replyPage.broken.retry')}</button></form>`,
  };
}
