import {View} from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {clampPoint} from 'features/geometry/points';
import type {Point, Size} from 'features/geometry/types';

import {styles} from './styles';

/** Points are from 0 to 1 in the picture. */
export type Drag = {start: Point; current: Point};

type Props = {
  label: string;
  size: Size;
  zoomScale: number;
  /** The part of the picture that takes touches, in the units of `size`. Defaults to all of it. */
  bounds?: Point & Size;
  onTap?: (point: Point) => void;
  /** Called with null when the drag ends or is cancelled. */
  onDrag?: (drag: Drag | null) => void;
  onDrop: (drag: Drag) => void;
};

const MIN_DRAG_DISTANCE = 4;

function ignoreEvent() {}

/** Takes one-finger touches before the drawing tools do, and shows a crosshair during a drag. */
export function TouchSurface({
  label,
  size,
  zoomScale,
  bounds,
  onTap = ignoreEvent,
  onDrag = ignoreEvent,
  onDrop,
}: Props) {
  const {x: left, y: top, width, height} = bounds ?? {x: 0, y: 0, ...size};
  const start = useSharedValue<Point>({x: 0, y: 0});
  const finger = useSharedValue<Point | null>(null);

  const normalize = ({x, y}: Point): Point => {
    'worklet';
    return clampPoint({x: (left + x) / size.width, y: (top + y) / size.height});
  };
  const panGesture = usePanGesture({
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: event => {
      start.set(normalize({x: event.x, y: event.y}));
    },
    onUpdate: ({x, y}) => {
      finger.set({x, y});
      scheduleOnRN(onDrag, {start: start.get(), current: normalize({x, y})});
    },
    onDeactivate: ({x, y, canceled}) => {
      finger.set(null);
      if (!canceled) {
        scheduleOnRN(onDrop, {start: start.get(), current: normalize({x, y})});
      }
      scheduleOnRN(onDrag, null);
    },
  });
  const tapGesture = useTapGesture({
    onActivate: ({x, y}) => {
      scheduleOnRN(onTap, normalize({x, y}));
    },
  });
  const gesture = useCompetingGestures(panGesture, tapGesture);

  const ringStyle = useAnimatedStyle(() => {
    const position = finger.get();
    return {
      opacity: position ? 1 : 0,
      transform: [
        {translateX: position?.x ?? 0},
        {translateY: position?.y ?? 0},
        {scale: 1 / zoomScale},
      ],
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="img"
        aria-label={label}
        collapsable={false}
        style={[styles.surface, {left, top, width, height}]}>
        <Animated.View style={[styles.ring, ringStyle]}>
          <View style={styles.horizontalHair} />
          <View style={styles.verticalHair} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
