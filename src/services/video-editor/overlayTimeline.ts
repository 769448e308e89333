import {
  type FrameRange,
  type FrameTable,
  getFrameMidpointMs,
} from 'features/timeline/frameTable';
import {formatSeconds} from 'services/ffmpeg/rangeArguments';

import type {Overlay} from './VideoEditor';

/** Images otherwise get a 1/25 s time base, which is coarser than most videos' frames. */
const IMAGE_TIMESCALE = 10_000;

/** Halfway through the previous frame, so that rounding cannot move a change to another frame. */
function getChangeTimeMs(table: FrameTable, frameIndex: number): number {
  return frameIndex > 0 ? getFrameMidpointMs(table, frameIndex - 1) : 0;
}

function quotePath(path: string): string {
  return `'${path.replace(/'/g, "'\\''")}'`;
}

/** A script for FFmpeg's concat demuxer that shows each image until the next one is due. */
export function buildOverlayScript(
  table: FrameTable,
  overlays: readonly Overlay[],
  getAbsolutePath: (path: string) => string,
): string {
  const startTimesMs = overlays.map(({range}, index) =>
    index > 0 ? getChangeTimeMs(table, range.startFrameIndex) : 0,
  );
  const lines = overlays.flatMap(({imagePath}, index) => {
    const endMs = startTimesMs[index + 1] ?? table.durationMs;
    return [
      `file ${quotePath(getAbsolutePath(imagePath))}`,
      `option framerate ${IMAGE_TIMESCALE}`,
      `duration ${formatSeconds(endMs - startTimesMs[index])}`,
    ];
  });
  return ['ffconcat version 1.0', ...lines, ''].join('\n');
}

function mergeAdjacentRanges(overlays: readonly Overlay[]): FrameRange[] {
  const ranges: FrameRange[] = [];
  for (const {range} of overlays) {
    const previous = ranges[ranges.length - 1];
    if (previous?.endFrameIndex === range.startFrameIndex - 1) {
      previous.endFrameIndex = range.endFrameIndex;
    } else {
      ranges.push({...range});
    }
  }
  return ranges;
}

/** An FFmpeg expression that is non-zero on exactly the frames that have an overlay. */
export function buildEnableExpression(
  table: FrameTable,
  overlays: readonly Overlay[],
): string {
  return mergeAdjacentRanges(overlays)
    .map(({startFrameIndex, endFrameIndex}) => {
      const start = formatSeconds(getChangeTimeMs(table, startFrameIndex));
      const end = formatSeconds(getFrameMidpointMs(table, endFrameIndex));
      return `between(t,${start},${end})`;
    })
    .join('+');
}
