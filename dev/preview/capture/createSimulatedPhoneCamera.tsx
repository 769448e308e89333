import {fitPicture} from 'features/viewport/projection';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {useEffect, useEffectEvent, useMemo, useRef, useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {createImageBallDetector} from 'services/jpeg-decoder/createImageBallDetector';
import type {DecodedImage} from 'services/jpeg-decoder/JpegDecoder';
import {
  FRAME_RATES,
  type PhoneCamera,
  type PhoneCameraProps,
} from 'services/phone-camera/PhoneCamera';
import type {StoredSetting} from '../storedSetting';
import type {SimulatedSensor} from './createSimulatedSensor';

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
  },
});

export function createSimulatedPhoneCamera(
  sensor: SimulatedSensor,
  isLimitedTo30Fps: StoredSetting<boolean>,
): PhoneCamera {
  return function SimulatedPhoneCamera(props: PhoneCameraProps) {
    const {fps, isActive, ballRegion, onBallReport, onSessionChange} = props;
    const [image, setImage] = useState<DecodedImage>();
    const [viewSize, onLayout] = useLayoutSize();
    const window = useWindowDimensions();
    // The footage of each view has the shape of one orientation.
    const view = window.width > window.height ? 'down-the-line' : 'face-on';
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
        sensor
          .streamFrames(view, handleImage, controller.signal)
          .catch(handleError);
      }
      return () => controller.abort();
    }, [isActive, view]);

    const {width, height} = image?.size ?? {};
    useEffect(() => {
      if (isActive && width && height) {
        onSessionChange({
          supportedFrameRates: FRAME_RATES,
          selectedFps: fps,
          pictureSize: {width, height},
          fileExtension: 'mp4',
          startRecording: async ({path}) =>
            sensor.startRecording(
              view,
              path,
              isLimitedTo30Fps.get() ? 30 : fps,
            ),
        });
      }
      return () => onSessionChange(null);
    }, [fps, height, isActive, onSessionChange, view, width]);

    const shownSize =
      image && viewSize && props.resizeMode === 'contain'
        ? fitPicture(image.size, viewSize, false)
        : viewSize;
    return (
      <View onLayout={onLayout} style={styles.view}>
        <View style={{width: shownSize?.width, height: shownSize?.height}}>
          {image?.render()}
        </View>
      </View>
    );
  };
}
