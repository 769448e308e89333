import {showToast} from 'components/Toast';
import {pairVideos} from 'data/capture/pairVideos';
import {saveShot, type SavedShot} from 'data/capture/saveShot';
import {useAppDispatch} from 'data/hooks';
import {describeSaveError} from 'i18n/describeCaptureError';
import {useRef, useState} from 'react';
import type {CaptureSource} from 'services/recording/Recorder';
import type {Shot} from 'services/recording/startAutoCapture';
import {useServices} from 'services/ServicesContext';
import {describeLowerFrameRate} from './describeRecording';
import type {CaptureOutcome} from './types';

type ShotViews = Partial<Record<CaptureSource, SavedShot>>;

function toOutcome(
  savedShot: SavedShot,
  {phone, camera}: ShotViews,
): CaptureOutcome {
  if (!phone || !camera) {
    return {video: savedShot.video};
  }
  return {
    video: phone.video,
    secondView: {
      video: camera.video,
      offsetMs: camera.impactMs - phone.impactMs,
    },
  };
}

/** Saves auto-captured shots, pairs their two views, and replays each shot once. */
export function useSavedShots(requestedFps: number) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const viewsByImpactTime = useRef(new Map<number, ShotViews>()).current;
  const lastFrameRateNotice = useRef<string>(null);
  const [latest, setLatest] = useState<CaptureOutcome>();
  const [shotCount, setShotCount] = useState(0);
  const [replayVideoId, setReplayVideoId] = useState<string>();

  function recordShot(
    savedShot: SavedShot,
    source: CaptureSource,
    impactAtMs: number,
  ): void {
    const views = {...viewsByImpactTime.get(impactAtMs), [source]: savedShot};
    viewsByImpactTime.set(impactAtMs, views);
    const outcome = toOutcome(savedShot, views);
    setLatest(outcome);
    setShotCount(viewsByImpactTime.size);
    if (outcome.secondView) {
      dispatch(pairVideos(outcome.video.id, outcome.secondView.video.id));
    } else {
      haptics.trigger('success');
      setReplayVideoId(outcome.video.id);
    }
  }

  async function saveAndReplay(
    shot: Shot,
    source: CaptureSource,
  ): Promise<void> {
    try {
      const savedShot = await dispatch(saveShot(shot, source));
      recordShot(savedShot, source, shot.impactAtMs);
      const notice = describeLowerFrameRate(savedShot.video, requestedFps);
      if (notice && notice !== lastFrameRateNotice.current) {
        lastFrameRateNotice.current = notice;
        showToast('info', notice);
      }
    } catch (error) {
      showToast('error', describeSaveError(error));
    }
  }

  return {
    latest,
    shotCount,
    replayVideoId,
    saveAndReplay,
    closeReplay: () => setReplayVideoId(undefined),
  };
}
