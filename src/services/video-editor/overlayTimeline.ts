import {
  type FrameTable,
  getFrameCount,
  getFrameMidpointMs,
} from 'features/timeline/frameTable';
import {formatSeconds} from 'services/ffmpeg/rangeArguments';

import type {Overlay} from './VideoEditor';

/** Images otherwise get a 1/25 s time base, which is coarser than most videos' frames. */
const IMAGE_TIMESCALE = 10_000;

/**
 * Fills the frames that have no overlay. The overlay filter's `enable` option
 * cannot do that: FFmpeg 5 evaluates it at the times of both inputs.
 */
export const TRANSPARENT_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAYAAADED76LAAAAD0lEQVQY02NgGAUMDAwMAAEIAAHEOhmJAAAAAElFTkSuQmCC';

type ImageChange = {frameIndex: number; imagePath: string};

function listImageChanges(
  overlays: readonly Overlay[],
  blankPath: string,
): ImageChange[] {
  const changes = [
    {frameIndex: 0, imagePath: blankPath},
    ...overlays.flatMap(({range, imagePath}) => [
      {frameIndex: range.startFrameIndex, imagePath},
      {frameIndex: range.endFrameIndex + 1, imagePath: blankPath},
    ]),
  ];
  return changes.filter(
    (change, index) => change.frameIndex !== changes[index + 1]?.frameIndex,
  );
}

function quotePath(path: string): string {
  return `'${path.replace(/'/g, "'\\''")}'`;
}

/** A script for FFmpeg's concat demuxer that shows each image until the next one is due. */
export function buildOverlayScript(
  table: FrameTable,
  overlays: readonly Overlay[],
  blankPath: string,
  getAbsolutePath: (path: string) => string,
): string {
  // An image after the last frame would make the overlay filter repeat that frame.
  const changes = listImageChanges(overlays, blankPath).filter(
    ({frameIndex}) => frameIndex < getFrameCount(table),
  );
  // Halfway through the previous frame, so that rounding cannot move a change to another frame.
  const timesMs = changes.map(({frameIndex}) =>
    frameIndex > 0 ? getFrameMidpointMs(table, frameIndex - 1) : 0,
  );
  const lines = changes.flatMap(({imagePath}, index) => [
    `file ${quotePath(getAbsolutePath(imagePath))}`,
    `option framerate ${IMAGE_TIMESCALE}`,
    `duration ${formatSeconds((timesMs[index + 1] ?? table.durationMs) - timesMs[index])}`,
  ]);
  return ['ffconcat version 1.0', ...lines, ''].join('\n');
}
