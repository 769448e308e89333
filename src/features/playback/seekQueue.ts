export type SeekQueue = {
  /** Replaces any target that has not started yet. */
  request(frameIndex: number): void;
  isBusy(): boolean;
};

/** Keeps one `seek` in flight. Calls `onIdle` when the newest target is done. */
export function createSeekQueue(
  seek: (frameIndex: number) => Promise<void>,
  onIdle: () => void,
): SeekQueue {
  let pendingFrameIndex: number | null = null;
  let isBusy = false;

  function startNextSeek() {
    const frameIndex = pendingFrameIndex;
    pendingFrameIndex = null;
    isBusy = frameIndex !== null;
    if (frameIndex === null) {
      onIdle();
    } else {
      // The surface reports its own errors. A failed seek must not block later ones.
      seek(frameIndex).then(startNextSeek, startNextSeek);
    }
  }

  return {
    request(frameIndex) {
      pendingFrameIndex = frameIndex;
      if (!isBusy) {
        startNextSeek();
      }
    },
    isBusy: () => isBusy,
  };
}
