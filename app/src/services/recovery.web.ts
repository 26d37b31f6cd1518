/** A page outlives the errors that nothing caught. */
export function onFatalError(_listener: (error: unknown) => void): () => void {
  return () => {};
}

/** After an upgrade of the server, the screens that this page has yet to load are gone. */
export function reloadCode(): void {
  window.location.reload();
}
