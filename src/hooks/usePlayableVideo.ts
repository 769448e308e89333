import {useEffect, useEffectEvent, useMemo, useState} from 'react';

import {useAppDispatch, useAppSelector} from 'data/hooks';
import {openVideo} from 'data/media/resolveVideoFile';
import {selectVideo} from 'data/videos/videoSelectors';
import {getCacheKey, getReferenceId} from 'features/media/mediaCache';
import type {TaskOptions} from 'features/media/taskOptions';
import type {VideoFile} from 'features/media/videoFile';
import type {VideoReference} from 'features/video/videoReference';

export type PlayableVideo =
  /** `progress`, from 0 to 1, is set during a download. */
  | {status: 'loading'; progress?: number}
  | {status: 'ready'; video: VideoFile; title: string}
  | {status: 'error'; error: unknown; retry: () => void};

const LOADING: PlayableVideo = {status: 'loading'};

/** Resolves any video to a local file with its frame table, downloading it if needed. */
export function usePlayableVideo(reference: VideoReference): PlayableVideo {
  const dispatch = useAppDispatch();
  const id = getReferenceId(reference);
  const [attemptCount, setAttemptCount] = useState(0);
  const requestKey = `${getCacheKey({kind: reference.kind, id})}/${attemptCount}`;
  const [result, setResult] = useState({requestKey, playable: LOADING});
  const ownTitle = useAppSelector(state =>
    reference.kind === 'own' ? selectVideo(state, id)?.title : undefined,
  );

  const open = useEffectEvent((options: TaskOptions) =>
    dispatch(openVideo(reference, options)),
  );

  useEffect(() => {
    const controller = new AbortController();
    const {signal} = controller;
    const update = (playable: PlayableVideo) => {
      if (!signal.aborted) {
        setResult({requestKey, playable});
      }
    };
    const retry = () => setAttemptCount(count => count + 1);
    open({
      signal,
      onProgress: progress => update({status: 'loading', progress}),
    }).then(
      opened => update({status: 'ready', ...opened}),
      error => update({status: 'error', error, retry}),
    );
    return () => controller.abort();
  }, [requestKey]);

  const playable = result.requestKey === requestKey ? result.playable : LOADING;
  return useMemo(
    () =>
      playable.status === 'ready' && ownTitle
        ? {...playable, title: ownTitle}
        : playable,
    [playable, ownTitle],
  );
}
