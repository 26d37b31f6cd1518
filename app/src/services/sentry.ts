import * as Sentry from '@sentry/react-native';
import {PRIVATE_REPORTING} from 'services/crashScrubbing';

export interface Reporter {
  capture(error: unknown): void;
  close(): Promise<unknown>;
}

export async function openSentry(dsn: string): Promise<Reporter> {
  Sentry.init({
    ...PRIVATE_REPORTING,
    dsn,
    // services/recovery hears of uncaught errors. Sentry's own handler would take only the first.
    integrations: [
      Sentry.reactNativeErrorHandlersIntegration({onerror: false}),
    ],
    // What the native SDKs report by themselves does not pass through our scrubbing.
    enableNativeCrashHandling: false,
    enableNdk: false,
    enableAppHangTracking: false,
    enableWatchdogTerminationTracking: false,
    enableAutoSessionTracking: false,
  });
  return {capture: Sentry.captureException, close: Sentry.close};
}
