import {useState} from 'react';

import type {Ball} from 'features/analysis/videoAnalysis';
import {fitTrajectory} from 'features/ball-trajectory/fitTrajectory';
import {scalePoint} from 'features/geometry/points';
import type {Point} from 'features/geometry/types';
import {usePlayerState} from 'hooks/usePlayerState';
import {t} from 'i18n';
import {minTouchSize} from 'theme';

import {SceneView, type OverlayProps} from './SceneView';
import {TouchSurface} from './TouchSurface';

/** The scene with a handle on the ball flight's landing point. */
export function LandingEditor({ball, ...props}: OverlayProps & {ball: Ball}) {
  const {analysis, size, zoomScale} = props;
  const [landingPoint, setLandingPoint] = useState<Point>();
  const hasBallLeft = usePlayerState(
    analysis.player,
    state => state.frameIndex >= ball.departure.frameIndex,
  );
  const trajectory = fitTrajectory(ball, size, ball.landingPoint);
  const center = trajectory && scalePoint(trajectory.landingPoint, size);
  const side = minTouchSize / zoomScale;
  return (
    <>
      <SceneView
        {...props}
        draft={
          landingPoint && {...analysis.document, ball: {...ball, landingPoint}}
        }
      />
      {hasBallLeft && center && (
        <TouchSurface
          label={t('analysis.ball.landingHandle')}
          size={size}
          zoomScale={zoomScale}
          bounds={{
            x: center.x - side / 2,
            y: center.y - side / 2,
            width: side,
            height: side,
          }}
          onDrag={drag => setLandingPoint(drag?.current)}
          onDrop={drag => analysis.ballEditing.setLandingPoint(drag.current)}
        />
      )}
    </>
  );
}
