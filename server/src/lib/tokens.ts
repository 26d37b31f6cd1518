import {createHash, createHmac} from 'node:crypto';
import {customAlphabet} from 'nanoid';

const LETTERS_AND_DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789';

/** 130 random bits. Only letters and digits, so that no messaging app cuts a link short. */
export const randomToken: () => string = customAlphabet(LETTERS_AND_DIGITS, 22);

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

export function signToken(secret: string, token: string): string {
  return createHmac('sha256', secret).update(token).digest('base64url');
}
