import {ShapeGraphics} from 'components/DrawingOverlay/ShapeGraphics';
import {buildDots} from 'features/drawing/shapePaths';
import type {Shape} from 'features/drawing/types';
import type {Size} from 'features/geometry/types';
import {projectPoints, type Projection} from 'features/viewport/projection';
import {getZoomTransform, invertZoom, type Zoom} from 'features/viewport/zoom';
import {useMemo} from 'react';
import {View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {colors} from 'theme';
import {styles} from './styles';

const HANDLE_RADIUS = 7;
const HANDLE_HALO_RADIUS = 16;

type Props = {
  backgroundShapes: readonly Shape[];
  editableShapes: readonly Shape[];
  selectedShape: Shape | null;
  /** The shape that a draft replaces during a drag. */
  hiddenShapeId?: string;
  /** Already includes `settledZoom`. */
  projection: Projection;
  settledZoom: Zoom;
  stageSize: Size;
};

/**
 * Sits inside a ZoomLayer and cancels its settled transform. Shapes follow a
 * pinch on the UI thread, and are then redrawn sharp, at their usual stroke width.
 */
export function ShapeLayer({
  backgroundShapes,
  editableShapes,
  selectedShape,
  hiddenShapeId,
  projection,
  settledZoom,
  stageSize,
}: Props) {
  const shapes = useMemo(
    () => editableShapes.filter(shape => shape.id !== hiddenShapeId),
    [editableShapes, hiddenShapeId],
  );
  const layout = {projection, bounds: stageSize, unitScale: 1};
  const transform = getZoomTransform(invertZoom(settledZoom), stageSize);
  const handles = projectPoints(selectedShape?.points ?? [], projection);
  return (
    <View aria-hidden style={[styles.fill, styles.passive, {transform}]}>
      <Svg {...stageSize}>
        <ShapeGraphics shapes={backgroundShapes} {...layout} />
        <ShapeGraphics shapes={shapes} {...layout} />
        {selectedShape && hiddenShapeId === undefined && (
          <>
            <Path
              d={buildDots(handles, HANDLE_HALO_RADIUS)}
              fill={selectedShape.color}
              fillOpacity={0.28}
            />
            <Path
              d={buildDots(handles, HANDLE_RADIUS)}
              fill={colors.text}
              stroke={selectedShape.color}
              strokeWidth={2.5}
            />
          </>
        )}
      </Svg>
    </View>
  );
}
