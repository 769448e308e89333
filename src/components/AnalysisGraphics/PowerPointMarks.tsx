import {Circle, G, Polygon, Polyline} from 'react-native-svg';

import {formatPoints} from 'features/analysis/traceCurve';
import {scalePoint} from 'features/geometry/points';
import type {Point, Size} from 'features/geometry/types';
import type {PowerPoint} from 'features/power-point/powerPoint';
import {colors} from 'theme';

const RING_RADIUS = 14;
/** Shapes as [along, across] offsets from their anchor. */
const ARROW = [
  [RING_RADIUS, 0],
  [52, 0],
  [43, -7],
  [52, 0],
  [43, 7],
];
const DIAMOND = [
  [10, 0],
  [0, 10],
  [-10, 0],
  [0, -10],
];

type Props = {powerPoint: PowerPoint; size: Size; unitScale: number};

export function PowerPointMarks({powerPoint, size, unitScale}: Props) {
  const {direction, peakAcceleration} = powerPoint;
  const strike = scalePoint(powerPoint.strikePoint, size);
  const formatShape = (shape: number[][], anchor: Point, axis: Point) =>
    formatPoints(
      shape.map(([along, across]) => ({
        x: anchor.x + unitScale * (along * axis.x - across * axis.y),
        y: anchor.y + unitScale * (along * axis.y + across * axis.x),
      })),
    );
  return (
    <G
      testID="power-point"
      stroke={colors.warning}
      strokeWidth={2 * unitScale}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Circle
        cx={strike.x}
        cy={strike.y}
        r={RING_RADIUS * unitScale}
        fill={colors.warning}
        fillOpacity={0.3}
      />
      {direction && (
        <Polyline
          points={formatShape(ARROW, strike, direction)}
          fill="none"
          strokeWidth={3 * unitScale}
        />
      )}
      {peakAcceleration && (
        <Polygon
          points={formatShape(DIAMOND, scalePoint(peakAcceleration, size), {
            x: 1,
            y: 0,
          })}
          fill={colors.warning}
          stroke={colors.background}
        />
      )}
    </G>
  );
}
