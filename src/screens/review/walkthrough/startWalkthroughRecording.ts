import type {FrameDrawing} from 'features/drawing/types';
import type {Player} from 'features/playback/types';
import {createEventRecorder} from 'features/walkthrough/createEventRecorder';
import {
  MAX_WALKTHROUGH_DURATION_MS,
  type Walkthrough,
} from 'features/walkthrough/walkthrough';
import type {AudioRecorder} from 'services/audio/AudioRecorder';

type Options = {
  audioRecorder: AudioRecorder;
  audioPath: string;
  player: Player;
  drawings: readonly FrameDrawing[];
  onLimitReached(): void;
};

/** iOS stops the recorder and its reports during a phone call, with no event. */
const MAX_EXTRAPOLATION_MS = 1000;

export type WalkthroughRecording = {
  getPositionMs(): number;
  recordDrawing(drawing: FrameDrawing): void;
  stop(): Promise<{durationMs: number; walkthrough: Walkthrough}>;
};

/** Records the voice, and stamps each player change and drawing with the voice's own clock. */
export async function startWalkthroughRecording({
  audioRecorder,
  audioPath,
  player,
  drawings,
  onLimitReached,
}: Options): Promise<WalkthroughRecording> {
  const events = createEventRecorder(player.getState(), drawings);
  let lastReport: {positionMs: number; receivedAtMs: number} | null = null;
  let positionMs = 0;

  /** Extrapolates between the recorder's reports, and never decreases. */
  function getPositionMs(): number {
    if (lastReport) {
      const elapsedMs = Math.min(
        Date.now() - lastReport.receivedAtMs,
        MAX_EXTRAPOLATION_MS,
      );
      positionMs = Math.max(positionMs, lastReport.positionMs + elapsedMs);
    }
    return positionMs;
  }

  await audioRecorder.startRecording(audioPath, progress => {
    lastReport = {positionMs: progress.positionMs, receivedAtMs: Date.now()};
    events.recordLevel(progress.level);
    if (progress.positionMs >= MAX_WALKTHROUGH_DURATION_MS || events.isFull()) {
      onLimitReached();
    }
  });
  events.recordPlayerState(getPositionMs(), player.getState());
  const unsubscribe = player.subscribe(state =>
    events.recordPlayerState(getPositionMs(), state),
  );

  return {
    getPositionMs,
    recordDrawing: drawing => events.recordDrawing(getPositionMs(), drawing),
    async stop() {
      const durationMs = getPositionMs();
      unsubscribe();
      // On iOS the recorder deactivates the audio session, which would pause the video with no event.
      player.pause();
      await audioRecorder.stopRecording();
      return {durationMs, walkthrough: events.getWalkthrough()};
    },
  };
}
