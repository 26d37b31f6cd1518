import {
  captureException,
  close,
  dedupeIntegration,
  globalHandlersIntegration,
  httpContextIntegration,
  init,
} from '@sentry/browser';
import {PRIVATE_REPORTING} from 'services/crashScrubbing';
import type {Reporter} from 'services/sentry';

export function openBrowserSentry(dsn: string): Reporter {
  init({
    ...PRIVATE_REPORTING,
    dsn,
    defaultIntegrations: [
      globalHandlersIntegration(),
      dedupeIntegration(),
      httpContextIntegration(),
    ],
  });
  return {capture: captureException, close: async () => close()};
}
