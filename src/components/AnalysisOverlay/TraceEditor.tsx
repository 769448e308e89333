import {useState} from 'react';
import {Circle} from 'react-native-svg';

import {createTraceCurve} from 'features/analysis/traceCurve';
import {findNearestPoint, moveTracePoint} from 'features/analysis/traceEdits';
import {listTraceSegments} from 'features/analysis/traceLine';
import type {Trace} from 'features/analysis/videoAnalysis';
import type {Point} from 'features/geometry/types';
import {pauseAtFrame} from 'features/playback/framePosition';
import {t} from 'i18n';
import {colors, minTouchSize} from 'theme';

import {SceneView, type OverlayProps} from './SceneView';
import {TouchSurface, type Drag} from './TouchSurface';

const HANDLE_RADIUS = 3;

/** Shows the whole line with its points. Touching one shows its frame, and dragging moves it. */
export function TraceEditor({trace, ...props}: OverlayProps & {trace: Trace}) {
  const {analysis, size, zoomScale} = props;
  const {document, player, traceEditing} = analysis;
  const [draftTrace, setDraftTrace] = useState<Trace | null>(null);

  function selectPoint(position: Point) {
    const points = listTraceSegments(trace, document.keyPositions).flatMap(
      segment => segment.points,
    );
    const point = findNearestPoint(
      points,
      position,
      size,
      minTouchSize / 2 / zoomScale,
    );
    if (point) {
      pauseAtFrame(player, point.frameIndex);
    }
    return point;
  }

  function previewDrag(drag: Drag | null) {
    const point = drag && selectPoint(drag.start);
    setDraftTrace(
      point ? moveTracePoint(trace, point.frameIndex, drag.current) : null,
    );
  }

  function dropPoint(drag: Drag) {
    const point = selectPoint(drag.start);
    if (point) {
      traceEditing.movePoint(point.frameIndex, drag.current);
    }
  }

  const shownTrace = draftTrace ?? trace;
  const handles = listTraceSegments(shownTrace, document.keyPositions).flatMap(
    ({points}) => {
      const {start, pieces} = createTraceCurve(points, size);
      return [start, ...pieces.map(piece => piece.end)];
    },
  );
  const traces = {
    clubHead: null,
    hands: null,
    [traceEditing.target]: shownTrace,
  };
  return (
    <>
      <SceneView {...props} draft={{...document, ball: null, traces}}>
        {handles.map(({x, y}, index) => (
          <Circle
            key={index}
            cx={x}
            cy={y}
            r={HANDLE_RADIUS / zoomScale}
            fill={colors.text}
            stroke={colors.background}
            strokeWidth={1 / zoomScale}
          />
        ))}
      </SceneView>
      <TouchSurface
        label={t('analysis.picture')}
        size={size}
        zoomScale={zoomScale}
        onTap={selectPoint}
        onDrag={previewDrag}
        onDrop={dropPoint}
      />
    </>
  );
}
