import {toBallEvent} from 'features/auto-capture/ballEvent';
import {NO_BALL, type BallReport} from 'features/auto-capture/ballReport';
import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import type {CaptureSource, Recorder} from 'services/recording/Recorder';
import {
  startAutoCapture,
  type AutoCapture,
  type AutoCapturePhase,
  type Shot,
} from 'services/recording/startAutoCapture';

type Options = {
  /** Null for a camera that is not capturing. */
  recorders: Record<CaptureSource, Recorder | null>;
  saveShot(shot: Shot, source: CaptureSource): Promise<void>;
  onFailure(error: unknown): void;
};

function useSourceAutoCapture(
  source: CaptureSource,
  options: Options,
  running: Set<AutoCapture>,
  getBallReport: () => BallReport,
): AutoCapturePhase {
  const recorder = options.recorders[source];
  const [phase, setPhase] = useState<AutoCapturePhase>('looking');
  const saveShot = useEffectEvent((shot: Shot) =>
    options.saveShot(shot, source),
  );
  const onFailure = useEffectEvent(options.onFailure);

  useEffect(() => {
    if (!recorder) {
      return;
    }
    const autoCapture = startAutoCapture({
      recorder,
      saveShot,
      onFailure,
      onPhaseChange: setPhase,
    });
    autoCapture.handleBallEvent({...getBallReport(), impactAtMs: null});
    running.add(autoCapture);
    return () => {
      running.delete(autoCapture);
      autoCapture.stop();
      setPhase('looking');
    };
  }, [getBallReport, recorder, running]);

  return phase;
}

/** Runs auto-capture on one or both cameras. One detector's reports drive both. */
export function useAutoCapture(options: Options) {
  const running = useRef(new Set<AutoCapture>()).current;
  const lastReport = useRef(NO_BALL);
  const getBallReport = useCallback(() => lastReport.current, []);
  const phases = {
    phone: useSourceAutoCapture('phone', options, running, getBallReport),
    camera: useSourceAutoCapture('camera', options, running, getBallReport),
  };

  const handleBallReport = useCallback(
    (report: BallReport) => {
      lastReport.current = report;
      const event = toBallEvent(report, Date.now());
      running.forEach(autoCapture => autoCapture.handleBallEvent(event));
    },
    [running],
  );

  return {
    phases,
    handleBallReport,
    /** Saves a clip around this moment, for a swing without a ball. */
    saveNow: () =>
      handleBallReport({...lastReport.current, departureDelayMs: 0}),
  };
}
