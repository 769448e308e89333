import {sleep} from 'features/async/sleep';
import type {
  CaptureSource,
  RecordedFile,
  Recorder,
} from 'services/recording/Recorder';
import type {RecordingEndReason} from 'services/recording/Recording';

/** Opening and closing a file each take this long, and record no frames. */
const TRANSITION_MS = 150;

export type ScriptedFile = RecordedFile & {
  startMs: number;
  /** Infinity while recording. */
  endMs: number;
  isDiscarded: boolean;
  end(reason: RecordingEndReason): void;
};

export type ScriptedRecorder = Recorder & {
  files: ScriptedFile[];
  startError: Error | null;
};

/** A recorder for tests on fake timers. Each file is only the time span that it covers. */
export function createScriptedRecorder(
  source: CaptureSource = 'phone',
): ScriptedRecorder {
  const recorder: ScriptedRecorder = {
    source,
    files: [],
    startError: null,
    async start() {
      await sleep(TRANSITION_MS);
      if (recorder.startError) {
        throw recorder.startError;
      }
      let resolveReason: (reason: RecordingEndReason) => void;
      const ended = new Promise<RecordingEndReason>(resolve => {
        resolveReason = resolve;
      });
      const path = `file-${recorder.files.length}`;
      const file: ScriptedFile = {
        startMs: Date.now(),
        endMs: Infinity,
        isDiscarded: false,
        captureFps: null,
        retrieve: async () => path,
        async discard() {
          file.isDiscarded = true;
        },
        end(reason) {
          file.endMs = Math.min(file.endMs, Date.now());
          resolveReason(reason);
        },
      };
      recorder.files.push(file);
      return {
        getDurationMs: () => Math.min(file.endMs, Date.now()) - file.startMs,
        stop: () => file.end('stopped'),
        result: ended.then(async reason => {
          await sleep(TRANSITION_MS);
          return {reason, file};
        }),
      };
    },
  };
  return recorder;
}
