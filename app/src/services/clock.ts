let offsetMs = 0;

/** The server's time in milliseconds, however wrong this device's clock is. */
export function serverNow(): number {
  return Date.now() + offsetMs;
}

export function followServerTime(serverTime: string): void {
  offsetMs = Date.parse(serverTime) - Date.now();
}

/** How far the server is ahead of this device, to be kept for an offline start. */
export function clockOffsetMs(): number {
  return offsetMs;
}

export function setClockOffset(ms: number): void {
  offsetMs = ms;
}
