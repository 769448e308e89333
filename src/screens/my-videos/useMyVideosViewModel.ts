import {useMemo, useState} from 'react';

import {useAppSelector} from 'data/hooks';
import {selectVideos} from 'data/videos/videoSelectors';
import {usePullChanges} from 'hooks/usePullChanges';
import {useStackNavigation} from 'navigation/hooks';

import {useVideoImport} from './useVideoImport';
import {matchesFilter, NO_FILTER} from './videoFilter';

export function useMyVideosViewModel() {
  const navigation = useStackNavigation();
  const allVideos = useAppSelector(selectVideos);
  const [filter, setFilter] = useState(NO_FILTER);
  const [menuVideoId, setMenuVideoId] = useState<string>();
  const clearFilter = () => setFilter(NO_FILTER);
  const videos = useMemo(
    () => allVideos.filter(video => matchesFilter(video, filter)),
    [allVideos, filter],
  );

  return {
    videos,
    hasVideos: allVideos.length > 0,
    filter,
    setFilter,
    clearFilter,
    videoImport: useVideoImport(clearFilter),
    refreshProps: usePullChanges(),
    menuVideoId,
    openMenu: setMenuVideoId,
    closeMenu: () => setMenuVideoId(undefined),
    openVideo: (videoId: string) =>
      navigation.navigate('Analyser', {video: {kind: 'own', videoId}}),
    openCapture: () => navigation.navigate('Capture'),
  };
}
