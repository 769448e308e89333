import type {CaptureSource, Recorder, RecordingResult} from './Recorder';

export type TakeResult = RecordingResult & {
  source: CaptureSource;
  /** When the recording began, on the phone's clock. */
  startedAtMs: number;
};

/** One manual recording on each of one or two cameras. */
export type Take = {results: Promise<TakeResult[]>};

/**
 * Starts the recorders in order, so list the one most likely to fail first. If
 * one fails, the others' files are discarded. Losing the connected camera leaves
 * the phone recording; any other end stops both.
 */
export async function startTake(
  recorders: Recorder[],
  stopSignal: AbortSignal,
): Promise<Take> {
  const stopFunctions: (() => void)[] = [];
  const results: Promise<TakeResult>[] = [];
  const stop = () => stopFunctions.forEach(stopRecording => stopRecording());

  try {
    for (const {source, start} of recorders) {
      const recording = await start('manual');
      const startedAtMs = Date.now() - recording.getDurationMs();
      stopFunctions.push(recording.stop);
      results.push(
        recording.result.then(result => {
          if (result.reason !== 'disconnected') {
            stop();
          }
          return {...result, source, startedAtMs};
        }),
      );
    }
  } catch (error) {
    stop();
    await Promise.allSettled(
      results.map(async result => (await result).file?.discard()),
    );
    throw error;
  }
  stopSignal.addEventListener('abort', stop);
  if (stopSignal.aborted) {
    stop();
  }
  return {results: Promise.all(results)};
}
