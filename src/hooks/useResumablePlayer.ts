import {useAppDispatch, useAppSelector} from 'data/hooks';
import {
  lastFrameIndexChanged,
  selectLastFrameIndex,
} from 'data/videos/playbackPositionsSlice';
import type {Player} from 'features/playback/types';
import type {FrameTable} from 'features/timeline/frameTable';
import {useEffect} from 'react';
import {useServices} from 'services/ServicesContext';
import {usePlayer} from './usePlayer';

/** The frame is stored after resting this long, so that a scrub causes one write. */
const SAVE_DELAY_MS = 400;

const isAlwaysEqual = () => true;

/** A player that opens on `frameIndex`, or else on the frame where the video with `id` was left. */
export function useResumablePlayer(
  id: string,
  frameTable: FrameTable,
  frameIndex?: number,
): Player {
  const dispatch = useAppDispatch();
  const {appLifecycle} = useServices();
  // Only the first value is used, so later writes must not re-render the screen.
  const lastFrameIndex = useAppSelector(
    state => selectLastFrameIndex(state, id),
    isAlwaysEqual,
  );
  const player = usePlayer(frameTable, frameIndex ?? lastFrameIndex);

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function saveFrameIndex() {
      clearTimeout(timer);
      dispatch(
        lastFrameIndexChanged({id, frameIndex: player.getState().frameIndex}),
      );
    }
    const unsubscribeFromLifecycle = appLifecycle.subscribe(saveFrameIndex);
    const unsubscribeFromPlayer = player.subscribe(({isPlaying}) => {
      clearTimeout(timer);
      if (!isPlaying) {
        timer = setTimeout(saveFrameIndex, SAVE_DELAY_MS);
      }
    });
    return () => {
      unsubscribeFromLifecycle();
      unsubscribeFromPlayer();
      saveFrameIndex();
    };
  }, [appLifecycle, dispatch, id, player]);

  useEffect(() => {
    if (frameIndex !== undefined) {
      player.seekToFrame(frameIndex);
    }
  }, [frameIndex, player]);

  return player;
}
