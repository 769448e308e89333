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
      positionMs = Math.max(
        positionMs,
        lastReport.positionMs + Date.now() - lastReport.receivedAtMs,
      );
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
      await audioRecorder.stopRecording();
      return {durationMs, walkthrough: events.getWalkthrough()};
    },
  };
}
