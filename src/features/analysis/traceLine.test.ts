import {
  createKeyPositions,
  createTrace,
} from '../../../dev/testing/sampleTraces';
import {
  listBreakFrameIndexes,
  listTraceSegments,
  type TraceSegment,
} from './traceLine';

const keyPositions = createKeyPositions({
  address: 1,
  top: 3,
  impact: 5,
  finish: 8,
});

function describeSegments(segments: TraceSegment[]): string[] {
  return segments.map(
    ({phase, points}) =>
      `${phase} ${points.map(point => point.frameIndex).join('')}`,
  );
}

it('draws from address to finish and changes colour at the top', () => {
  const segments = listTraceSegments(createTrace('##########'), keyPositions);

  expect(describeSegments(segments)).toEqual([
    'backswing 123',
    'downswing 345678',
  ]);
});

it('breaks the line below a confidence of 0.5', () => {
  const segments = listTraceSegments(createTrace('###.##'), null);

  expect(describeSegments(segments)).toEqual(['downswing 012', 'downswing 45']);
});

it('draws the whole trace when the key positions belong to another swing', () => {
  const otherSwing = createKeyPositions({
    address: 50,
    top: 60,
    impact: 65,
    finish: 70,
  });

  expect(
    describeSegments(listTraceSegments(createTrace('###'), otherSwing)),
  ).toEqual(['downswing 012']);
});

it('lists the first frame of each break', () => {
  expect(listBreakFrameIndexes(createTrace('##..##.###'), null)).toEqual([
    2, 6,
  ]);
});

it('does not ask about a short break at either end', () => {
  expect(listBreakFrameIndexes(createTrace('.########.'), null)).toEqual([]);
});

it('asks about a long break before the marker at its last frame', () => {
  expect(listBreakFrameIndexes(createTrace('....######'), null)).toEqual([3]);
});
