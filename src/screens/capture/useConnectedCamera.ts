import {selectCaptureSettings} from 'data/capture/captureSlice';
import {useAppSelector} from 'data/hooks';
import {useCameraStatus} from 'hooks/useCameraStatus';
import {useEffect, useEffectEvent, useMemo} from 'react';
import {createCameraRecorder} from 'services/recording/createCameraRecorder';
import {useServices} from 'services/ServicesContext';

/** Joins the remembered camera while `isNeeded`, and releases it afterwards. */
export function useConnectedCamera(isNeeded: boolean) {
  const {cameraLink, fileStore} = useServices();
  const {cameraAddress} = useAppSelector(selectCaptureSettings);
  const status = useCameraStatus();

  function rejoin(): void {
    if (cameraAddress) {
      cameraLink.join(cameraAddress);
    }
  }

  const onNeeded = useEffectEvent(rejoin);
  useEffect(() => {
    if (!isNeeded) {
      return;
    }
    onNeeded();
    return () => {
      cameraLink.leave();
    };
  }, [cameraLink, isNeeded]);

  const isLive = status.state === 'live';
  const recorder = useMemo(
    () => (isLive ? createCameraRecorder(cameraLink, fileStore) : null),
    [cameraLink, fileStore, isLive],
  );

  return {status, recorder, rejoin: cameraAddress ? rejoin : undefined};
}
