import {configureStore} from '@reduxjs/toolkit';
import {
  FLUSH,
  PERSIST,
  type Persistor,
  persistReducer,
  persistStore,
} from 'redux-persist';
import {
  FORMAT_VERSION,
  STORED_SLICE_NAMES,
  type StoredState,
} from './persistence/schema';
import {createStateWriter} from './persistence/storedState';
import {plusGuard} from './plusGuard';
import {rootReducer} from './rootReducer';
import {setWriteFailure} from './storage';
import type {Persistence, StoreServices} from './thunk';

/**
 * redux-persist replaces unreadable data with defaults. It is therefore
 * started only after `loadStoredData` has read and validated that data.
 */
export const createStore = (services: StoreServices) => {
  let validatedState: StoredState | null = null;
  let persistor: Persistor | null = null;

  const stateWriter = createStateWriter(services.keyValueStorage, hasFailed => {
    store.dispatch(setWriteFailure(hasFailed));
  });

  const persistence: Persistence = {
    start: storedState =>
      new Promise(resolve => {
        validatedState = storedState;
        persistor = persistStore(store, null, resolve);
      }),
    flush: async () => {
      await persistor?.flush();
      return persistor !== null && stateWriter.retryFailedWrite();
    },
  };

  const store = configureStore({
    reducer: persistReducer(
      {
        key: 'root',
        version: FORMAT_VERSION,
        whitelist: STORED_SLICE_NAMES,
        timeout: 0,
        serialize: false,
        storage: stateWriter.persistStorage,
        getStoredState: async () => validatedState ?? undefined,
      },
      rootReducer,
    ),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {...services, persistence}},
        serializableCheck: {
          ignoredActions: [FLUSH, PERSIST],
          ignoreState: true,
        },
        // Immer freezes the state, which already rejects mutation.
        immutableCheck: false,
      }).concat(plusGuard),
  });

  return store;
};

export type AppStore = ReturnType<typeof createStore>;
