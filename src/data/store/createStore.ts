import {
  configureStore,
  createListenerMiddleware,
  type Store,
} from '@reduxjs/toolkit';
import {api} from 'data/api/api';
import {createApiClient} from 'data/api/createApiClient';
import {createResponseCache} from 'data/api/responseCache';
import {reachabilityChanged} from 'data/connectivity/connectivitySlice';
import {restoreCorruptItems} from 'data/outbox/restoreCorruptItems';
import {regionUnitsDetected} from 'data/preferences/preferencesSlice';
import {selectUserId} from 'data/session/sessionSelectors';
import {signedOut} from 'data/session/sessionSlice';
import {createMutex} from 'features/async/createMutex';
import {persistReducer, persistStore, type Persistor} from 'redux-persist';
import type {Services} from 'services';
import {createPersistence} from './createPersistence';
import {rootReducer} from './rootReducer';
import type {
  AppDispatch,
  AppStartListening,
  AppStore,
  RootState,
  ThunkExtra,
} from './types';

export type CreatedStore = {
  store: AppStore & Omit<Store<RootState>, 'dispatch'>;
  persistor: Persistor;
  extra: ThunkExtra;
  startListening: AppStartListening;
  /** Resolves once the stored state is in the store. */
  loaded: Promise<void>;
};

/** Creates the store and loads its stored state. `startStore` also starts sync. */
export function createStore(services: Services): CreatedStore {
  let onLoaded = () => {};
  const loaded = new Promise<void>(resolve => {
    onLoaded = resolve;
  });
  const persistence = createPersistence(services, () => store, loaded);

  const apiClient = createApiClient(services, {
    onSessionExpired(userId) {
      if (selectUserId(store.getState()) === userId) {
        store.dispatch(signedOut({userId, isExpired: true}));
      }
    },
    onReachability(isReachable) {
      if (store.getState().connectivity.isServerReachable !== isReachable) {
        store.dispatch(reachabilityChanged(isReachable));
      }
    },
  });

  const extra: ThunkExtra = {
    services,
    apiClient,
    responseCache: createResponseCache(services.keyValueStorage),
    flushStorage: persistence.flushStorage,
    runSyncExclusive: createMutex(),
    runRestoreExclusive: createMutex(),
  };

  const listeners = createListenerMiddleware<
    RootState,
    AppDispatch,
    ThunkExtra
  >({extra, onError: error => services.crashReporter.reportError(error)});

  const store: CreatedStore['store'] = configureStore({
    reducer: persistReducer(persistence.config, rootReducer) as never,
    devTools: false,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: extra},
        // Both development checks walk the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const persistor = persistStore(store, null, () => {
    const units = services.usesMetricSystem ? 'metric' : 'imperial';
    store.dispatch(regionUnitsDetected(units));
    store.dispatch(restoreCorruptItems());
    onLoaded();
  });

  const {startListening} = listeners;
  return {store, persistor, extra, startListening, loaded};
}
