import dayjs from 'dayjs';
import type {AppThunk} from 'data/store/types';
import type {Video} from 'data/videos/videosSlice';
import {
  calculateClipRange,
  calculateTimeScale,
} from 'features/auto-capture/clipRange';
import {getFrameEndMs, getTimestampMs} from 'features/timeline/frameTable';
import {t} from 'i18n';
import type {Services} from 'services';
import {createTemporaryPath} from 'services/file-store/paths';
import type {CaptureSource} from 'services/recording/Recorder';
import type {Shot} from 'services/recording/startAutoCapture';
import {openVideoFile} from 'services/video-file/openVideoFile';
import {importRecording} from './importRecording';

export type SavedShot = {
  video: Video;
  /** The time in `video` at which the ball left. */
  impactMs: number;
};

async function cutClip(
  {fileStore, videoEditor}: Services,
  segmentPath: string,
  shot: Shot,
) {
  const segment = await openVideoFile(fileStore, segmentPath);
  const timeScale = calculateTimeScale(shot.file.captureFps, segment.frameRate);
  const range = calculateClipRange(
    segment.frameTable,
    shot.impactMs,
    timeScale,
  );
  const path = createTemporaryPath('mp4');
  await videoEditor.clip({video: segment, range, outputPath: path});
  const startMs = getTimestampMs(segment.frameTable, range.startFrameIndex);
  const endMs = getFrameEndMs(segment.frameTable, range.endFrameIndex);
  const detectedAt = new Date(shot.impactAtMs).toISOString();
  return {
    path,
    impactMs: shot.impactMs * timeScale - startMs,
    shotClip: {startMs, endMs, detectedAt},
  };
}

/** Cuts a shot out of its segment. The segment is deleted only once the clip is saved. */
export function saveShot(
  shot: Shot,
  source: CaptureSource,
): AppThunk<Promise<SavedShot>> {
  return async (dispatch, _getState, {services}) => {
    const time = dayjs(shot.impactAtMs).format('HH:mm:ss');
    const fields = {
      source,
      title: t(`capture.titles.${source}Shot`, {time}),
      captureFps: shot.file.captureFps,
    };
    const segmentPath = await shot.file.retrieve();
    const clip = await cutClip(services, segmentPath, shot).catch(error => {
      services.crashReporter.reportError(error);
      return null;
    });
    if (!clip) {
      // The whole segment holds the shot too, and importing it needs no encoder.
      const video = await dispatch(
        importRecording({...fields, path: segmentPath}),
      );
      return {video, impactMs: shot.impactMs};
    }
    const {path, shotClip, impactMs} = clip;
    const video = await dispatch(importRecording({...fields, path, shotClip}));
    await Promise.allSettled([
      services.fileStore.remove(segmentPath),
      shot.file.discard(),
    ]);
    return {video, impactMs};
  };
}
