import type {Shape} from 'features/drawing/types';
import type {Point, Size} from 'features/geometry/types';
import {
  clamp,
  projectPoint,
  type Projection,
} from 'features/viewport/projection';
import type {ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Circle, Path} from 'react-native-svg';
import {colors} from 'theme';
import {MAGNIFIER_SIZE, styles} from './styles';

const MAGNIFICATION = 2.5;
const RADIUS = MAGNIFIER_SIZE / 2;
/** From the finger to the magnifier's center, in points. */
const FINGER_DISTANCE = 96;
const CROSSHAIR = `M${RADIUS} ${RADIUS}m-16 0h11m10 0h11m-16 -16v11m0 10v11`;

type Props = {
  draftShape: SharedValue<Shape | null>;
  pointIndex: number;
  color: string;
  projection: Projection;
  stageSize: Size;
  children: ReactNode;
};

/** Above the finger, or beside it when there is no room above. */
function getMagnifierCenter(focus: Point, stageSize: Size): Point {
  'worklet';
  const y = Math.max(RADIUS, focus.y - FINGER_DISTANCE);
  const height = Math.max(0, focus.y - y);
  const offset = Math.sqrt(Math.max(0, FINGER_DISTANCE ** 2 - height ** 2));
  const x = focus.x + (focus.x > stageSize.width / 2 ? -offset : offset);
  return {x: clamp(x, RADIUS, stageSize.width - RADIUS), y};
}

/** Shows the part of the picture that the finger hides. */
export function Magnifier({
  draftShape,
  pointIndex,
  color,
  projection,
  stageSize,
  children,
}: Props) {
  const focus = useDerivedValue(() =>
    projectPoint(
      draftShape.get()?.points[pointIndex] ?? {x: 0, y: 0},
      projection,
    ),
  );
  const lensStyle = useAnimatedStyle(() => {
    const {x, y} = getMagnifierCenter(focus.get(), stageSize);
    return {transform: [{translateX: x - RADIUS}, {translateY: y - RADIUS}]};
  });
  const pictureStyle = useAnimatedStyle(() => ({
    transform: [
      {translateX: RADIUS - (focus.get().x - projection.x) * MAGNIFICATION},
      {translateY: RADIUS - (focus.get().y - projection.y) * MAGNIFICATION},
    ],
  }));
  const pictureSize = {
    width: projection.width * MAGNIFICATION,
    height: projection.height * MAGNIFICATION,
  };

  return (
    <Animated.View
      aria-hidden
      testID="magnifier"
      style={[styles.magnifier, lensStyle]}>
      <Animated.View style={[pictureSize, pictureStyle]}>
        {children}
      </Animated.View>
      <Svg width={MAGNIFIER_SIZE} height={MAGNIFIER_SIZE} style={styles.fill}>
        <Path
          d={CROSSHAIR}
          stroke={colors.scrim}
          strokeWidth={4}
          strokeLinecap="round"
        />
        <Path
          d={CROSSHAIR}
          stroke={color}
          strokeWidth={2}
          strokeLinecap="round"
        />
        <Circle
          cx={RADIUS}
          cy={RADIUS}
          r={RADIUS - 1}
          fill="none"
          stroke={colors.text}
          strokeWidth={3}
        />
      </Svg>
    </Animated.View>
  );
}
