import {t} from 'i18n';
import {
  MAX_RECONNECT_ATTEMPTS,
  type CameraStatus,
} from 'services/camera-link/CameraLink';

export function describeCameraStatus(status: CameraStatus): string {
  if (status.state === 'disconnected' && status.lostCamera) {
    return t('capture.camera.status.lost');
  }
  if (status.state === 'connecting' && status.reconnectAttempt) {
    return t('capture.camera.status.reconnecting', {
      attempt: status.reconnectAttempt,
      attemptCount: MAX_RECONNECT_ATTEMPTS,
    });
  }
  return t(`capture.camera.status.${status.state}`);
}
