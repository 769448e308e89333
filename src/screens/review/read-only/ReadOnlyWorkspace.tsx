import {Button} from 'components/Button';
import {CancelReviewSheet} from 'components/CancelReviewSheet';
import {Text} from 'components/Text';
import type {Review} from 'data/api/reviewsApi';
import type {VideoFile} from 'features/media/videoFile';
import {t} from 'i18n';
import {ReviewWorkspace} from '../ReviewWorkspace';
import {useReviewCancellation} from '../useReviewCancellation';
import type {ReviewRole} from '../useReviewViewModel';
import {WalkthroughCard} from '../walkthrough/WalkthroughCard';
import {MarkedFrames} from './MarkedFrames';
import {useReadOnlyViewModel} from './useReadOnlyViewModel';

type Props = {review: Review; role: ReviewRole; video: VideoFile};

/** A closed review, or a pending one as its learner sees it. */
export function ReadOnlyWorkspace({review, role, video}: Props) {
  const viewModel = useReadOnlyViewModel(review, video);
  const cancellation = useReviewCancellation(review, false);
  const {player, replay} = viewModel;
  const canChangeVisibility =
    role === 'learner' && review.state !== 'cancelled';
  return (
    <ReviewWorkspace
      review={review}
      role={role}
      video={video}
      player={player}
      editor={viewModel.editor}
      voiceActivity={replay.isRunning ? 'replaying' : 'none'}
      menuActions={canChangeVisibility ? [viewModel.visibilityAction] : []}>
      {review.audioUrl ? (
        <WalkthroughCard
          title={t('reviews.walkthrough.coachTitle')}
          playback={replay.playback}
          isRunning={replay.isRunning}
          durationMs={review.audioDurationMs ?? 0}
          waveform={viewModel.waveform}
        />
      ) : null}
      {review.coachComment ? (
        <Text selectable>{review.coachComment}</Text>
      ) : null}
      {review.coachAnnotations.length > 0 && (
        <MarkedFrames
          video={video}
          player={player}
          drawings={review.coachAnnotations}
          onSelect={viewModel.showMarkedFrame}
        />
      )}
      {review.note ? (
        <Text variant="detail" tone="muted">
          {t('reviews.quotedNote', {note: review.note})}
        </Text>
      ) : null}
      {review.state === 'pending' && (
        <Button
          variant="secondary"
          label={cancellation.action.label}
          onPress={cancellation.action.onPress}
        />
      )}
      <CancelReviewSheet {...cancellation.sheetProps} />
    </ReviewWorkspace>
  );
}
