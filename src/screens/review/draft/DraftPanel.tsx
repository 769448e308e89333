import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {IconButton} from 'components/IconButton';
import {PermissionSheet} from 'components/PermissionSheet';
import {Text} from 'components/Text';
import type {Review} from 'data/api/reviewsApi';
import {t} from 'i18n';
import Mic from 'lucide-react-native/icons/mic';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {View} from 'react-native';
import {styles} from '../styles';
import {WalkthroughCard} from '../walkthrough/WalkthroughCard';
import {FeedbackSheet} from './FeedbackSheet';
import type {DraftViewModel} from './useDraftViewModel';

export function DraftPanel({
  review,
  viewModel,
}: {
  review: Review;
  viewModel: DraftViewModel;
}) {
  const {draft, recorder, replay} = viewModel;
  const [openSheet, setOpenSheet] = useState<
    'feedback' | 'deleteRecording' | null
  >(null);
  const closeSheet = () => setOpenSheet(null);
  const showSheet = (sheet: typeof openSheet) => {
    replay.playback.pause();
    viewModel.player.pause();
    setOpenSheet(sheet);
  };

  return (
    <>
      {review.note && !draft.recording ? (
        <Text variant="detail" tone="muted" numberOfLines={2}>
          {t('reviews.quotedNote', {note: review.note})}
        </Text>
      ) : null}
      {draft.recording && (
        <WalkthroughCard
          title={t('reviews.walkthrough.draftTitle')}
          playback={replay.playback}
          isRunning={replay.isRunning}
          durationMs={draft.recording.durationMs}
          waveform={viewModel.waveform}
          trailing={
            <IconButton
              icon={Trash}
              tone="muted"
              label={t('reviews.walkthrough.delete')}
              onPress={() => showSheet('deleteRecording')}
            />
          }
        />
      )}
      <View style={styles.buttonRow}>
        {!draft.recording && (
          <View style={styles.buttonCell}>
            <Button
              variant="secondary"
              icon={Mic}
              label={t('reviews.walkthrough.record')}
              isLoading={recorder.status === 'busy'}
              onPress={() => recorder.startRecording(draft.drawings)}
            />
          </View>
        )}
        <View style={styles.buttonCell}>
          <Button
            label={t('reviews.feedback.open')}
            isDisabled={recorder.status === 'busy'}
            onPress={() => showSheet('feedback')}
          />
        </View>
      </View>
      <FeedbackSheet
        isVisible={openSheet === 'feedback'}
        review={review}
        viewModel={viewModel}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === 'deleteRecording'}
        title={t('reviews.walkthrough.deleteTitle')}
        message={t('reviews.walkthrough.deleteMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={viewModel.deleteRecording}
        onClose={closeSheet}
      />
      <PermissionSheet
        name="microphone"
        isVisible={recorder.status === 'denied'}
        onClose={recorder.dismissDenial}
      />
    </>
  );
}
