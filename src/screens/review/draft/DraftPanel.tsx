import {Button} from 'components/Button';
import {PermissionSheet} from 'components/PermissionSheet';
import {Text} from 'components/Text';
import type {Review} from 'data/api/reviewsApi';
import {t} from 'i18n';
import Mic from 'lucide-react-native/icons/mic';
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
  const [isFeedbackOpen, setIsFeedbackOpen] = useState(false);
  const openFeedback = () => {
    replay.playback.pause();
    viewModel.player.pause();
    setIsFeedbackOpen(true);
  };

  return (
    <>
      {draft.recording ? (
        <WalkthroughCard
          title={t('reviews.walkthrough.draftTitle')}
          playback={replay.playback}
          isRunning={replay.isRunning}
          durationMs={draft.recording.durationMs}
          waveform={viewModel.waveform}
          trailing={
            <Button
              size="compact"
              label={t('reviews.feedback.openShort')}
              onPress={openFeedback}
            />
          }
        />
      ) : (
        <View style={styles.buttonRow}>
          <View style={styles.buttonCell}>
            <Button
              variant="secondary"
              icon={Mic}
              label={t('reviews.walkthrough.record')}
              isLoading={recorder.status === 'busy'}
              onPress={() => recorder.startRecording(draft.drawings)}
            />
          </View>
          <View style={styles.buttonCell}>
            <Button
              label={t('reviews.feedback.open')}
              isDisabled={recorder.status === 'busy'}
              onPress={openFeedback}
            />
          </View>
        </View>
      )}
      {review.note && !draft.recording ? (
        <Text variant="detail" tone="muted" numberOfLines={2}>
          {t('reviews.quotedNote', {note: review.note})}
        </Text>
      ) : null}
      <FeedbackSheet
        isVisible={isFeedbackOpen}
        review={review}
        viewModel={viewModel}
        onClose={() => setIsFeedbackOpen(false)}
      />
      <PermissionSheet
        name="microphone"
        isVisible={recorder.status === 'denied'}
        onClose={recorder.dismissDenial}
      />
    </>
  );
}
