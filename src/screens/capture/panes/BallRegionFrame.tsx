import type {BallRegion} from 'features/ball-detection/types';
import type {Point, Size} from 'features/geometry/types';
import {clamp} from 'features/viewport/projection';
import {t} from 'i18n';
import {useEffect} from 'react';
import {View, type AccessibilityActionEvent} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {minTouchSize, spacing} from 'theme';
import {styles} from './styles';

/** Keeps the frame reachable where a full-screen picture is cropped. */
const EDGE_MARGIN = 0.08;
const STEP = 0.02;
const stepsByAction = {
  left: {x: -STEP, y: 0},
  right: {x: STEP, y: 0},
  up: {x: 0, y: -STEP},
  down: {x: 0, y: STEP},
};
type ActionName = keyof typeof stepsByAction;
const actionNames = Object.keys(stepsByAction) as ActionName[];

function offsetCenter(center: Point, offset: Point): Point {
  'worklet';
  return {
    x: clamp(center.x + offset.x, EDGE_MARGIN, 1 - EDGE_MARGIN),
    y: clamp(center.y + offset.y, EDGE_MARGIN, 1 - EDGE_MARGIN),
  };
}

type Props = {
  region: BallRegion;
  /** The size, in points, of the parent, which covers exactly the picture. */
  pictureSize: Size;
  isBallFound: boolean;
  onMove(center: Point): void;
};

export function BallRegionFrame({
  region,
  pictureSize,
  isBallFound,
  onMove,
}: Props) {
  const {width, height} = pictureSize;
  const {center} = region;
  const side = region.size * Math.min(width, height);
  const touchSide = Math.max(minTouchSize, side) + spacing.lg;
  const liveCenter = useSharedValue(center);
  const touchStart = useSharedValue({x: 0, y: 0});

  useEffect(() => liveCenter.set(center), [center, liveCenter]);

  const gesture = usePanGesture({
    minDistance: 1,
    onBegin: ({absoluteX, absoluteY}) =>
      touchStart.set({x: absoluteX, y: absoluteY}),
    onUpdate: ({absoluteX, absoluteY}) => {
      const start = touchStart.get();
      const offset = {
        x: (absoluteX - start.x) / width,
        y: (absoluteY - start.y) / height,
      };
      liveCenter.set(offsetCenter(center, offset));
    },
    onDeactivate: () => scheduleOnRN(onMove, liveCenter.get()),
  });

  const positionStyle = useAnimatedStyle(() => ({
    left: liveCenter.get().x * width - touchSide / 2,
    top: liveCenter.get().y * height - touchSide / 2,
  }));

  const stepCenter = ({nativeEvent}: AccessibilityActionEvent) =>
    onMove(
      offsetCenter(center, stepsByAction[nativeEvent.actionName as ActionName]),
    );

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View
        accessible
        role="img"
        aria-label={t('capture.ballRegion.label')}
        accessibilityHint={t('capture.ballRegion.hint')}
        accessibilityActions={actionNames.map(name => ({
          name,
          label: t(`capture.ballRegion.${name}`),
        }))}
        onAccessibilityAction={stepCenter}
        style={[
          styles.ballTouchArea,
          {width: touchSide, height: touchSide},
          positionStyle,
        ]}>
        <View
          style={[
            styles.ballFrame,
            isBallFound && styles.ballFrameFound,
            {width: side, height: side, borderRadius: side / 4},
          ]}
        />
      </Animated.View>
    </GestureDetector>
  );
}
