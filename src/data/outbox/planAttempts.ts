import type {ErrorCode} from 'data/api/apiError';
import type {RootState} from 'data/store/types';
import {INITIAL_ATTEMPT} from './attemptsSlice';
import type {Operation} from './operation';
import {selectOutboxItems} from './outboxSelectors';
import type {OutboxItem} from './outboxSlice';

/** Each pool has its own concurrency limit, so a long upload delays no other kind of work. */
export type Pool = 'record' | 'backup' | 'review' | 'image';

const CONCURRENCY: Record<Pool, number> = {
  record: 1,
  backup: 2,
  review: 2,
  image: 2,
};

/** These failures do not depend on the item, so the other items would get them too. */
const OUTAGE_CODES: (ErrorCode | null)[] = [
  'unreachable',
  'service_unavailable',
  'rate_limited',
];

/** Once this many items have failed with an outage code, items that have not been tried wait. */
const MAX_OUTAGE_FAILURES = 10;

export type Plan = {
  ready: {item: OutboxItem; pool: Pool}[];
  /** Epoch ms at which the next backoff ends. Infinity if no item waits. */
  nextRetryMs: number;
};

function getPool(state: RootState, {kind, id}: Operation): Pool {
  switch (kind) {
    case 'saveVideo':
      return state.videos[id]?.isBackedUp ? 'record' : 'backup';
    case 'submitReview':
    case 'completeReview':
      return 'review';
    case 'saveImage':
      return 'image';
    default:
      return 'record';
  }
}

/** The server refuses these while a review that the user has cancelled is still pending there. */
function dependsOnCancellations({kind}: Operation): boolean {
  return kind === 'submitReview' || kind === 'deleteVideo';
}

function listUnblockedItems(state: RootState): OutboxItem[] {
  const items = selectOutboxItems(state).filter(item => !item.errorCode);
  return items.some(item => item.operation.kind === 'cancelReview')
    ? items.filter(item => !dependsOnCancellations(item.operation))
    : items;
}

function hasOutage({attempts}: RootState, items: OutboxItem[]): boolean {
  const failedItems = items.filter(({key}) => {
    const {failureCount, lastErrorCode} = attempts[key] ?? INITIAL_ATTEMPT;
    return failureCount > 0 && OUTAGE_CODES.includes(lastErrorCode);
  });
  return failedItems.length >= MAX_OUTAGE_FAILURES;
}

/** Chooses the items to start now, oldest first. `running` maps an item's key to its pool. */
export function planAttempts(
  state: RootState,
  running: ReadonlyMap<string, {pool: Pool}>,
  nowMs: number,
): Plan {
  const plan: Plan = {ready: [], nextRetryMs: Infinity};
  if (!state.connectivity.hasNetwork) {
    return plan;
  }
  const items = listUnblockedItems(state);
  const isOutage = hasOutage(state, items);
  const capacity = {...CONCURRENCY};
  running.forEach(({pool}) => capacity[pool]--);

  for (const item of items) {
    const attempt = state.attempts[item.key] ?? INITIAL_ATTEMPT;
    const awaitsRecovery = isOutage && attempt.failureCount === 0;
    if (awaitsRecovery || running.has(item.key)) {
      continue;
    }
    const retryMs = Math.max(attempt.backoffEndMs, attempt.retryAfterEndMs);
    const pool = getPool(state, item.operation);
    if (retryMs > nowMs) {
      plan.nextRetryMs = Math.min(plan.nextRetryMs, retryMs);
    } else if (capacity[pool] > 0) {
      capacity[pool]--;
      plan.ready.push({item, pool});
    }
  }
  return plan;
}
