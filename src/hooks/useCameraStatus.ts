import {useSyncExternalStore} from 'react';
import type {CameraStatus} from 'services/camera-link/CameraLink';
import {useServices} from 'services/ServicesContext';

export function useCameraStatus(): CameraStatus {
  const {cameraLink} = useServices();
  return useSyncExternalStore(
    cameraLink.subscribeToStatus,
    cameraLink.getStatus,
  );
}
