import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {discardItem} from 'data/outbox/outboxThunks';
import {selectDraftContent} from 'data/reviews/reviewDraftsSlice';
import {
  deleteDraftRecording,
  loadDraftWalkthrough,
  saveDraftDrawing,
  sendDraft,
  updateDraft,
} from 'data/reviews/reviewDraftThunks';
import {selectQueuedClosures} from 'data/reviews/reviewSelectors';
import type {VideoFile} from 'features/media/videoFile';
import {getFramePosition} from 'features/playback/framePosition';
import type {Walkthrough} from 'features/walkthrough/walkthrough';
import {useDrawingEditor} from 'hooks/useDrawingEditor';
import {useResumablePlayer} from 'hooks/useResumablePlayer';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useCallback, useEffect, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import {useWalkthroughPlayback} from '../walkthrough/useWalkthroughPlayback';
import {useWalkthroughRecorder} from '../walkthrough/useWalkthroughRecorder';

export function useDraftViewModel(reviewId: string, video: VideoFile) {
  const dispatch = useAppDispatch();
  const {haptics} = useServices();
  const draft = useAppSelector(state => selectDraftContent(state, reviewId));
  const closure = useAppSelector(selectQueuedClosures).find(
    ({operation}) => operation.id === reviewId,
  );
  const player = useResumablePlayer(reviewId, video.frameTable);
  const recorder = useWalkthroughRecorder(reviewId, player);

  const {recording} = draft;
  const [walkthrough, setWalkthrough] = useState<Walkthrough | null>(null);
  useEffect(() => {
    if (recording) {
      dispatch(loadDraftWalkthrough(recording)).then(setWalkthrough, () =>
        setWalkthrough(null),
      );
    }
  }, [dispatch, recording]);
  const loadAudioPath = useCallback(
    async () => recording?.audioPath ?? '',
    [recording],
  );
  const replay = useWalkthroughPlayback(player, walkthrough, loadAudioPath);

  const editor = useDrawingEditor({
    drawings: (replay.isRunning && replay.replayedDrawings) || draft.drawings,
    isReadOnly: replay.isRunning || closure !== undefined,
    getFrame: () => getFramePosition(player),
    onChange(drawing) {
      recorder.recordDrawing(drawing);
      dispatch(saveDraftDrawing(reviewId, drawing));
    },
  });

  const sendFeedback = async () => {
    try {
      await dispatch(sendDraft(reviewId));
      haptics.trigger('success');
    } catch (error) {
      showToast('error', getErrorMessage(error));
    }
  };

  return {
    draft,
    closure,
    player,
    editor,
    recorder,
    replay,
    waveform: walkthrough?.waveform,
    sendFeedback,
    discardClosure: () => closure && dispatch(discardItem(closure.key)),
    setComment: (comment: string) => dispatch(updateDraft(reviewId, {comment})),
    deleteRecording: () => dispatch(deleteDraftRecording(reviewId)),
  };
}

export type DraftViewModel = ReturnType<typeof useDraftViewModel>;
