import {Text} from 'components/Text';
import type {BallReport} from 'features/auto-capture/ballReport';
import type {BallRegion} from 'features/ball-detection/types';
import type {Size} from 'features/geometry/types';
import {t} from 'i18n';
import {useEffect, useEffectEvent, useMemo, useState} from 'react';
import {View} from 'react-native';
import {createImageBallDetector} from 'services/jpeg-decoder/createImageBallDetector';
import type {DecodedImage} from 'services/jpeg-decoder/JpegDecoder';
import {watchPreview} from 'services/jpeg-decoder/watchPreview';
import {useServices} from 'services/ServicesContext';
import {styles} from './styles';

const PICTURE_TIMEOUT_MS = 5000;

type Props = {
  isStreaming: boolean;
  ballRegion: BallRegion | null;
  onBallReport(report: BallReport): void;
  onSizeChange(size: Size): void;
};

/** The connected camera's preview. It is the only component that renders for each image. */
export function LivePicture({
  isStreaming,
  ballRegion,
  onBallReport,
  onSizeChange,
}: Props) {
  const {cameraLink, decodeJpeg} = useServices();
  const [image, setImage] = useState<DecodedImage>();
  const [hasTimedOut, setHasTimedOut] = useState(false);
  const detectBall = useMemo(
    () => ballRegion && createImageBallDetector(ballRegion, onBallReport),
    [ballRegion, onBallReport],
  );

  const handleImage = useEffectEvent(
    async (newImage: DecodedImage, receivedAtMs: number) => {
      setImage(newImage);
      await detectBall?.(newImage, receivedAtMs);
    },
  );
  useEffect(() => {
    if (isStreaming) {
      return watchPreview(cameraLink, decodeJpeg, handleImage);
    }
  }, [cameraLink, decodeJpeg, isStreaming]);

  const {width, height} = image?.size ?? {};
  useEffect(() => {
    if (width && height) {
      onSizeChange({width, height});
    }
  }, [height, onSizeChange, width]);

  // A frozen picture would pass for a live one, so it gives way to a message.
  useEffect(() => {
    const timer = setTimeout(() => setHasTimedOut(true), PICTURE_TIMEOUT_MS);
    return () => {
      clearTimeout(timer);
      setHasTimedOut(false);
    };
  }, [image, isStreaming]);

  if (image && !hasTimedOut) {
    return (
      <View testID="live-picture" style={styles.pane}>
        {image.render()}
      </View>
    );
  }
  return (
    <View style={styles.picturePlaceholder}>
      <Text variant="detail" tone="muted" isCentered>
        {t(
          hasTimedOut
            ? 'capture.camera.noPicture'
            : 'capture.camera.waitingForPicture',
        )}
      </Text>
    </View>
  );
}
