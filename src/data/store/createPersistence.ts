import {DataError} from 'data/api/apiError';
import {createStateStorage} from 'data/persistence/createStateStorage';
import type {StoredState} from 'data/persistence/loadState';
import {
  corruptRecordsFound,
  loadFailed,
  saveFinished,
} from 'data/persistence/storageStatusSlice';
import type {PersistConfig} from 'redux-persist';
import autoMergeLevel2 from 'redux-persist/lib/stateReconciler/autoMergeLevel2';
import type {Services} from 'services';
import {PERSISTED_SLICES} from './persistedSlices';
import type {AppStore, RootState} from './types';

export type Persistence = {
  config: PersistConfig<RootState>;
  flushStorage(): Promise<void>;
};

/** Connects redux-persist to storage that holds one row per record. */
export function createPersistence(
  {keyValueStorage, crashReporter}: Services,
  getStore: () => AppStore,
  loaded: Promise<void>,
): Persistence {
  const stateStorage = createStateStorage(keyValueStorage, PERSISTED_SLICES);

  async function loadState(): Promise<StoredState> {
    try {
      const {state, corruptKeys} = await stateStorage.load();
      if (corruptKeys.length === 0) {
        return state;
      }
      crashReporter.reportError(
        new Error(`Corrupt storage rows: ${corruptKeys.join(', ')}`),
      );
      getStore().dispatch(corruptRecordsFound(corruptKeys));
      // Without cursors, the next pull restores each record that the server has.
      return {...state, syncCursors: {}};
    } catch (error) {
      crashReporter.reportError(error);
      getStore().dispatch(loadFailed());
      return {};
    }
  }

  function reportSave(hasFailed: boolean) {
    const {dispatch, getState} = getStore();
    if (getState().storageStatus.hasSaveFailed !== hasFailed) {
      dispatch(saveFinished({hasFailed}));
    }
  }

  async function flushStorage(): Promise<void> {
    // Awaiting also lets the caller's other actions of this tick join the transaction.
    await loaded;
    try {
      await stateStorage.save(getStore().getState());
    } catch (error) {
      reportSave(true);
      throw new DataError('saveFailed', `Saving the state failed: ${error}`);
    }
    reportSave(false);
  }

  const config: PersistConfig<RootState> = {
    key: 'state',
    whitelist: Object.keys(PERSISTED_SLICES),
    stateReconciler: autoMergeLevel2,
    // After its timeout, redux-persist would continue with an empty state.
    timeout: 0,
    serialize: false,
    getStoredState: async () => ({
      ...(await loadState()),
      _persist: {version: -1, rehydrated: true},
    }),
    storage: {
      setItem: () => flushStorage().catch(() => undefined),
      // `getStoredState` replaces the first, and the app never purges.
      getItem: () => Promise.resolve(null),
      removeItem: () => Promise.resolve(),
    },
  };

  return {config, flushStorage};
}
