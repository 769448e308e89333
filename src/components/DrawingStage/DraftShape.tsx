import {ShapeLabels} from 'components/DrawingOverlay/ShapeLabels';
import {
  getStrokeLayers,
  type StrokeLayer,
} from 'components/DrawingOverlay/strokeLayers';
import {buildShapePaths, type ShapePaths} from 'features/drawing/shapePaths';
import type {Shape} from 'features/drawing/types';
import {isPoseShape} from 'features/drawing/visibility';
import type {Size} from 'features/geometry/types';
import {projectPoints, type Projection} from 'features/viewport/projection';
import {useState} from 'react';
import {View} from 'react-native';
import Animated, {
  useAnimatedProps,
  useAnimatedReaction,
  useDerivedValue,
  type DerivedValue,
  type SharedValue,
} from 'react-native-reanimated';
import Svg, {Path} from 'react-native-svg';
import {scheduleOnRN} from 'react-native-worklets';
import {styles} from './styles';

const AnimatedPath = Animated.createAnimatedComponent(Path);

type Props = {
  /** Gives the type and the style, which a drag does not change. */
  shape: Shape;
  draftShape: SharedValue<Shape | null>;
  projection: Projection;
  stageSize: Size;
};

function DraftPath({
  paths,
  layer: {pathName, props},
}: {
  paths: DerivedValue<ShapePaths>;
  layer: StrokeLayer;
}) {
  const animatedProps = useAnimatedProps(() => ({d: paths.get()[pathName]}));
  return <AnimatedPath animatedProps={animatedProps} {...props} />;
}

/** SVG text cannot be set from the UI thread, so the labels go through React. */
function DraftLabels({
  draftShape,
  projection,
  stageSize,
}: Omit<Props, 'shape'>) {
  const [shape, setShape] = useState<Shape | null>(null);
  useAnimatedReaction(
    () => draftShape.get(),
    currentShape => scheduleOnRN(setShape, currentShape),
  );
  return (
    shape && (
      <ShapeLabels
        shape={shape}
        projection={projection}
        bounds={stageSize}
        unitScale={1}
      />
    )
  );
}

/** The shape under the finger. It has its own `Svg`, so a drag does not redraw the other shapes. */
export function DraftShape({shape, ...props}: Props) {
  const {draftShape, projection, stageSize} = props;
  const {type} = shape;
  const paths = useDerivedValue(() => {
    const points = projectPoints(draftShape.get()?.points ?? [], projection);
    return buildShapePaths(type, points, 1);
  });
  return (
    <View aria-hidden style={[styles.fill, styles.passive]}>
      <Svg {...stageSize}>
        {getStrokeLayers(shape.color, shape.strokeWidth).map((layer, index) => (
          <DraftPath key={index} paths={paths} layer={layer} />
        ))}
        {isPoseShape(shape) && <DraftLabels {...props} />}
      </Svg>
    </View>
  );
}
