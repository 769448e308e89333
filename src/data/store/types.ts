import type {
  ThunkAction,
  ThunkDispatch,
  TypedStartListening,
  UnknownAction,
} from '@reduxjs/toolkit';
import type {ApiClient} from 'data/api/createApiClient';
import type {ResponseCache} from 'data/api/responseCache';
import type {RunExclusive} from 'features/async/createMutex';
import type {Services} from 'services';
import type {rootReducer} from './rootReducer';

export type RootState = ReturnType<typeof rootReducer>;

export type ThunkExtra = {
  services: Services;
  apiClient: ApiClient;
  responseCache: ResponseCache;
  /** Resolves once the current state is stored. Rejects with `saveFailed` otherwise. */
  flushStorage(): Promise<void>;
  /**
   * Serialises each request that returns synced records with the handling of
   * its response, so that an older copy never replaces a newer one.
   */
  runSyncExclusive: RunExclusive;
  /** Makes a new restore wait for the last downloads of an aborted one. */
  runRestoreExclusive: RunExclusive;
};

export type AppDispatch = ThunkDispatch<RootState, ThunkExtra, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  ThunkExtra,
  UnknownAction
>;

export type AppStartListening = TypedStartListening<
  RootState,
  AppDispatch,
  ThunkExtra
>;

export type AppStore = {
  dispatch: AppDispatch;
  getState(): RootState;
  subscribe(listener: () => void): () => void;
};
