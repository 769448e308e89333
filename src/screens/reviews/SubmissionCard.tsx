import {CancelReviewSheet} from 'components/CancelReviewSheet';
import {QueueEntryStatus} from 'components/QueueEntryStatus';
import {ReviewCardLayout} from 'components/ReviewCard/ReviewCardLayout';
import {useAppDispatch, useAppSelector} from 'data/hooks';
import type {QueuedSubmission} from 'data/reviews/reviewSelectors';
import {cancelReview} from 'data/reviews/reviewThunks';
import {selectVideo} from 'data/videos/videoSelectors';
import {useState} from 'react';
import {useServices} from 'services/ServicesContext';

/** A review that has not reached the server yet. */
export function SubmissionCard({entry}: {entry: QueuedSubmission}) {
  const {id, videoId, title, coach} = entry.operation;
  const dispatch = useAppDispatch();
  const {fileStore} = useServices();
  const thumbnailPath = useAppSelector(
    state => selectVideo(state, videoId)?.thumbnailPath,
  );
  const [isConfirmingCancel, setIsConfirmingCancel] = useState(false);
  return (
    <>
      <ReviewCardLayout
        title={title}
        thumbnailUri={thumbnailPath && fileStore.getUri(thumbnailPath)}
        person={coach}
        date={entry.queuedAt}
        footer={<QueueEntryStatus entry={entry} />}
        onPress={() => setIsConfirmingCancel(true)}
      />
      <CancelReviewSheet
        isVisible={isConfirmingCancel}
        isCoach={false}
        otherNickname={coach.nickname}
        onConfirm={() => dispatch(cancelReview(id))}
        onClose={() => setIsConfirmingCancel(false)}
      />
    </>
  );
}
