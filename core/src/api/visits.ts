import * as z from 'zod';
import {VISIT_STATES} from '../visits/states';
import {delivery} from './deliveries';
import type {Endpoints} from './endpoint';
import {
  byId,
  clearable,
  dateTime,
  id,
  language,
  line,
  page,
  pageQuery,
  translations,
} from './fields';
import {MAX_REPLY_LENGTH} from './quickReplies';

export const MAX_PARTY_SIZE = 50;
export const MIN_GROUP_SIZE = 2;

export const visitorDetails = z.object({
  /** For a group, the group's name. */
  visitorName: line(2, 60),
  company: clearable(line(1, 60)).default(null),
  partySize: z.int().min(1).max(MAX_PARTY_SIZE),
  isGroup: z.boolean().default(false),
});

export const newVisit = visitorDetails
  .extend({id: z.guid().toLowerCase(), hostId: id.nullable(), language})
  .refine(({isGroup, partySize}) => !isGroup || partySize >= MIN_GROUP_SIZE, {
    path: ['partySize'],
    message: `A group has ${MIN_GROUP_SIZE} people at least`,
  });
export type NewVisit = z.infer<typeof newVisit>;

/** A visit as its kiosk sees it. */
export const visit = z.object({
  id,
  kioskId: id,
  hostId: id.nullable(),
  /** Empty once erased. */
  visitorName: z.string(),
  company: z.string().nullable(),
  partySize: z.int(),
  isGroup: z.boolean(),
  language,
  state: z.enum(VISIT_STATES),
  /** Rises with every change: keep the copy with the highest. */
  version: z.int(),
  createdAt: dateTime,
  expiresAt: dateTime,
  /** A notice of the current round has gone out. */
  delivered: z.boolean(),
  /** No notice of the current round has gone out, and none will. */
  unreachable: z.boolean(),
  viaReception: z.boolean(),
  /** "Try reception" has been used. */
  escalated: z.boolean(),
  /** In the visitor's language. */
  replyText: z.string().nullable(),
  repliedAt: dateTime.nullable(),
  repliedAs: z.enum(['host', 'reception']).nullable(),
});
export type Visit = z.infer<typeof visit>;

export const staffVisit = visit.extend({
  subCompanyId: id,
  kioskName: z.string(),
  /** `null` with a `hostId` means a former employee. */
  hostName: z.string().nullable(),
  /** `null` once answered or cancelled. */
  answerableUntil: dateTime.nullable(),
  repliedBy: id.nullable(),
  repliedByName: z.string().nullable(),
  /** The chosen quick reply in all its languages; `null` for free text. */
  replyTranslations: translations(MAX_REPLY_LENGTH).nullable(),
  deliveries: z.array(delivery),
});
export type StaffVisit = z.infer<typeof staffVisit>;

export const replyText = line(1, MAX_REPLY_LENGTH);

export const reply = z
  .object({quickReplyId: id.nullish(), text: replyText.nullish()})
  .refine(({quickReplyId, text}) => !quickReplyId !== !text, {
    path: ['text'],
    message: 'Give either quickReplyId or text',
  });
export type Reply = z.infer<typeof reply>;

export const visitApi = {
  create: {
    method: 'POST',
    path: '/visits',
    summary: 'Notify a host, or reception; the same id again changes nothing',
    callers: 'kiosk',
    body: newVisit,
    response: visit,
  },
  get: {
    method: 'GET',
    path: '/visits/:id',
    summary: 'One visit; staff also get its deliveries',
    callers: 'kioskOrStaff',
    params: byId,
    response: z.union([staffVisit, visit]),
  },
  cancel: {
    method: 'POST',
    path: '/visits/:id/cancel',
    summary: 'The visitor left; a visit that has ended is returned as it is',
    callers: 'kiosk',
    params: byId,
    response: visit,
  },
  escalate: {
    method: 'POST',
    path: '/visits/:id/escalate',
    summary: '"Try reception"; a second call changes nothing',
    callers: 'kiosk',
    params: byId,
    response: visit,
  },
  reply: {
    method: 'POST',
    path: '/visits/:id/reply',
    summary: 'Answer a visitor; only the first reply counts',
    callers: 'staff',
    params: byId,
    body: reply,
    response: staffVisit,
  },
  inbox: {
    method: 'GET',
    path: '/inbox',
    summary: 'Visits that you can still answer, newest first',
    callers: 'staff',
    query: pageQuery,
    response: page(staffVisit),
  },
  history: {
    method: 'GET',
    path: '/visits',
    summary: 'All visits that you may read, newest first',
    callers: 'staff',
    query: pageQuery,
    response: page(staffVisit),
  },
} as const satisfies Endpoints;
