import {deviceStorage} from 'services/storage';

// A browser has no keychain. Its storage is at least private to this origin.
const KEY = 'staffTokens';

export function readSecret(): Promise<string | null> {
  return deviceStorage.getItem(KEY);
}

export function writeSecret(secret: string): Promise<void> {
  return deviceStorage.setItem(KEY, secret);
}

export function removeSecret(): Promise<void> {
  return deviceStorage.removeItem(KEY);
}
