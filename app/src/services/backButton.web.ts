/** A browser's Back belongs to its history, which the kiosk leaves alone. */
export function onBackButton(_listener: () => void): () => void {
  return () => {};
}
