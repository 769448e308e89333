import type {AppThunk} from 'data/store/types';

/**
 * Removes files once the state that no longer refers to them is stored. If
 * that fails, the files stay: the stored state may still need them.
 */
export function removeFiles(
  paths: (string | null | undefined)[],
): AppThunk<Promise<void>> {
  return async (_dispatch, _getState, {services, flushStorage}) => {
    try {
      await flushStorage();
      for (const path of paths) {
        if (path) {
          await services.fileStore.remove(path);
        }
      }
    } catch (error) {
      services.crashReporter.reportError(error);
    }
  };
}
