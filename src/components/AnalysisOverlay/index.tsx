import type {Point} from 'features/geometry/types';
import type {AnalysisMode} from 'hooks/swing-analysis/types';
import {t} from 'i18n';

import {LandingEditor} from './LandingEditor';
import {SceneView, type OverlayProps} from './SceneView';
import {TouchSurface} from './TouchSurface';
import {TraceEditor} from './TraceEditor';

/** The analysis over the picture, with the touch handling of the current mode. */
export function AnalysisOverlay(props: OverlayProps) {
  const {analysis, size, zoomScale} = props;
  const {mode, document, layers, traceEditing, ballEditing} = analysis;
  if (mode === 'editingTrace' && traceEditing.trace) {
    return <TraceEditor {...props} trace={traceEditing.trace} />;
  }
  if (
    mode === 'viewing' &&
    analysis.canEdit &&
    layers.ballFlight &&
    document.ball
  ) {
    return <LandingEditor {...props} ball={document.ball} />;
  }
  const pickHandlers: Partial<Record<AnalysisMode, (point: Point) => void>> = {
    placingMarker: traceEditing.placeMarker,
    reseeding: traceEditing.placeMarker,
    pointingAtBall: ballEditing.findBall,
    placingLanding: ballEditing.setLandingPoint,
  };
  const pickPoint = pickHandlers[mode];
  return (
    <>
      <SceneView {...props} />
      {pickPoint && (
        <TouchSurface
          label={t('analysis.picture')}
          size={size}
          zoomScale={zoomScale}
          onTap={pickPoint}
          onDrop={drag => pickPoint(drag.current)}
        />
      )}
    </>
  );
}
