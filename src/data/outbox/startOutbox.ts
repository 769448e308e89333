import {removeFiles} from 'data/records/removeFiles';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppStore, RootState, ThunkExtra} from 'data/store/types';
import {watchState} from 'data/store/watchState';
import {listOperationDirectories} from './attachmentPaths';
import {attemptChanged} from './attemptsSlice';
import {createAttempt, type Attempt} from './createAttempt';
import {isSameOperation} from './operation';
import type {OutboxItem} from './outboxSlice';
import {planAttempts, type Pool} from './planAttempts';
import {runAttempt} from './runAttempt';

type RunningAttempt = {
  attempt: Attempt;
  pool: Pool;
  controller: AbortController;
};

/** What `planAttempts` depends on. */
const PLAN_INPUTS: ((state: RootState) => unknown)[] = [
  state => state.outbox,
  state => state.attempts,
  state => state.connectivity.hasNetwork,
  selectUserId,
];

function listObsoleteDirectories(
  outbox: RootState['outbox'],
  previousOutbox: RootState['outbox'],
): string[] {
  return Object.values(previousOutbox)
    .filter(
      ({key, operation}) => !isSameOperation(operation, outbox[key]?.operation),
    )
    .flatMap(item => listOperationDirectories(item.operation));
}

/** Sends the signed-in account's items until the returned function is called. */
export function startOutbox(store: AppStore, extra: ThunkExtra): () => void {
  const {dispatch, getState} = store;
  const running = new Map<string, RunningAttempt>();
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let isUpdateScheduled = false;
  let isStopped = false;

  async function sendItem(item: OutboxItem, pool: Pool) {
    const controller = new AbortController();
    const context = {...extra, dispatch, getState};
    const attempt = createAttempt(context, item, controller.signal);
    running.set(item.key, {attempt, pool, controller});
    await runAttempt(attempt);
    running.delete(item.key);
    if (getState().attempts[item.key]) {
      dispatch(attemptChanged({key: item.key, changes: {phase: null}}));
    }
    scheduleUpdate();
  }

  function update() {
    isUpdateScheduled = false;
    clearTimeout(retryTimer);
    const userId = selectUserId(getState());
    running.forEach(({attempt, controller}) => {
      if (isStopped || attempt.userId !== userId || !attempt.isActive()) {
        controller.abort();
      }
    });
    if (isStopped) {
      return;
    }
    const {ready, nextRetryMs} = planAttempts(getState(), running, Date.now());
    ready.forEach(({item, pool}) => sendItem(item, pool));
    if (nextRetryMs < Infinity) {
      retryTimer = setTimeout(update, nextRetryMs - Date.now());
    }
  }

  /** Waits for the end of the tick, so that it sees a thunk's actions together. */
  function scheduleUpdate() {
    if (!isUpdateScheduled) {
      isUpdateScheduled = true;
      Promise.resolve().then(update);
    }
  }

  const subscriptions = [
    ...PLAN_INPUTS.map(select => watchState(store, select, scheduleUpdate)),
    watchState(
      store,
      state => state.outbox,
      (outbox, previousOutbox) => {
        const directories = listObsoleteDirectories(outbox, previousOutbox);
        if (directories.length > 0) {
          dispatch(removeFiles(directories));
        }
      },
    ),
  ];
  scheduleUpdate();

  return () => {
    isStopped = true;
    subscriptions.forEach(unsubscribe => unsubscribe());
    update();
  };
}
