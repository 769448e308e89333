import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {createImageBallDetector} from 'services/jpeg-decoder/createImageBallDetector';
import type {DecodedImage} from 'services/jpeg-decoder/JpegDecoder';
import {
  FRAME_RATES,
  type PhoneCamera,
  type PhoneCameraProps,
} from 'services/phone-camera/PhoneCamera';
import type {StoredSetting} from '../storedSetting';
import type {SimulatedSensor} from './createSimulatedSensor';

export function createSimulatedPhoneCamera(
  sensor: SimulatedSensor,
  isLimitedTo30Fps: StoredSetting<boolean>,
): PhoneCamera {
  return function SimulatedPhoneCamera(props: PhoneCameraProps) {
    const {fps, isActive, ballRegion, onBallReport, onSessionChange} = props;
    const [image, setImage] = useState<DecodedImage>();
    const frameTimeMs = useRef(0);

    const detectBall = useMemo(
      () =>
        ballRegion &&
        createImageBallDetector(ballRegion, ({departureDelayMs, ...report}) => {
          const lagMs = Date.now() - frameTimeMs.current;
          onBallReport({
            ...report,
            departureDelayMs:
              departureDelayMs === null ? null : departureDelayMs + lagMs,
          });
        }),
      [ballRegion, onBallReport],
    );

    const handleImage = useEffectEvent(
      async (newImage: DecodedImage, timeMs: number) => {
        setImage(newImage);
        frameTimeMs.current = timeMs;
        await detectBall?.(newImage, timeMs);
      },
    );
    const handleError = useEffectEvent(props.onError);

    useEffect(() => {
      const controller = new AbortController();
      if (isActive) {
        sensor.streamFrames(handleImage, controller.signal).catch(handleError);
      }
      return () => controller.abort();
    }, [isActive]);

    const {width, height} = image?.size ?? {};
    useEffect(() => {
      if (isActive && width && height) {
        onSessionChange({
          supportedFrameRates: FRAME_RATES,
          selectedFps: fps,
          pictureSize: {width, height},
          fileExtension: 'mp4',
          startRecording: async ({path}) =>
            sensor.startRecording(path, isLimitedTo30Fps.get() ? 30 : fps),
        });
      }
      return () => onSessionChange(null);
    }, [fps, height, isActive, onSessionChange, width]);

    return <View style={StyleSheet.absoluteFill}>{image?.render()}</View>;
  };
}
