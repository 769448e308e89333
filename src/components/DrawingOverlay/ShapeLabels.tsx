import {
  ANGLE_LABEL_SIZE,
  getAngleLabel,
  getHourLabels,
  type ShapeLabel,
} from 'features/drawing/shapeLabels';
import type {Shape} from 'features/drawing/types';
import type {Size} from 'features/geometry/types';
import {projectPoints, type Projection} from 'features/viewport/projection';
import {memo} from 'react';
import {Rect, Text} from 'react-native-svg';
import {colors, fonts} from 'theme';

/** The fallback serves a rasteriser that cannot load the app's fonts. */
const FONT_FAMILY = `${fonts.extraBold}, sans-serif`;
const ANGLE_FONT_SIZE = 14;
const HOUR_FONT_SIZE = 11;
/** From the center of Nunito's numerals to their baseline, in ems. */
const BASELINE_OFFSET_EM = 0.35;

type Props = {
  shape: Shape;
  projection: Projection;
  bounds: Size;
  unitScale: number;
};

export const ShapeLabels = memo(function ShapeLabels({
  shape,
  projection,
  bounds,
  unitScale,
}: Props) {
  const points = projectPoints(shape.points, projection);
  const angleLabel = getAngleLabel(shape.type, points, unitScale, bounds);
  const width = ANGLE_LABEL_SIZE.width * unitScale;
  const height = ANGLE_LABEL_SIZE.height * unitScale;

  const renderText = ({text, center}: ShapeLabel, fontSize: number) => (
    <Text
      key={text}
      x={center.x}
      y={center.y + fontSize * unitScale * BASELINE_OFFSET_EM}
      fill={shape.color}
      fontFamily={FONT_FAMILY}
      fontSize={fontSize * unitScale}
      textAnchor="middle">
      {text}
    </Text>
  );

  return (
    <>
      {shape.type === 'dial' &&
        getHourLabels(points, unitScale).map(label =>
          renderText(label, HOUR_FONT_SIZE),
        )}
      {angleLabel && (
        <Rect
          x={angleLabel.center.x - width / 2}
          y={angleLabel.center.y - height / 2}
          width={width}
          height={height}
          rx={height / 2}
          fill={colors.background}
          fillOpacity={0.78}
        />
      )}
      {angleLabel && renderText(angleLabel, ANGLE_FONT_SIZE)}
    </>
  );
});
