import {downloadAnalysis} from 'data/analysis-files/analysisSync';
import {createRequest} from 'data/api/createRequest';
import {removeFiles} from 'data/records/removeFiles';
import {selectUserId} from 'data/session/sessionSelectors';
import type {AppThunk} from 'data/store/types';
import {applyChanges} from './applyChanges';
import {cursorChanged} from './syncCursorsSlice';

/** Resolves to true if another page must be pulled. */
function pullPage(): AppThunk<Promise<boolean>> {
  return async (dispatch, getState, {apiClient, services}) => {
    const userId = selectUserId(getState());
    if (userId === null) {
      return false;
    }
    const {syncCursors} = getState();
    const {data: changes} = await apiClient.send(
      userId,
      createRequest('get', '/changes', {query: {cursor: syncCursors[userId]}}),
    );
    const analysisFiles = await Promise.all(
      changes.analyses.map(analysis =>
        downloadAnalysis(services.fileStore, analysis),
      ),
    );
    const isObsolete =
      selectUserId(getState()) !== userId ||
      getState().syncCursors !== syncCursors;
    if (isObsolete) {
      dispatch(removeFiles(analysisFiles.map(file => file.path)));
      return true;
    }
    dispatch(applyChanges(userId, changes, analysisFiles));
    dispatch(cursorChanged({userId, cursor: changes.cursor}));
    return changes.hasMore;
  };
}

/** Fetches what the account changed on its other phones. Does nothing for a visitor. */
export function pullChanges(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, {runSyncExclusive}) => {
    let hasMore = true;
    while (hasMore) {
      hasMore = await runSyncExclusive(() => dispatch(pullPage()));
    }
  };
}
