import type {AxiosResponse} from 'axios';
import type {ApiRequest} from 'data/api/createRequest';
import type {AppDispatch, RootState, ThunkExtra} from 'data/store/types';
import {MediaError} from 'features/media/mediaError';
import {attemptChanged, type AttemptState} from './attemptsSlice';
import {isSameOperation} from './operation';
import {dequeued, type OutboxItem} from './outboxSlice';

export type StoreContext = ThunkExtra & {
  dispatch: AppDispatch;
  getState(): RootState;
};

/** One attempt to send one outbox item. */
export type Attempt = StoreContext & {
  userId: string;
  signal: AbortSignal;
  /** False once the attempt is aborted, or its operation has left the outbox. */
  isActive(): boolean;
  /** The item as it is now. Throws if the attempt is no longer active. */
  getItem(): OutboxItem;
  send<Body>(request: ApiRequest<Body>): Promise<AxiosResponse<Body>>;
  report(changes: Partial<AttemptState>): void;
  /**
   * Sends the item's final request, then removes the item and calls `onSent`.
   * If the record was edited meanwhile, it does neither: the edit is sent next.
   */
  commit<Body>(
    buildRequest: (mutationId: string) => ApiRequest<Body>,
    onSent?: (body: Body) => void,
  ): Promise<void>;
};

export function createAttempt(
  context: StoreContext,
  {key, ownerId, operation}: OutboxItem,
  signal: AbortSignal,
): Attempt {
  const {dispatch, getState, apiClient, runSyncExclusive} = context;

  const isActive = () =>
    !signal.aborted &&
    isSameOperation(operation, getState().outbox[key]?.operation);

  function getItem(): OutboxItem {
    if (!isActive()) {
      throw new MediaError('cancelled', `Outbox item ${key} was withdrawn`);
    }
    return getState().outbox[key];
  }

  const send: Attempt['send'] = request =>
    apiClient.send(ownerId, {...request, signal});

  const report: Attempt['report'] = changes => {
    if (isActive()) {
      dispatch(attemptChanged({key, changes}));
    }
  };

  const commit: Attempt['commit'] = (buildRequest, onSent) =>
    runSyncExclusive(async () => {
      const {mutationId} = getItem();
      const {data} = await send(buildRequest(mutationId));
      if (getItem().mutationId === mutationId) {
        dispatch(dequeued(key));
        onSent?.(data);
      }
    });

  return {
    ...context,
    userId: ownerId,
    signal,
    isActive,
    getItem,
    send,
    report,
    commit,
  };
}
