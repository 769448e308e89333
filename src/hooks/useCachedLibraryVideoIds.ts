import {useAppSelector} from 'data/hooks';
import {selectCachedLibraryVideoIds} from 'data/media/mediaCacheSlice';

/** The library videos that play offline. */
export function useCachedLibraryVideoIds(): ReadonlySet<string> {
  return useAppSelector(selectCachedLibraryVideoIds);
}
