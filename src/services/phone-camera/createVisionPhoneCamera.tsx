import {useEffect, useMemo} from 'react';
import {Platform, StyleSheet, useWindowDimensions} from 'react-native';
import {
  Camera,
  CommonResolutions,
  useCameraDevice,
  useFrameOutput,
  useVideoOutput,
} from 'react-native-vision-camera';
import {scheduleOnRN} from 'react-native-worklets';

import type {FileStore} from 'services/file-store/FileStore';

import {createFrameProcessor} from './createFrameProcessor';
import {
  FRAME_RATES,
  type PhoneCamera,
  type PhoneCameraProps,
  type PhoneCameraSession,
} from './PhoneCamera';
import {startVisionRecording} from './startVisionRecording';
import {useCameraReadiness} from './useCameraReadiness';

// Different targets for the two outputs would compete in format negotiation.
const targetResolution = CommonResolutions.FHD_16_9;
const isIos = Platform.OS === 'ios';
const timestampUnit = isIos ? 'seconds' : 'nanoseconds';
const fileExtension = isIos ? 'mov' : 'mp4';

/** The detector follows timestamps, so a dropped frame needs no handling. */
function ignoreDroppedFrame(): void {}

function useBallFrameOutput({ballRegion, onBallReport}: PhoneCameraProps) {
  const onFrame = useMemo(() => {
    if (!ballRegion) {
      return undefined;
    }
    return createFrameProcessor(ballRegion, timestampUnit, report => {
      'worklet';
      scheduleOnRN(onBallReport, report);
    });
  }, [ballRegion, onBallReport]);

  return useFrameOutput({
    targetResolution,
    pixelFormat: 'yuv',
    onFrame,
    onFrameDropped: ignoreDroppedFrame,
  });
}

export function createVisionPhoneCamera(fileStore: FileStore): PhoneCamera {
  return function VisionPhoneCamera(props: PhoneCameraProps) {
    const {
      position,
      fps,
      hasAudio,
      isActive,
      isStreamingFrames,
      onSessionChange,
    } = props;
    const window = useWindowDimensions();
    const isLandscape = window.width > window.height;
    const device = useCameraDevice(position);
    const videoOutput = useVideoOutput({
      targetResolution,
      enableAudio: hasAudio,
    });
    const frameOutput = useBallFrameOutput(props);
    const {isReady, selectedFps, eventHandlers} = useCameraReadiness(
      [device?.id, fps, hasAudio, isStreamingFrames].join(),
    );

    const session = useMemo((): PhoneCameraSession | null => {
      if (!device || !isReady || !isActive) {
        return null;
      }
      const {width, height} = videoOutput.currentResolution ?? targetResolution;
      const longSide = Math.max(width, height);
      const shortSide = Math.min(width, height);
      return {
        supportedFrameRates: FRAME_RATES.filter(rate =>
          device.supportsFPS(rate),
        ),
        selectedFps: selectedFps ?? fps,
        pictureSize: isLandscape
          ? {width: longSide, height: shortSide}
          : {width: shortSide, height: longSide},
        fileExtension,
        startRecording: ({path, maxSizeBytes}) =>
          startVisionRecording(videoOutput, {
            filePath: fileStore.getAbsolutePath(path),
            maxFileSize: maxSizeBytes,
          }),
      };
    }, [device, fps, isActive, isLandscape, isReady, selectedFps, videoOutput]);

    useEffect(() => {
      onSessionChange(session);
      return () => onSessionChange(null);
    }, [onSessionChange, session]);

    return (
      <Camera
        {...eventHandlers}
        style={StyleSheet.absoluteFill}
        // Given a position that has no camera, the library calls `onError`.
        device={device ?? position}
        isActive={isActive}
        outputs={isStreamingFrames ? [videoOutput, frameOutput] : [videoOutput]}
        constraints={[{fps}]}
        // A mirrored swing would look left-handed, and `auto` mirrors the preview
        // without setting `frame.isMirrored`.
        mirrorMode="off"
        orientationSource="interface"
        resizeMode={props.resizeMode}
        // A TextureView on Android, so that the replay's SurfaceView can cover it.
        implementationMode="compatible"
        onError={props.onError}
      />
    );
  };
}
