import {api, TAG_TYPES} from 'data/api/api';
import {backoffReset} from 'data/outbox/attemptsSlice';
import {invalidateReview, refreshPendingReviews} from 'data/reviews/reviewSync';
import {refreshProfile} from 'data/session/profileThunks';
import type {AppStore, ThunkExtra} from 'data/store/types';
import {watchState} from 'data/store/watchState';
import {connectEvents} from './connectEvents';
import {createRetryingTask} from './createRetryingTask';
import {pullChanges} from './pullChanges';
import {restoreFiles} from './restoreFiles';

/** The socket does not announce changes from the account's other phones. */
const PULL_INTERVAL_MS = 120_000;

/** Keeps the socket open and pulls changes, until the returned function is called. */
export function startAccountSync(
  store: AppStore,
  {apiClient, runRestoreExclusive, services}: ThunkExtra,
  userId: string,
): () => void {
  const {dispatch} = store;
  const pull = createRetryingTask(() => dispatch(pullChanges()));
  const restore = createRetryingTask(signal =>
    runRestoreExclusive(() => dispatch(restoreFiles(signal))),
  );
  const pendingReviews = createRetryingTask(() =>
    dispatch(refreshPendingReviews()),
  );
  const tasks = [pull, restore, pendingReviews];

  const disconnect = connectEvents({
    openSocket: services.openSocket,
    async getUrl() {
      // A failed handshake reports no status, so this request renews an expired token first.
      await dispatch(refreshProfile());
      const {accessToken} = await apiClient.getTokens(userId);
      const origin = services.apiBaseUrl.replace(/^http/, 'ws');
      return `${origin}/ws?token=${encodeURIComponent(accessToken)}`;
    },
    onOpen() {
      dispatch(backoffReset());
      dispatch(api.util.invalidateTags([...TAG_TYPES]));
      tasks.forEach(task => task.trigger());
    },
    onEvent({type, id}) {
      if (type.startsWith('review.')) {
        dispatch(invalidateReview(id));
        pendingReviews.trigger();
      } else {
        dispatch(api.util.invalidateTags(['CoachLink']));
      }
    },
  });

  const unsubscribe = watchState(
    store,
    state => state.syncCursors,
    cursors => (userId in cursors ? restore : pull).trigger(),
  );
  const pullTimer = setInterval(pull.trigger, PULL_INTERVAL_MS);
  tasks.forEach(task => task.trigger());

  return () => {
    disconnect();
    unsubscribe();
    clearInterval(pullTimer);
    tasks.forEach(task => task.stop());
  };
}
