import type {Page} from '@reception/core/api/fields';
import {
  createAction,
  type ActionCreatorWithoutPayload,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {isApiError, type ApiErrorCode} from 'services/apiError';
import {connected} from 'store/connection/slice';
import type {Saga} from 'store/effects';
import {rootReducer, type RootState} from 'store/rootReducer';
import {sessionEnded} from 'store/session/slice';
import {
  delay,
  put,
  select,
  takeLatest,
  type SagaGenerator,
} from 'typed-redux-saga';

const TYPING_PAUSE_MS = 150;

export interface Identified {
  id: string;
}

interface ListState<Item> {
  /** `null` until the list is first asked for. */
  query: string | null;
  items: Item[];
  next: string | null;
  loading: boolean;
  error: ApiErrorCode | null;
  /** What events told during a fetch, whose answer may be older than they are. */
  heard: Change<Item>[];
}

interface Change<Item> {
  items: Item[];
  removed?: string[];
}

interface Options<Item> {
  name: string;
  fetchPage: (query: {q?: string; after?: string}) => SagaGenerator<Page<Item>>;
  /** Whether an item that an event brings belongs in the list though it is not there yet. */
  admits?: (item: Item) => boolean;
  /** Which of two copies to keep; by default the one that came last. */
  newer?: (held: Item, arrived: Item) => Item;
}

export interface LiveList<Item> {
  searched(query: string): PayloadAction<string>;
  refreshed: ActionCreatorWithoutPayload;
  moreWanted: ActionCreatorWithoutPayload;
  changed(change: Change<Item>): PayloadAction<Change<Item>>;
  /** Puts a record first, since its own place may be many pages away. */
  added(item: Item): PayloadAction<Item>;
  select(state: RootState): ListState<Item>;
  saga: Saga;
}

/** A paged list from the server that events keep current, and that is fetched anew after a reconnect. */
export function createLiveList<Item extends Identified>({
  name,
  fetchPage,
  admits = () => false,
  newer = (_held, arrived) => arrived,
}: Options<Item>): LiveList<Item> {
  type State = ListState<Item>;
  const empty: State = {
    query: null,
    items: [],
    next: null,
    loading: false,
    error: null,
    heard: [],
  };

  const searched = createAction<string>(`${name}/searched`);
  const refreshed = createAction<void, string>(`${name}/refreshed`);
  const moreWanted = createAction<void, string>(`${name}/moreWanted`);
  const changed = createAction<Change<Item>>(`${name}/changed`);
  const added = createAction<Item>(`${name}/added`);
  const arrived = createAction<Page<Item> & {isFirst: boolean}>(
    `${name}/arrived`,
  );
  const failed = createAction<ApiErrorCode>(`${name}/failed`);

  function merge(
    held: Item[],
    {items, removed = []}: Change<Item>,
    accepts = admits,
  ): Item[] {
    const byId = new Map(held.map((item) => [item.id, item]));
    for (const item of items) {
      const known = byId.get(item.id);
      if (known || accepts(item)) {
        byId.set(item.id, known ? newer(known, item) : item);
      }
    }
    return [...byId.values()].filter(({id}) => !removed.includes(id));
  }

  const fetching = (state: State, query = state.query ?? ''): State => ({
    ...state,
    query,
    loading: true,
    error: null,
    heard: [],
  });

  function reducer(state = empty, action: {type: string}): State {
    if (searched.match(action)) {
      return fetching(state, action.payload);
    }
    if (
      refreshed.match(action) ||
      (moreWanted.match(action) && state.next) ||
      (connected.match(action) && state.query !== null)
    ) {
      return fetching(state);
    }
    if (changed.match(action) && state.query !== null) {
      const heard = state.loading ? [...state.heard, action.payload] : [];
      return {...state, items: merge(state.items, action.payload), heard};
    }
    if (added.match(action)) {
      const others = state.items.filter(({id}) => id !== action.payload.id);
      return {...state, items: [action.payload, ...others]};
    }
    if (arrived.match(action)) {
      const {isFirst, next} = action.payload;
      const paged = merge(
        isFirst ? [] : state.items,
        action.payload,
        () => true,
      );
      const items = state.heard.reduce(
        (held, change) => merge(held, change),
        paged,
      );
      return {...state, items, next, loading: false, heard: []};
    }
    if (failed.match(action)) {
      return {...state, loading: false, error: action.payload};
    }
    return sessionEnded.match(action) ? empty : state;
  }

  rootReducer.inject({reducerPath: name, reducer});
  const selectList = (state: RootState): State =>
    ((state as Partial<Record<string, unknown>>)[name] as State) ?? empty;

  function* fetchAsked(action: {type: string}) {
    const {query, next, loading, items} = yield* select(selectList);
    if (!loading) {
      return;
    }
    if (searched.match(action) && items.length > 0) {
      yield* delay(TYPING_PAUSE_MS);
    }
    const after = (moreWanted.match(action) && next) || undefined;
    try {
      const page = yield* fetchPage({q: query?.trim() || undefined, after});
      yield* put(arrived({...page, isFirst: !after}));
    } catch (error) {
      yield* put(failed(isApiError(error) ? error.code : 'internal'));
      if (!isApiError(error)) {
        throw error;
      }
    }
  }

  return {
    searched,
    refreshed,
    moreWanted,
    changed,
    added: added as LiveList<Item>['added'],
    select: selectList,
    *saga() {
      yield* takeLatest(
        [searched, refreshed, moreWanted, connected],
        fetchAsked,
      );
    },
  };
}
