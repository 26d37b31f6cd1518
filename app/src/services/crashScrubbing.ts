import type {ErrorEvent, Exception, StackFrame} from '@sentry/browser';

// No pattern can tell a name from other text, so a message keeps only the words that engines use in their errors.
const ENGINE_WORDS = new Set(
  `a aborted access an argument array assign be before call callable cannot constructor convert date defined destructure
  dynamically end error evaluating exceeded exist failed fetch function imported in initialization input invalid is
  iterable json length load maximum memory minified module network not null object of out properties property quota
  react read reading request set setting size stack string time to token undefined unexpected value variable`.split(
    /\s+/,
  ),
);
const WITHHELD = '…';
const ERROR_TYPE =
  /^(\w*(Error|Exception)|Invariant Violation|UnhandledRejection)$/;
const SCRIPT_FILE = /\.(js|bundle|jsbundle)$/;

function scrubMessage(message: string): string {
  return message
    .split(/\s+/)
    .map((word) => (ENGINE_WORDS.has(word.toLowerCase()) ? word : WITHHELD))
    .filter((word, at, words) => word !== WITHHELD || words[at - 1] !== word)
    .join(' ');
}

// Other frames name a page, whose address may hold a token, or are lines of the message misread as frames.
const isInScript = ({filename = '', colno}: StackFrame) =>
  SCRIPT_FILE.test(filename) && colno !== undefined;

function scrubException(exception: Exception): Exception {
  const {type = '', value = '', stacktrace, mechanism} = exception;
  return {
    type: ERROR_TYPE.test(type) ? type : 'Error',
    value: scrubMessage(value),
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {frames: stacktrace?.frames?.filter(isInScript)},
  };
}

/** Builds the report anew from what is known to be harmless, so that nothing Sentry adds later slips through. */
export function scrubCrash(event: ErrorEvent): ErrorEvent {
  const userAgent = event.request?.headers?.['User-Agent'];
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    environment: event.environment,
    release: event.release,
    dist: event.dist,
    sdk: event.sdk,
    contexts: {os: event.contexts?.os},
    request: userAgent ? {headers: {'User-Agent': userAgent}} : undefined,
    exception: {values: event.exception?.values?.map(scrubException)},
  };
}

/** Errors alone are sent: no trail of taps, addresses or log lines, and no usage counts. */
export const PRIVATE_REPORTING = {
  beforeSend: scrubCrash,
  maxBreadcrumbs: 0,
  sendDefaultPii: false,
  sendClientReports: false,
};
