import type {BallEvent} from 'features/auto-capture/ballEvent';
import {NO_BALL} from 'features/auto-capture/ballReport';
import {
  isCoolingDown,
  shouldEndSegment,
} from 'features/auto-capture/segmentPolicy';
import {getMediaErrorCode, MediaError} from 'features/media/mediaError';
import {createMutex} from 'features/async/createMutex';
import {sleep} from 'features/async/sleep';

import type {RecordedFile, Recorder} from './Recorder';
import {recordSegment, type Segment} from './recordSegment';

/** Recording pauses while this many segments wait to be cut, which caps their storage. */
export const MAX_UNSAVED_SHOT_COUNT = 3;
const MAX_FAILURE_COUNT = 3;
const RETRY_DELAY_MS = 1000;

export type AutoCapturePhase = 'looking' | 'ready' | 'saving';

export type Shot = {
  file: RecordedFile;
  /** Real time from the start of `file`. */
  impactMs: number;
  /** The same instant on the phone's clock. */
  impactAtMs: number;
};

type Options = {
  recorder: Recorder;
  /** Takes over `shot.file`, and reports its own failures. */
  saveShot(shot: Shot): Promise<void>;
  onPhaseChange(phase: AutoCapturePhase): void;
  /** Auto-capture has ended, because the camera cannot record. */
  onFailure(error: unknown): void;
};

export type AutoCapture = {
  handleBallEvent(event: BallEvent): void;
  /** A shot in progress is still saved. Resolves when the camera has stopped. */
  stop(): Promise<void>;
};

function discardSegment(segment: Segment | null): void {
  // A leftover is deleted at the next launch, or stays on the camera's card.
  segment?.file?.discard().catch(() => undefined);
}

/** Records in consecutive segments, because neither camera offers a pre-roll. */
export function startAutoCapture(options: Options): AutoCapture {
  const runSave = createMutex();
  const unsavedShots = new Set<Promise<void>>();
  let ball: Omit<BallEvent, 'impactAtMs'> = NO_BALL;
  let pendingImpactAtMs: number | null = null;
  let lastImpactAtMs = -Infinity;
  // The detector confirms a departure late, so an impact can lie one segment back.
  let previousSegment: Segment | null = null;
  let isStopped = false;
  let phase: AutoCapturePhase = 'looking';

  function isArmed(atMs: number): boolean {
    return (
      pendingImpactAtMs === null &&
      unsavedShots.size < MAX_UNSAVED_SHOT_COUNT &&
      !isCoolingDown(atMs - lastImpactAtMs)
    );
  }

  function updatePhase(): void {
    const isSaving = pendingImpactAtMs !== null || unsavedShots.size > 0;
    const waitingPhase = isSaving ? 'saving' : 'looking';
    const newPhase =
      ball.isBallPresent && isArmed(Date.now()) ? 'ready' : waitingPhase;
    if (newPhase !== phase && !isStopped) {
      phase = newPhase;
      options.onPhaseChange(phase);
    }
  }

  function shouldEnd(durationMs: number): boolean {
    updatePhase();
    const elapsedSinceImpactMs =
      pendingImpactAtMs === null ? null : Date.now() - pendingImpactAtMs;
    return (
      (isStopped && elapsedSinceImpactMs === null) ||
      shouldEndSegment({...ball, durationMs, elapsedSinceImpactMs})
    );
  }

  function saveSegment({file, startedAtMs}: Segment, impactAtMs: number): void {
    if (file) {
      const impactMs = Math.max(0, impactAtMs - startedAtMs);
      const save = runSave(() =>
        options.saveShot({file, impactMs, impactAtMs}),
      ).finally(() => {
        unsavedShots.delete(save);
        updatePhase();
      });
      unsavedShots.add(save);
    }
  }

  function handleSegment(segment: Segment): void {
    const impactAtMs = pendingImpactAtMs;
    pendingImpactAtMs = null;
    if (
      impactAtMs !== null &&
      previousSegment &&
      impactAtMs < segment.startedAtMs
    ) {
      saveSegment(previousSegment, impactAtMs);
    } else {
      discardSegment(previousSegment);
      if (impactAtMs !== null) {
        saveSegment(segment, impactAtMs);
        previousSegment = null;
        return;
      }
    }
    previousSegment = segment;
  }

  async function recordNextSegment(): Promise<void> {
    if (unsavedShots.size >= MAX_UNSAVED_SHOT_COUNT) {
      await Promise.race(unsavedShots);
      return;
    }
    const segment = await recordSegment(options.recorder, shouldEnd);
    handleSegment(segment);
    if (segment.reason !== 'stopped') {
      const code =
        segment.reason === 'storageFull' ? 'diskFull' : 'processingFailed';
      throw new MediaError(code, `Segment ended with reason=${segment.reason}`);
    }
  }

  async function recordUntilStopped(): Promise<void> {
    let failureCount = 0;
    while (!isStopped) {
      try {
        await recordNextSegment();
        failureCount = 0;
      } catch (error) {
        failureCount += 1;
        const isFatal =
          failureCount >= MAX_FAILURE_COUNT ||
          getMediaErrorCode(error) === 'diskFull';
        if (isFatal && !isStopped) {
          isStopped = true;
          options.onFailure(error);
        } else if (!isStopped) {
          await sleep(RETRY_DELAY_MS);
        }
      }
    }
    discardSegment(previousSegment);
  }

  const completion = recordUntilStopped();

  return {
    handleBallEvent({impactAtMs, ...newBall}) {
      ball = newBall;
      if (impactAtMs !== null && !isStopped && isArmed(impactAtMs)) {
        pendingImpactAtMs = impactAtMs;
        lastImpactAtMs = impactAtMs;
      }
      updatePhase();
    },
    stop() {
      isStopped = true;
      return completion;
    },
  };
}
