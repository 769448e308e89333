import {Button} from 'components/Button';
import {CancelReviewSheet} from 'components/CancelReviewSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {QueueEntryStatus} from 'components/QueueEntryStatus';
import type {Review} from 'data/api/reviewsApi';
import type {VideoFile} from 'features/media/videoFile';
import {t} from 'i18n';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {ReviewWorkspace} from '../ReviewWorkspace';
import {useReviewCancellation} from '../useReviewCancellation';
import {RecordingCard} from '../walkthrough/RecordingCard';
import {DraftPanel} from './DraftPanel';
import {useDraftViewModel} from './useDraftViewModel';

/** A pending review as its coach edits it. */
export function DraftWorkspace({
  review,
  video,
}: {
  review: Review;
  video: VideoFile;
}) {
  const viewModel = useDraftViewModel(review.id, video);
  const cancellation = useReviewCancellation(review, true);
  const {closure, recorder, replay} = viewModel;
  const isRecording = recorder.status === 'recording';
  const replayActivity = replay.isRunning ? 'replaying' : 'none';
  const [isDeletingRecording, setIsDeletingRecording] = useState(false);
  const deleteRecordingAction = {
    label: t('reviews.walkthrough.delete'),
    icon: Trash,
    onPress: () => setIsDeletingRecording(true),
  };
  const menuActions = viewModel.draft.recording
    ? [deleteRecordingAction, cancellation.action]
    : [cancellation.action];

  return (
    <ReviewWorkspace
      review={review}
      role="coach"
      video={video}
      player={viewModel.player}
      editor={viewModel.editor}
      voiceActivity={isRecording ? 'recording' : replayActivity}
      menuActions={closure ? [] : menuActions}>
      {closure && <QueueEntryStatus entry={closure} />}
      {closure?.status === 'failed' && (
        <Button
          variant="secondary"
          label={t('common.keepEditing')}
          onPress={viewModel.discardClosure}
        />
      )}
      {isRecording && <RecordingCard recorder={recorder} />}
      {!closure && !isRecording && (
        <DraftPanel review={review} viewModel={viewModel} />
      )}
      <CancelReviewSheet {...cancellation.sheetProps} />
      <ConfirmSheet
        isVisible={isDeletingRecording}
        title={t('reviews.walkthrough.deleteTitle')}
        message={t('reviews.walkthrough.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.deleteRecording}
        onClose={() => setIsDeletingRecording(false)}
      />
    </ReviewWorkspace>
  );
}
