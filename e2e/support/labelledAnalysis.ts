import {mapKeyPositions} from 'features/analysis/keyPositions';
import {
  EMPTY_ANALYSIS,
  type VideoAnalysis,
} from 'features/analysis/videoAnalysis';
import {readLabels} from '../../dev/seed/videos/readLabels';

/** The analysis of a demo video, from the positions that its renderer recorded. */
export function createLabelledAnalysis(name: string): VideoAnalysis {
  const {fps, events, ball, clubHead} = readLabels(name);
  const getTime = (frameIndex: number) => ({
    frameIndex,
    timestampMs: (frameIndex * 1000) / fps,
  });
  const points = clubHead.map(point => ({
    ...point,
    ...getTime(point.frameIndex),
    confidence: 1,
  }));
  return {
    ...EMPTY_ANALYSIS,
    keyPositions: mapKeyPositions(position => getTime(events[position])),
    ball: ball && {
      x: ball.x,
      y: ball.y,
      radius: ball.radius,
      departure: getTime(ball.departureFrameIndex),
      flightPoints: [],
      landingPoint: null,
    },
    traces: {clubHead: {markers: [], points}, hands: null},
  };
}
