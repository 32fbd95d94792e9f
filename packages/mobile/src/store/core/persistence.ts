import { createAction, type Reducer } from '@reduxjs/toolkit';
import {
  createMigrate,
  createTransform,
  persistReducer,
  type MigrationManifest,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist';
import type { KeyValueStorage } from '../../platform/system';

/** Resets every slice that holds user data: on account deletion, and when another user signs in. */
export const userDataCleared = createAction('userDataCleared');

/** Resets every such slice that lacks `outlivesSession`, once neither a session nor a journey remains. */
export const sessionDataCleared = createAction('sessionDataCleared');

/** A compact stored form of the non-null values of one field. Migrations operate on that form. */
interface FieldCodec<State> {
  field: keyof State & string;
  encodeValue(value: unknown): unknown;
  decodeValue(storedValue: unknown): unknown;
}

/** How a slice is stored on the phone. */
export interface Persistence<State> {
  /** Increment it, and add a migration, whenever the shape of a stored field changes. */
  version: number;
  fields: (keyof State & string)[];
  migrations?: MigrationManifest;
  codec?: FieldCodec<State>;
  /** Batches the writes of a slice that changes with every location fix. */
  isThrottled?: boolean;
  /** Keeps the slice for the same user's next sign-in. */
  outlivesSession?: boolean;
}

export const STORAGE_FLUSH_INTERVAL_MS = 5000;

interface NamedSlice<State> {
  name: string;
  reducer: Reducer<State>;
}

/** Returns the reducer of `slice`, extended to reset on `userDataCleared` and `sessionDataCleared`. */
export function createClearableReducer<State>(
  { reducer }: NamedSlice<State>,
  outlivesSession = false
): Reducer<State> {
  return (state, action) => {
    const isReset =
      userDataCleared.match(action) ||
      (sessionDataCleared.match(action) && !outlivesSession);
    return reducer(isReset ? undefined : state, action);
  };
}

export function createPersistedReducer<State>(
  storage: KeyValueStorage,
  slice: NamedSlice<State>,
  {
    version,
    fields,
    migrations = {},
    codec,
    isThrottled,
    outlivesSession,
  }: Persistence<State>
): Reducer<State> {
  const encodeField = (value: unknown, field: PropertyKey) =>
    value && field === codec?.field ? codec.encodeValue(value) : value;

  // An outbound transform cannot decode, because redux-persist runs it before the migrations.
  async function restoreState(storedState: PersistedState) {
    const state = await createMigrate(migrations)(storedState, version);
    if (!state || !codec) return state;
    const value = (state as State)[codec.field];
    return { ...state, [codec.field]: value && codec.decodeValue(value) };
  }

  const config: PersistConfig<State> = {
    key: slice.name,
    storage,
    version,
    whitelist: fields,
    transforms: [createTransform(encodeField)],
    migrate: restoreState,
    throttle: isThrottled ? STORAGE_FLUSH_INTERVAL_MS : 0,
    // With the default timeout, slow storage loads as empty and is then overwritten.
    timeout: 0,
  };
  // The cast hides the library's `_persist` field from the state type.
  return persistReducer(
    config,
    createClearableReducer(slice, outlivesSession)
  ) as unknown as Reducer<State>;
}
