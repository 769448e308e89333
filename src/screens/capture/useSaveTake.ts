import {showToast} from 'components/Toast';
import {pairVideos} from 'data/capture/pairVideos';
import {saveRecording} from 'data/capture/saveRecording';
import {useAppDispatch} from 'data/hooks';
import {t} from 'i18n';
import {describeSaveError} from 'i18n/describeCaptureError';
import {useState} from 'react';
import type {TakeResult} from 'services/recording/startTake';
import {describeEndReason, describeLowerFrameRate} from './describeRecording';
import type {CaptureOutcome} from './types';

/** Saves each file of a take, and tells the user how it went. */
export function useSaveTake(requestedFps: number) {
  const dispatch = useAppDispatch();
  const [copyProgress, setCopyProgress] = useState<number | null>(null);

  async function saveResult(
    result: TakeResult | undefined,
    problems: string[],
  ) {
    if (!result) {
      return null;
    }
    const {file, source, reason, startedAtMs} = result;
    if (!file) {
      problems.push(t('capture.notices.keptOnCamera'));
      return null;
    }
    try {
      setCopyProgress(source === 'camera' ? 0 : null);
      const video = await dispatch(
        saveRecording(file, source, {onProgress: setCopyProgress}),
      );
      const problem =
        describeEndReason(reason) ??
        describeLowerFrameRate(video, requestedFps);
      if (problem) {
        problems.push(problem);
      }
      return {video, startedAtMs};
    } catch (error) {
      problems.push(
        reason === 'storageFull'
          ? t('capture.notices.noSpace')
          : describeSaveError(error),
      );
      return null;
    } finally {
      setCopyProgress(null);
    }
  }

  async function saveTake(
    results: TakeResult[],
  ): Promise<CaptureOutcome | null> {
    const problems: string[] = [];
    const phone = await saveResult(
      results.find(({source}) => source === 'phone'),
      problems,
    );
    const camera = await saveResult(
      results.find(({source}) => source === 'camera'),
      problems,
    );
    if (problems.length > 0) {
      showToast('info', problems.join(' '));
    } else {
      showToast('success', t('capture.notices.saved'));
    }
    if (!phone || !camera) {
      return phone ?? camera;
    }
    dispatch(pairVideos(phone.video.id, camera.video.id));
    // offsetMs presumes one time scale. Compare aligns a retimed video by its key positions.
    const offsetMs = camera.video.isRetimed
      ? undefined
      : phone.startedAtMs - camera.startedAtMs;
    return {video: phone.video, secondView: {video: camera.video, offsetMs}};
  }

  return {saveTake, copyProgress};
}
