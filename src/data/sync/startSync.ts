import {api, TAG_TYPES} from 'data/api/api';
import {networkChanged} from 'data/connectivity/connectivitySlice';
import {backoffReset} from 'data/outbox/attemptsSlice';
import {startOutbox} from 'data/outbox/startOutbox';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppStore, ThunkExtra} from 'data/store/types';
import {watchState} from 'data/store/watchState';
import {startAccountSync} from './startAccountSync';

/** Follows the account, the network and the app's lifecycle, until the returned function is called. */
export function startSync(store: AppStore, extra: ThunkExtra): () => void {
  const {dispatch, getState} = store;
  const {appLifecycle, crashReporter, networkStatus} = extra.services;
  let isForeground = true;
  let stopAccountSync: (() => void) | undefined;

  function restartAccountSync() {
    stopAccountSync?.();
    stopAccountSync = undefined;
    const userId = selectUserId(getState());
    if (userId && isForeground && getState().connectivity.hasNetwork) {
      dispatch(backoffReset());
      stopAccountSync = startAccountSync(store, extra, userId);
    }
  }

  function refetchQueries() {
    dispatch(api.util.invalidateTags([...TAG_TYPES]));
  }

  function handleUserChange(userId: string | null, previousId: string | null) {
    crashReporter.setUserId(userId);
    dispatch(api.util.resetApiState());
    if (previousId !== null) {
      extra.responseCache
        .clear()
        .catch(error => crashReporter.reportError(error));
    }
    restartAccountSync();
  }

  function handleNetworkChange(hasNetwork: boolean) {
    if (hasNetwork) {
      dispatch(backoffReset());
      refetchQueries();
    }
    restartAccountSync();
  }

  function handleLifecycleChange(isNowForeground: boolean) {
    isForeground = isNowForeground;
    if (isForeground) {
      refetchQueries();
    } else {
      // Timers stop in the background. `selectStorageProblem` reports a failure.
      extra.flushStorage().catch(() => undefined);
    }
    restartAccountSync();
  }

  const subscriptions = [
    networkStatus.subscribe(isOnline => dispatch(networkChanged(isOnline))),
    appLifecycle.subscribe(handleLifecycleChange),
    watchState(store, selectUserId, handleUserChange),
    watchState(
      store,
      state => state.connectivity.hasNetwork,
      handleNetworkChange,
    ),
    startOutbox(store, extra),
    () => stopAccountSync?.(),
  ];
  crashReporter.setUserId(selectUserId(getState()));
  restartAccountSync();

  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}
