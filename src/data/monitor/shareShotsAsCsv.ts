import type {AppThunk} from 'data/store/types';
import type {Shot} from 'features/shots/types';
import {formatShotsCsv} from 'i18n/formatShotsCsv';
import {createTemporaryPath} from 'services/file-store/paths';
import {selectUnitSet} from './monitorSelectors';

/** `title` becomes the file name. The next launch removes the temporary file. */
export function shareShotsAsCsv(
  sessions: readonly {startedAt: string; shots: Shot[]}[],
  title: string,
): AppThunk<Promise<void>> {
  return async (_dispatch, getState, {services}) => {
    const path = createTemporaryPath('csv');
    await services.fileStore.writeText(
      path,
      formatShotsCsv(sessions, selectUnitSet(getState())),
    );
    await services.shareSheet.shareFile({path, title});
  };
}
