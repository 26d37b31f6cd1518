import {PREFIX_LENGTH} from './entry';

interface Keyed {
  key: string;
}

export const byKey = (a: Keyed, b: Keyed): number => (a.key < b.key ? -1 : 1);

function placeOf(list: readonly Keyed[], key: string): number {
  let low = 0;
  let high = list.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if ((list[middle] as Keyed).key < key) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
}

const NONE: readonly never[] = [];

/** For each start of a word, the entries that have it, always in the order of their keys. */
export class PrefixLists<Item extends Keyed> {
  private readonly lists = new Map<string, Item[]>();

  /** All that have a word starting so; for a long word, also others that share its start. */
  get(word: string): readonly Item[] {
    return this.lists.get(word.slice(0, PREFIX_LENGTH)) ?? NONE;
  }

  /** `isLast` promises that no key is higher, which saves the comparisons while the lists are built. */
  add(prefixes: string[], item: Item, isLast: boolean): void {
    for (let index = 0; index < prefixes.length; index++) {
      const prefix = prefixes[index] as string;
      const list = this.lists.get(prefix);
      if (!list) {
        this.lists.set(prefix, [item]);
      } else if (!isLast) {
        const place = placeOf(list, item.key);
        if (list[place] !== item) {
          list.splice(place, 0, item);
        }
      } else if (list[list.length - 1] !== item) {
        list.push(item);
      }
    }
  }

  remove(prefixes: string[], item: Item): void {
    for (const prefix of prefixes) {
      const list = this.lists.get(prefix) ?? [];
      const place = placeOf(list, item.key);
      if (list[place] === item) {
        list.splice(place, 1);
      }
      if (list.length === 0) {
        this.lists.delete(prefix);
      }
    }
  }
}
