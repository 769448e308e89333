import {usePermission} from 'hooks/usePermission';
import {useEffect, useMemo, useState} from 'react';
import type {PhoneCameraSession} from 'services/phone-camera/PhoneCamera';
import {createPhoneRecorder} from 'services/recording/createPhoneRecorder';
import {useServices} from 'services/ServicesContext';

/** Asks for the phone camera's permissions when `isNeeded`, and follows its session. */
export function usePhoneCamera(isNeeded: boolean) {
  const {fileStore, crashReporter} = useServices();
  const {status: cameraStatus, requestPermission: requestCamera} =
    usePermission('camera');
  const {status: microphoneStatus, requestPermission: requestMicrophone} =
    usePermission('microphone');
  const [session, setSession] = useState<PhoneCameraSession | null>(null);
  const [lastSession, setLastSession] = useState(session);
  const [hasFailed, setHasFailed] = useState(false);
  if (session && session !== lastSession) {
    setLastSession(session);
  }

  useEffect(() => {
    if (isNeeded && cameraStatus === 'undetermined') {
      requestCamera();
    }
  }, [cameraStatus, isNeeded, requestCamera]);

  useEffect(() => {
    if (
      isNeeded &&
      cameraStatus === 'granted' &&
      microphoneStatus === 'undetermined'
    ) {
      requestMicrophone();
    }
  }, [cameraStatus, isNeeded, microphoneStatus, requestMicrophone]);

  const recorder = useMemo(
    () => session && createPhoneRecorder(session, fileStore),
    [fileStore, session],
  );

  return {
    isDenied: cameraStatus === 'denied',
    isPermitted:
      cameraStatus === 'granted' &&
      ['granted', 'denied'].includes(microphoneStatus),
    hasAudio: microphoneStatus === 'granted',
    hasFailed,
    session,
    /** Stays while the camera is configured again, so that the controls do not flicker. */
    lastSession,
    recorder,
    setSession,
    retry: () => setHasFailed(false),
    reportError(error: Error) {
      crashReporter.reportError(error);
      setHasFailed(true);
    },
  };
}
