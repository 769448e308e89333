import {showToast} from 'components/Toast';
import {describeCameraError} from 'i18n/describeCaptureError';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {Recorder} from 'services/recording/Recorder';
import {startTake} from 'services/recording/startTake';
import {useServices} from 'services/ServicesContext';
import type {CaptureOutcome} from './types';
import {useSaveTake} from './useSaveTake';

export type RecordingState =
  | {phase: 'idle' | 'starting' | 'saving'}
  | {phase: 'countdown'; remainingSeconds: number}
  | {phase: 'recording'; startedAtMs: number};

type Options = {
  /** Null while a camera that the mode needs is not ready. */
  recorders: Recorder[] | null;
  countdownSeconds: number;
  requestedFps: number;
  /** False in the background and behind another screen, where a take stops and is saved. */
  isActive: boolean;
  onSaved(outcome: CaptureOutcome): void;
};

export function useManualRecording(options: Options) {
  const {recorders, countdownSeconds, isActive} = options;
  const {haptics} = useServices();
  const {saveTake, copyProgress} = useSaveTake(options.requestedFps);
  const [state, setState] = useState<RecordingState>({phase: 'idle'});
  const stopController = useRef<AbortController>(null);

  async function recordAndSave(readyRecorders: Recorder[]): Promise<void> {
    stopController.current = new AbortController();
    const {signal} = stopController.current;
    setState({phase: 'starting'});
    try {
      const take = await startTake(readyRecorders, signal);
      haptics.trigger('impact');
      setState({phase: 'recording', startedAtMs: Date.now()});
      const results = await take.results;
      setState({phase: 'saving'});
      const outcome = await saveTake(results);
      if (outcome) {
        options.onSaved(outcome);
      }
    } catch (error) {
      showToast('error', describeCameraError(error));
    } finally {
      setState({phase: 'idle'});
    }
  }

  function countDownFrom(remainingSeconds: number): void {
    if (!recorders) {
      setState({phase: 'idle'});
    } else if (remainingSeconds > 0) {
      setState({phase: 'countdown', remainingSeconds});
    } else {
      recordAndSave(recorders);
    }
  }

  const onSecondElapsed = useEffectEvent(countDownFrom);
  useEffect(() => {
    if (state.phase === 'countdown') {
      const timer = setTimeout(
        () => onSecondElapsed(state.remainingSeconds - 1),
        1000,
      );
      return () => clearTimeout(timer);
    }
  }, [state]);

  useEffect(() => {
    if (isActive) {
      return () => stopController.current?.abort();
    }
  }, [isActive]);

  return {
    state,
    copyProgress,
    start: () => countDownFrom(countdownSeconds),
    cancelCountdown: () => setState({phase: 'idle'}),
    stop() {
      setState({phase: 'saving'});
      stopController.current?.abort();
    },
  };
}
