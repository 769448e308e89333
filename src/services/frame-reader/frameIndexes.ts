import {countRangeFrames} from 'features/timeline/frameTable';

import type {FrameRequest} from './FrameReader';

export function listFrameIndexes({
  range,
  stride = 1,
}: Pick<FrameRequest, 'range' | 'stride'>): number[] {
  return Array.from(
    {length: Math.ceil(countRangeFrames(range) / stride)},
    (_, index) => range.startFrameIndex + index * stride,
  );
}

export function splitIntoChunks<Item>(
  items: readonly Item[],
  chunkLength: number,
): Item[][] {
  return Array.from(
    {length: Math.ceil(items.length / chunkLength)},
    (_, index) => items.slice(index * chunkLength, (index + 1) * chunkLength),
  );
}
