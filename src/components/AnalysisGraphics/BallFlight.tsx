import {Circle, G, Polyline} from 'react-native-svg';

import {formatPoints} from 'features/analysis/traceCurve';
import type {Trajectory} from 'features/ball-trajectory/types';
import {scalePoint} from 'features/geometry/points';
import type {Point, Size} from 'features/geometry/types';
import {colors} from 'theme';

type Props = {trajectory: Trajectory; size: Size; unitScale: number};

/** Solid where the ball was seen, dashed where its flight is fitted. */
export function BallFlight({trajectory, size, unitScale}: Props) {
  const formatPath = (points: Point[]) =>
    formatPoints(points.map(point => scalePoint(point, size)));
  const landing = scalePoint(trajectory.landingPoint, size);
  return (
    <G
      testID="ball-flight"
      fill="none"
      stroke={colors.success}
      strokeWidth={3 * unitScale}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Polyline points={formatPath(trajectory.detectedPoints)} />
      <Polyline
        points={formatPath(trajectory.fittedPoints)}
        strokeDasharray={[4 * unitScale, 7 * unitScale]}
      />
      <Circle
        cx={landing.x}
        cy={landing.y}
        r={8 * unitScale}
        fill={colors.scrim}
      />
    </G>
  );
}
