import {
  findNearestFrameIndex,
  type FrameTable,
} from 'features/timeline/frameTable';

import {mapKeyPositions} from './keyPositions';
import type {FrameTime, Trace, VideoAnalysis} from './videoAnalysis';

/** Maps an analysis by timestamp onto a rendition that may have other frames. */
export function alignAnalysis(
  analysis: VideoAnalysis,
  table: FrameTable,
): VideoAnalysis {
  const alignTime = <Time extends FrameTime>(time: Time): Time => ({
    ...time,
    frameIndex: findNearestFrameIndex(table, time.timestampMs),
  });
  const alignTrace = (trace: Trace | null): Trace | null =>
    trace && {
      markers: trace.markers.map(alignTime),
      points: trace.points.map(alignTime),
    };
  const {keyPositions, ball, traces} = analysis;
  return {
    ...analysis,
    keyPositions:
      keyPositions && mapKeyPositions(name => alignTime(keyPositions[name])),
    ball: ball && {
      ...ball,
      departure: alignTime(ball.departure),
      flightPoints: ball.flightPoints.map(alignTime),
    },
    traces: {
      clubHead: alignTrace(traces.clubHead),
      hands: alignTrace(traces.hands),
    },
  };
}
