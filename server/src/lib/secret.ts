import {existsSync, readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import type {Settings} from './settings';
import {randomToken} from './tokens';

export function storeSecret({dataDir}: Settings, secret: string): void {
  writeFileSync(join(dataDir, 'secret'), secret, {mode: 0o600, flush: true});
}

/** The setting, else the data folder's file, which the first start makes. */
export function loadSecret(settings: Settings): string {
  if (settings.secret) {
    return settings.secret;
  }
  const file = join(settings.dataDir, 'secret');
  if (!existsSync(file)) {
    storeSecret(settings, randomToken() + randomToken());
  }
  return readFileSync(file, 'utf8');
}
