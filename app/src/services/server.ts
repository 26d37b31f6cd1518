import {ownServerAddress} from 'services/platform';
import {deviceStorage} from 'services/storage';

const ADDRESS_KEY = 'serverAddress';

let address = ownServerAddress;

export function serverAddress(): string {
  return address ?? '';
}

export async function loadServerAddress(): Promise<string | null> {
  address = ownServerAddress ?? (await deviceStorage.getItem(ADDRESS_KEY));
  return address;
}

export async function keepServerAddress(chosen: string): Promise<void> {
  await deviceStorage.setItem(ADDRESS_KEY, chosen);
  address = chosen;
}

/** The server gives out paths such as `/images/…`, which a phone cannot load as they are. */
export function absoluteUrl(path: string): string;
export function absoluteUrl(path: string | null | undefined): string | null;
export function absoluteUrl(path: string | null | undefined): string | null {
  return path ? serverAddress() + path : null;
}
