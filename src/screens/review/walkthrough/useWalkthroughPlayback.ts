import {showToast} from 'components/Toast';
import type {FrameDrawing} from 'features/drawing/types';
import type {Player} from 'features/playback/types';
import {countEventsUntil, replayDrawings} from 'features/walkthrough/replay';
import type {Walkthrough} from 'features/walkthrough/walkthrough';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {t} from 'i18n';
import {useEffect, useMemo, useSyncExternalStore} from 'react';
import {useServices} from 'services/ServicesContext';
import {createWalkthroughPlayback} from './createWalkthroughPlayback';
import {useInterruption} from './useInterruption';

/** `loadAudioPath` and `walkthrough` must keep their identity: a change stops the playback. */
export function useWalkthroughPlayback(
  player: Player,
  walkthrough: Walkthrough | null,
  loadAudioPath: () => Promise<string>,
) {
  const {audioPlayer} = useServices();
  const playback = useMemo(
    () =>
      createWalkthroughPlayback({
        audioPlayer,
        player,
        walkthrough,
        loadAudioPath,
        onError: () => showToast('error', t('reviews.walkthrough.playFailed')),
      }),
    [audioPlayer, loadAudioPath, player, walkthrough],
  );
  useEffect(() => () => void playback.stop(), [playback]);
  useInterruption(playback.pause);

  const status = useSyncExternalStore(
    playback.subscribe,
    () => playback.getState().status,
  );
  const drawingEventCount = useSyncExternalStore(playback.subscribe, () =>
    countEventsUntil(
      walkthrough?.drawingEvents ?? [],
      playback.getState().positionMs,
    ),
  );
  const isStarted = status !== 'idle';
  const replayedDrawings: FrameDrawing[] | null = useMemo(
    () =>
      walkthrough && isStarted
        ? replayDrawings(walkthrough, drawingEventCount)
        : null,
    [drawingEventCount, isStarted, walkthrough],
  );
  const isRunning = status === 'playing' || status === 'loading';
  useKeepAwake(isRunning);

  return {playback, isRunning, replayedDrawings};
}
