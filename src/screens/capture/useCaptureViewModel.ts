import {useIsFocused} from '@react-navigation/native';
import {showToast} from 'components/Toast';
import {
  captureSettingsChanged,
  selectCaptureSettings,
  type CaptureSettings,
} from 'data/capture/captureSlice';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {useIsForeground} from 'hooks/useIsForeground';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {describeCameraError} from 'i18n/describeCaptureError';
import {useState} from 'react';
import type {CaptureMode} from './types';
import {useAutoCapture} from './useAutoCapture';
import {useBallRegion} from './useBallRegion';
import {useCaptureNavigation} from './useCaptureNavigation';
import {useConnectedCamera} from './useConnectedCamera';
import {useManualRecording} from './useManualRecording';
import {usePhoneCamera} from './usePhoneCamera';
import {useSavedShots} from './useSavedShots';

export function useCaptureViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useCaptureNavigation();
  const settings = useAppSelector(selectCaptureSettings);
  const [mode, setMode] = useState<CaptureMode>('phone');
  const [isAutoOn, setIsAutoOn] = useState(false);
  const [areSettingsOpen, setAreSettingsOpen] = useState(false);
  const isForeground = useIsForeground();
  const isActive = useIsFocused() && isForeground;
  useKeepAwake(isActive);

  const usesPhone = mode !== 'camera';
  const usesCamera = mode !== 'phone';
  const phone = usePhoneCamera(usesPhone);
  // The camera's other screens open above this one and share its connection.
  const camera = useConnectedCamera(usesCamera && isForeground);
  const phoneRecorder = isActive && usesPhone ? phone.recorder : null;
  const cameraRecorder = isActive && usesCamera ? camera.recorder : null;
  const recorders = [cameraRecorder, phoneRecorder].filter(
    recorder => recorder !== null,
  );
  const isReady = recorders.length === (mode === 'both' ? 2 : 1);

  const recording = useManualRecording({
    recorders: isReady ? recorders : null,
    countdownSeconds: settings.countdownSeconds,
    requestedFps: settings.fps,
    isActive,
    onSaved: navigation.showSavedTake,
  });

  const shots = useSavedShots(settings.fps);
  const autoRecorders = {
    phone: isAutoOn ? phoneRecorder : null,
    // The camera refuses format changes while it records.
    camera: isAutoOn && !areSettingsOpen ? cameraRecorder : null,
  };
  const autoCapture = useAutoCapture({
    recorders: autoRecorders,
    saveShot: shots.saveAndReplay,
    onFailure(error) {
      setIsAutoOn(false);
      showToast('error', describeCameraError(error));
    },
  });
  const detectingSource = usesPhone ? 'phone' : 'camera';
  const ballRegion = useBallRegion(
    autoRecorders[detectingSource],
    autoCapture.handleBallReport,
  );

  return {
    mode,
    settings,
    phone,
    camera,
    recording,
    shots,
    navigation,
    isActive,
    isReady,
    isBusy: recording.state.phase !== 'idle',
    isAutoOn,
    areSettingsOpen,
    ballWatch: {
      region: ballRegion.region,
      phase: autoCapture.phases[detectingSource],
      onMove: ballRegion.move,
      onReport: autoCapture.handleBallReport,
    },
    setAreSettingsOpen,
    saveNow: autoCapture.saveNow,
    toggleAuto: () => setIsAutoOn(isOn => !isOn),
    changeSettings: (changes: Partial<CaptureSettings>) =>
      dispatch(captureSettingsChanged(changes)),
    selectMode(newMode: CaptureMode) {
      setIsAutoOn(false);
      setMode(newMode);
    },
  };
}

export type CaptureViewModel = ReturnType<typeof useCaptureViewModel>;
