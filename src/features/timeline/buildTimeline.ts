import type {FrameTable} from './frameTable';

export type PacketTiming = {
  timestampMs: number;
  durationMs: number;
  isKeyframe: boolean;
};

export type Timeline = {
  frameTable: FrameTable;
  startOffsetMs: number;
  frameRate: number;
};

const SINGLE_FRAME_INTERVAL_MS = 1000 / 30;
/** A coarse time base rounds each timestamp, so intervals differ by up to this much. */
const INTERVAL_TOLERANCE_MS = 1.01;

/**
 * The mean of the intervals close to the median. The median alone reads 60 fps
 * as 58.8 on a 1/1000 time base, and the mean alone is skewed by dropped frames.
 */
function calculateTypicalIntervalMs(timestampsMs: number[]): number {
  if (timestampsMs.length < 2) {
    return SINGLE_FRAME_INTERVAL_MS;
  }
  const intervalsMs = timestampsMs
    .slice(1)
    .map((timestampMs, index) => timestampMs - timestampsMs[index]);
  const medianMs = new Float64Array(intervalsMs).sort()[
    intervalsMs.length >> 1
  ];
  const typicalIntervalsMs = intervalsMs.filter(
    intervalMs => Math.abs(intervalMs - medianMs) <= INTERVAL_TOLERANCE_MS,
  );
  const totalMs = typicalIntervalsMs.reduce((sum, value) => sum + value, 0);
  return totalMs / typicalIntervalsMs.length || SINGLE_FRAME_INTERVAL_MS;
}

/** `packets` are in decode order. Returns undefined if there are none. */
export function buildTimeline(
  packets: readonly PacketTiming[],
): Timeline | undefined {
  const frames = [...packets].sort(
    (first, second) => first.timestampMs - second.timestampMs,
  );
  if (frames.length === 0) {
    return undefined;
  }

  const startOffsetMs = frames[0].timestampMs;
  const timestampsMs = frames.map(frame => frame.timestampMs - startOffsetMs);
  const intervalMs = calculateTypicalIntervalMs(timestampsMs);
  const lastFrame = frames[frames.length - 1];
  const endMs = lastFrame.timestampMs + (lastFrame.durationMs || intervalMs);

  const keyframeIndexes: number[] = [];
  frames.forEach((frame, frameIndex) => {
    if (frame.isKeyframe) {
      keyframeIndexes.push(frameIndex);
    }
  });

  return {
    frameTable: {
      timestampsMs,
      durationMs: endMs - startOffsetMs,
      keyframeIndexes,
    },
    startOffsetMs,
    frameRate: 1000 / intervalMs,
  };
}
