import {showToast} from 'components/Toast';
import {useAppDispatch} from 'data/hooks';
import {
  getDraftDirectory,
  saveDraftRecording,
} from 'data/reviews/reviewDraftThunks';
import type {FrameDrawing} from 'features/drawing/types';
import type {Player} from 'features/playback/types';
import {useKeepAwake} from 'hooks/useKeepAwake';
import {usePermission} from 'hooks/usePermission';
import {t} from 'i18n';
import {useStackNavigation} from 'navigation/hooks';
import {useRef, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import {
  startWalkthroughRecording,
  type WalkthroughRecording,
} from './startWalkthroughRecording';
import {useInterruption} from './useInterruption';

/** Records a walkthrough into the draft of `reviewId`. An interruption keeps what was recorded. */
export function useWalkthroughRecorder(reviewId: string, player: Player) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {audioRecorder, crashReporter, fileStore, haptics} = useServices();
  const {requestPermission} = usePermission('microphone');
  const recording = useRef<WalkthroughRecording>(null);
  const [status, setStatus] = useState<
    'idle' | 'busy' | 'recording' | 'denied'
  >('idle');
  const audioPath = `${getDraftDirectory(reviewId)}/voice.m4a`;

  const reportFailure = (error: unknown) => {
    crashReporter.reportError(error);
    showToast('error', t('reviews.walkthrough.recordFailed'));
    setStatus('idle');
  };

  const stopRecording = async () => {
    const activeRecording = recording.current;
    recording.current = null;
    if (!activeRecording) {
      return;
    }
    setStatus('busy');
    try {
      const {durationMs, walkthrough} = await activeRecording.stop();
      await dispatch(
        saveDraftRecording(reviewId, {audioPath, durationMs}, walkthrough),
      );
      setStatus('idle');
    } catch (error) {
      reportFailure(error);
    }
  };

  const startRecording = async (drawings: readonly FrameDrawing[]) => {
    setStatus('busy');
    try {
      if (!(await requestPermission())) {
        setStatus('denied');
        return;
      }
      await fileStore.makeDirectory(getDraftDirectory(reviewId));
      recording.current = await startWalkthroughRecording({
        audioRecorder,
        audioPath,
        player,
        drawings,
        onLimitReached() {
          showToast('info', t('reviews.walkthrough.limitReached'));
          stopRecording();
        },
      });
      haptics.trigger('impact');
      setStatus('recording');
      // The coach may have left while the microphone was starting.
      if (!navigation.isFocused()) {
        await stopRecording();
      }
    } catch (error) {
      reportFailure(error);
    }
  };

  useInterruption(stopRecording);
  useKeepAwake(status === 'recording');

  return {
    status,
    startRecording,
    stopRecording,
    dismissDenial: () => setStatus('idle'),
    getPositionMs: () => recording.current?.getPositionMs() ?? 0,
    recordDrawing: (drawing: FrameDrawing) =>
      recording.current?.recordDrawing(drawing),
  };
}

export type WalkthroughRecorder = ReturnType<typeof useWalkthroughRecorder>;
