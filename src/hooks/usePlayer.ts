import {useFocusEffect} from '@react-navigation/native';
import {createPlayer} from 'features/playback/createPlayer';
import type {Player} from 'features/playback/types';
import type {FrameTable} from 'features/timeline/frameTable';
import {useCallback, useMemo, useState} from 'react';
import {useServices} from 'services/ServicesContext';

/** Creates a player that pauses when its screen is covered or the app leaves the foreground. */
export function usePlayer(
  frameTable: FrameTable,
  initialFrameIndex = 0,
): Player {
  const {appLifecycle} = useServices();
  const [firstFrameIndex] = useState(initialFrameIndex);
  const player = useMemo(
    () => createPlayer(frameTable, firstFrameIndex),
    [frameTable, firstFrameIndex],
  );

  useFocusEffect(
    useCallback(() => {
      const unsubscribe = appLifecycle.subscribe(isForeground => {
        if (!isForeground) {
          player.pause();
        }
      });
      return () => {
        unsubscribe();
        player.pause();
      };
    }, [appLifecycle, player]),
  );

  return player;
}
