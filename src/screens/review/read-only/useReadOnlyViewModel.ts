import type {SheetAction} from 'components/ActionSheet';
import {showToast} from 'components/Toast';
import {useSetReviewPublicMutation, type Review} from 'data/api/reviewsApi';
import {useAppDispatch} from 'data/hooks';
import {loadReviewAudio} from 'data/reviews/reviewAudio';
import type {VideoFile} from 'features/media/videoFile';
import {parseWalkthrough} from 'features/walkthrough/walkthrough';
import {useDrawingEditor} from 'hooks/useDrawingEditor';
import {usePlayer} from 'hooks/usePlayer';
import {t} from 'i18n';
import {getErrorMessage} from 'i18n/getErrorMessage';
import Globe from 'lucide-react-native/icons/globe';
import Lock from 'lucide-react-native/icons/lock';
import {useCallback, useMemo} from 'react';
import {useWalkthroughPlayback} from '../walkthrough/useWalkthroughPlayback';

export function useReadOnlyViewModel(review: Review, video: VideoFile) {
  const dispatch = useAppDispatch();
  const [setReviewPublic] = useSetReviewPublicMutation();
  const player = usePlayer(
    video.frameTable,
    review.coachAnnotations[0]?.frameIndex,
  );
  const walkthrough = useMemo(
    () => parseWalkthrough(review.walkthrough),
    [review.walkthrough],
  );
  const loadAudioPath = useCallback(
    () => dispatch(loadReviewAudio(review.id)),
    [dispatch, review.id],
  );
  const replay = useWalkthroughPlayback(player, walkthrough, loadAudioPath);
  const editor = useDrawingEditor({
    drawings: replay.replayedDrawings ?? review.coachAnnotations,
    isReadOnly: true,
    onChange() {},
  });

  const togglePublic = async () => {
    const {data, error} = await setReviewPublic({
      id: review.id,
      isPublic: !review.isPublic,
    });
    if (data) {
      showToast(
        'success',
        t(data.isPublic ? 'reviews.publicAllowed' : 'reviews.publicWithdrawn'),
      );
    } else {
      showToast('error', getErrorMessage(error));
    }
  };
  const visibilityAction: SheetAction = {
    label: t(
      review.isPublic ? 'reviews.withdrawPublic' : 'reviews.allowPublic',
    ),
    icon: review.isPublic ? Lock : Globe,
    onPress: togglePublic,
  };

  const showMarkedFrame = (frameIndex: number) => {
    replay.playback.stop();
    player.pause();
    player.seekToFrame(frameIndex);
  };

  return {
    player,
    editor,
    replay,
    waveform: walkthrough?.waveform,
    visibilityAction,
    showMarkedFrame,
  };
}
