/** Takes over the errors that nothing caught, which would otherwise close a release build and leave the lobby without a kiosk. */
export function onFatalError(listener: (error: unknown) => void): () => void {
  const former = ErrorUtils.getGlobalHandler();
  if (!__DEV__) {
    ErrorUtils.setGlobalHandler(listener);
  }
  return () => ErrorUtils.setGlobalHandler(former);
}

export function reloadCode(): void {}
