import type {Endpoint} from '@reception/core/api/endpoint';
import type {byId, Page} from '@reception/core/api/fields';
import {callApi} from 'store/effects';
import {addStaffSaga} from 'store/lateSagas';
import {createLiveList, type Identified, type LiveList} from 'store/liveList';
import {createRequest, type Request, serve} from 'store/requests';
import {put} from 'typed-redux-saga';
import type * as z from 'zod';
import {officeOutdated} from './slice';

type Route = Pick<Endpoint, 'method' | 'path' | 'summary' | 'callers'>;
type Answering<Value> = Route & {response: z.ZodType<Value>};
type ById = {params: typeof byId};

interface RecordApi<Item> {
  list: Answering<Page<Item>> & {query: z.ZodType};
  get: Answering<Item> & ById;
  create: Answering<Item> & {body: z.ZodType};
  update: Answering<Item> & ById & {body: z.ZodType};
  remove: Route & ById;
}

/** One kind of record that an admin lists, adds, changes and deletes. */
export interface Collection<Item extends Identified> {
  list: LiveList<Item>;
  load: Request<string, Item>;
  /** Without an `id` it adds a record. */
  save: Request<{id?: string; values: Partial<Item>}, Item>;
  remove: Request<string, void>;
}

/** Makes a collection's list and requests, and joins them to the running store. */
export function createCollection<Item extends Identified>(
  name: string,
  api: RecordApi<Item>,
): Collection<Item> {
  const list = createLiveList<Item>({
    name,
    fetchPage: (query) => callApi(api.list, {query}),
  });
  const collection: Collection<Item> = {
    list,
    load: createRequest(`${name}/load`),
    save: createRequest(`${name}/save`),
    remove: createRequest(`${name}/remove`),
  };

  addStaffSaga(list.saga);
  addStaffSaga(function* () {
    yield* serve(collection.load, function* (id) {
      const record = yield* callApi(api.get, {params: {id}});
      yield* put(list.changed({items: [record]}));
      return record;
    });
    yield* serve(collection.save, function* ({id, values: body}) {
      const record = yield* id
        ? callApi(api.update, {params: {id}, body})
        : callApi(api.create, {body});
      yield* put(id ? list.changed({items: [record]}) : list.added(record));
      yield* put(officeOutdated());
      return record;
    });
    yield* serve(collection.remove, function* (id) {
      yield* callApi(api.remove, {params: {id}});
      yield* put(list.changed({items: [], removed: [id]}));
      yield* put(officeOutdated());
    });
  });

  return collection;
}
