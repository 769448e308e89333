import {showToast} from 'components/Toast';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import {selectPendingReviewCount} from 'data/reviews/reviewSelectors';
import {submitReview} from 'data/reviews/reviewThunks';
import {selectVideo} from 'data/videos/videoSelectors';
import {
  findSubmissionProblem,
  MAX_NOTE_LENGTH,
} from 'features/reviews/reviewRules';
import {countCharacters} from 'features/text/countCharacters';
import {useLeaveConfirmation} from 'hooks/useLeaveConfirmation';
import {getErrorMessage} from 'i18n/getErrorMessage';
import {useRouteParams, useStackNavigation} from 'navigation/hooks';
import {useEffect, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import {useCoachChoice} from './useCoachChoice';

export function useSubmitReviewViewModel() {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const {haptics} = useServices();
  const {videoId, coachId} = useRouteParams<'SubmitReview'>();
  const video = useAppSelector(state =>
    videoId ? selectVideo(state, videoId) : undefined,
  );
  const pendingCount = useAppSelector(selectPendingReviewCount);
  const coachChoice = useCoachChoice(coachId);
  const [note, setNote] = useState('');
  const [isPublic, setIsPublic] = useState(false);
  const [phase, setPhase] = useState<
    'editing' | 'incomplete' | 'queueing' | 'queued'
  >('editing');

  const isSubmitting = phase === 'queueing' || phase === 'queued';
  const isNoteTooLong = countCharacters(note) > MAX_NOTE_LENGTH;
  const problem = isSubmitting
    ? null
    : findSubmissionProblem({durationMs: video?.durationMs ?? 0, pendingCount});
  const leaveConfirmation = useLeaveConfirmation(
    note.trim() !== '' && phase !== 'queued',
  );

  // Leaves after the render that has lifted the leave confirmation.
  useEffect(() => {
    if (phase === 'queued') {
      navigation.popTo('Tabs', {screen: 'Reviews', params: {state: 'pending'}});
    }
  }, [navigation, phase]);

  const sendReview = async () => {
    const coach = coachChoice.selectedCoach;
    if (!video || !coach || isNoteTooLong) {
      haptics.trigger('error');
      setPhase('incomplete');
      return;
    }
    setPhase('queueing');
    try {
      await dispatch(
        submitReview({videoId: video.id, coach, note: note.trim(), isPublic}),
      );
      haptics.trigger('success');
      setPhase('queued');
    } catch (error) {
      showToast('error', getErrorMessage(error));
      setPhase('editing');
    }
  };

  return {
    video,
    problem,
    coachChoice,
    note,
    isNoteTooLong,
    isPublic,
    isSubmitting,
    areErrorsVisible: phase === 'incomplete',
    leaveConfirmation,
    setNote,
    setIsPublic,
    sendReview,
    selectVideo: (nextVideoId: string) =>
      navigation.setParams({videoId: nextVideoId}),
    clipVideo: () =>
      video &&
      navigation.navigate('Clip', {videoId: video.id, isForReview: true}),
    openPendingReviews: () =>
      navigation.popTo('Tabs', {screen: 'Reviews', params: {state: 'pending'}}),
  };
}
