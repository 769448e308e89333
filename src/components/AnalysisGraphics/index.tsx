import {G} from 'react-native-svg';

import type {AnalysisScene} from 'features/analysis/analysisScene';

import {BallFlight} from './BallFlight';
import {PowerPointMarks} from './PowerPointMarks';
import {TraceLine} from './TraceLine';

/** The longer picture side, in points, at which strokes have their nominal width. */
const REFERENCE_SIDE = 520;

type Props = {scene: AnalysisScene; frameIndex: number; zoomScale?: number};

/** The children of an `Svg` of the scene's size. It uses no hooks, so exports can render it. */
export function AnalysisGraphics({scene, frameIndex, zoomScale = 1}: Props) {
  const {size, trajectory, powerPoint} = scene;
  const unitScale =
    Math.max(size.width, size.height) / REFERENCE_SIDE / zoomScale;
  const hasBallLeft = frameIndex >= scene.departureFrameIndex;
  return (
    <G>
      {scene.lines.map((line, index) => (
        <TraceLine
          key={index}
          line={line}
          frameIndex={frameIndex}
          unitScale={unitScale}
        />
      ))}
      {hasBallLeft && trajectory && (
        <BallFlight trajectory={trajectory} size={size} unitScale={unitScale} />
      )}
      {hasBallLeft && powerPoint && (
        <PowerPointMarks
          powerPoint={powerPoint}
          size={size}
          unitScale={unitScale}
        />
      )}
    </G>
  );
}
