import type {AppThunk} from 'data/store/types';

/** Writes what earlier saves failed to write. `selectStorageProblem` shows the outcome. */
export function retrySave(): AppThunk<Promise<void>> {
  return (_dispatch, _getState, {flushStorage}) =>
    flushStorage().catch(() => undefined);
}
