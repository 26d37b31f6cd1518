export interface Reporter {
  capture(error: unknown): void;
  close(): Promise<unknown>;
}

/** Only an office that has set a DSN downloads Sentry. */
export async function openSentry(dsn: string): Promise<Reporter> {
  const {openBrowserSentry} = await import('services/sentryBrowser.web');
  return openBrowserSentry(dsn);
}
