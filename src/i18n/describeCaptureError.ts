import {CameraError} from 'features/connected-camera/cameraError';
import {getMediaErrorCode, isUnreadableVideo} from 'features/media/mediaError';
import {t} from 'i18n';
import {describeMediaError} from './describeMediaError';

/** The user's text for a camera that cannot record or take a command. */
export function describeCameraError(error: unknown): string {
  if (error instanceof CameraError) {
    return t(`capture.camera.errors.${error.code}`);
  }
  return getMediaErrorCode(error) === 'diskFull'
    ? t('capture.notices.noSpace')
    : t('capture.notices.couldNotRecord');
}

/** The user's text for a recording that did not reach My Videos. */
export function describeSaveError(error: unknown): string {
  const code = getMediaErrorCode(error);
  if (code === 'diskFull') {
    return t('capture.notices.noSpace');
  }
  if (code === 'unsupportedCodec') {
    return describeMediaError(error);
  }
  if (error instanceof CameraError || code === 'downloadFailed') {
    return t('capture.notices.keptOnCamera');
  }
  return isUnreadableVideo(error) || code === 'missingFile'
    ? t('capture.notices.nothingRecorded')
    : t('capture.notices.savedLater');
}
