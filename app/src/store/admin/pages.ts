import type {Page} from '@reception/core/api/fields';
import type {SagaGenerator} from 'typed-redux-saga';

export type PageReader<Item> = (after?: string) => SagaGenerator<Page<Item>>;

/** Reads from the start of a list until it has `wanted` items or the list ends. */
export function* readPages<Item>(
  read: PageReader<Item>,
  wanted = Infinity,
): SagaGenerator<Page<Item>> {
  let {items, next} = yield* read();
  while (next && items.length < wanted) {
    const page = yield* read(next);
    items = items.concat(page.items);
    next = page.next;
  }
  return {items, next};
}
