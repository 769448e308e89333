import type {Video} from 'data/videos/videosSlice';
import {t} from 'i18n';
import type {RecordingEndReason} from 'services/recording/Recording';

/** Allows for rates such as 59.94 and a few dropped frames. */
const MIN_DELIVERED_RATE_RATIO = 0.9;

export function isRateLower(
  deliveredFps: number,
  requestedFps: number,
): boolean {
  return deliveredFps < requestedFps * MIN_DELIVERED_RATE_RATIO;
}

/** A notice if the phone's camera delivered fewer frames than the user chose. */
export function describeLowerFrameRate(
  video: Pick<Video, 'source' | 'fps'>,
  requestedFps: number,
): string | null {
  return video.source === 'phone' && isRateLower(video.fps, requestedFps)
    ? t('capture.notices.lowerFrameRate', {
        fps: Math.round(video.fps),
        requestedFps,
      })
    : null;
}

/** A notice if a saved recording ended for a reason other than the stop button. */
export function describeEndReason(reason: RecordingEndReason): string | null {
  return reason === 'interrupted' || reason === 'storageFull'
    ? t(`capture.notices.${reason}`)
    : null;
}
