import type {FrameRange} from './frameTable';

export type FrameGroup = {key: string; range: FrameRange};

/** Runs of consecutive frames with the same key. Frames with no key are left out. */
export function groupFramesByKey(
  frameCount: number,
  getKey: (frameIndex: number) => string | undefined,
): FrameGroup[] {
  const groups: FrameGroup[] = [];
  let previousKey: string | undefined;
  for (let frameIndex = 0; frameIndex < frameCount; frameIndex++) {
    const key = getKey(frameIndex);
    if (key !== undefined && key === previousKey) {
      groups[groups.length - 1].range.endFrameIndex = frameIndex;
    } else if (key !== undefined) {
      const range = {startFrameIndex: frameIndex, endFrameIndex: frameIndex};
      groups.push({key, range});
    }
    previousKey = key;
  }
  return groups;
}
