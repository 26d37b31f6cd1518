import type {Searchable} from './entry';
import {readQuery} from './query';
import type {Matches} from './resultPage';
import type {StaffIndex} from './staffIndex';

export const LOCKED_DOOR_MIN_CHARS = 2;

export interface KioskRules {
  hiddenMinChars: number;
  /** At a locked door. */
  outside: boolean;
}

/** What a visitor may see, or `null` while a locked door is waiting for more letters. */
export function searchAtKiosk<Person extends Searchable>(
  index: StaffIndex<Person>,
  query: string,
  {hiddenMinChars, outside}: KioskRules,
  limit: number,
): Matches<Person> | null {
  if (
    outside &&
    !readQuery(query).some(({length}) => length >= LOCKED_DOOR_MIN_CHARS)
  ) {
    return null;
  }
  return index.search(query, {hiddenMinChars, limit});
}

/** Whether typing the whole name is enough to reveal a hidden person. */
export function canBeRevealed(
  fullName: string,
  hiddenMinChars: number,
): boolean {
  return readQuery(fullName).some(({length}) => length >= hiddenMinChars);
}
