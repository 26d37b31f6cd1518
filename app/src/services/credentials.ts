import type {Tokens} from '@reception/core/api/accounts';
import {readSecret, removeSecret, writeSecret} from 'services/keychain';
import {deviceStorage} from 'services/storage';

const KIOSK_TOKEN_KEY = 'kioskToken';

export type Holder = 'kiosk' | 'staff';

let bearer: string | undefined;
let isKiosk = false;
let session = 0;
const revocationListeners = new Set<() => void>();

export function bearerToken(): string | undefined {
  return bearer;
}

/** Changes when a session ends, so that a late answer cannot touch the next one. */
export function sessionNumber(): number {
  return session;
}

/** Takes up the stored token, and says whose it is. */
export async function loadCredentials(): Promise<Holder | null> {
  const kioskToken = await deviceStorage.getItem(KIOSK_TOKEN_KEY);
  isKiosk = Boolean(kioskToken);
  if (kioskToken) {
    bearer = kioskToken;
    return 'kiosk';
  }
  bearer = (await readStaffTokens())?.accessToken;
  return bearer ? 'staff' : null;
}

export async function keepKioskToken(token: string): Promise<void> {
  await deviceStorage.setItem(KIOSK_TOKEN_KEY, token);
  bearer = token;
  isKiosk = true;
}

export async function keepStaffTokens(tokens: Tokens): Promise<void> {
  await writeSecret(JSON.stringify(tokens));
  bearer = tokens.accessToken;
  isKiosk = false;
}

/** Read anew each time, since another browser tab may have rotated it. A kiosk never borrows one. */
export async function latestRefreshToken(): Promise<string | undefined> {
  return isKiosk ? undefined : (await readStaffTokens())?.refreshToken;
}

export async function forgetCredentials(holder: Holder): Promise<void> {
  bearer = undefined;
  session += 1;
  await (holder === 'kiosk'
    ? deviceStorage.removeItem(KIOSK_TOKEN_KEY)
    : removeSecret());
}

export function onRevoked(listener: () => void): () => void {
  revocationListeners.add(listener);
  return () => revocationListeners.delete(listener);
}

export function reportRevoked(): void {
  revocationListeners.forEach((listener) => listener());
}

async function readStaffTokens(): Promise<Tokens | null> {
  const secret = await readSecret();
  return secret ? (JSON.parse(secret) as Tokens) : null;
}
