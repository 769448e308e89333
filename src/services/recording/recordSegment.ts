import type {Recorder, RecordingResult} from './Recorder';

const POLL_INTERVAL_MS = 100;

export type Segment = RecordingResult & {
  /** The time of the first frame, on the phone's clock. */
  startedAtMs: number;
};

/** Records until `shouldEnd` returns true, or until the camera ends the recording. */
export async function recordSegment(
  recorder: Recorder,
  shouldEnd: (durationMs: number) => boolean,
): Promise<Segment> {
  const recording = await recorder.start('segment');
  const calledAtMs = Date.now();
  let firstFrameAtMs: number | undefined;
  const timer = setInterval(() => {
    const durationMs = recording.getDurationMs();
    // The first frame can precede or follow the start call by a fraction of a
    // second, so the recorder's own duration dates it. That duration lags, and
    // freezes on an interruption, so the earliest estimate is the best.
    if (durationMs > 0) {
      firstFrameAtMs = Math.min(
        firstFrameAtMs ?? Infinity,
        Date.now() - durationMs,
      );
    }
    if (shouldEnd(durationMs)) {
      clearInterval(timer);
      recording.stop();
    }
  }, POLL_INTERVAL_MS);
  const result = await recording.result;
  clearInterval(timer);
  return {...result, startedAtMs: firstFrameAtMs ?? calledAtMs};
}
