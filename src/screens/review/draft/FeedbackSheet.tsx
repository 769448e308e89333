import {Button} from 'components/Button';
import {Sheet} from 'components/Sheet';
import {useDeferredAction} from 'components/Sheet/useDeferredAction';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {TextField} from 'components/TextField';
import type {Review} from 'data/api/reviewsApi';
import {MAX_COMMENT_LENGTH} from 'features/reviews/reviewRules';
import {countCharacters} from 'features/text/countCharacters';
import {t} from 'i18n';
import {formatDuration} from 'i18n/format';
import Check from 'lucide-react-native/icons/check';
import Mic from 'lucide-react-native/icons/mic';
import Pencil from 'lucide-react-native/icons/pencil';
import {View} from 'react-native';
import {styles} from '../styles';
import type {DraftViewModel} from './useDraftViewModel';

type Props = {
  isVisible: boolean;
  review: Review;
  viewModel: DraftViewModel;
  onClose: () => void;
};

export function FeedbackSheet({isVisible, review, viewModel, onClose}: Props) {
  const {comment, drawings, recording} = viewModel.draft;
  const {deferAction, runPendingAction} = useDeferredAction(onClose);
  const isEmpty = comment.trim() === '' && drawings.length === 0 && !recording;
  const isTooLong = countCharacters(comment) > MAX_COMMENT_LENGTH;
  return (
    <Sheet
      isVisible={isVisible}
      title={t('reviews.feedback.title')}
      onClose={onClose}
      onHidden={runPendingAction}>
      {review.note ? (
        <Text variant="detail" tone="muted">
          {t('reviews.feedback.noteFrom', {
            name: review.learner.nickname,
            note: review.note,
          })}
        </Text>
      ) : null}
      <TextField
        multiline
        label={t('reviews.feedback.comment')}
        placeholder={t('reviews.feedback.placeholder')}
        hint={t(
          isEmpty
            ? 'reviews.feedback.required'
            : 'reviews.feedback.finalNotice',
        )}
        value={comment}
        maxCharacterCount={MAX_COMMENT_LENGTH}
        errorMessage={
          isTooLong
            ? t('common.tooLong', {count: MAX_COMMENT_LENGTH})
            : undefined
        }
        onChangeText={viewModel.setComment}
      />
      <View style={styles.badges}>
        {drawings.length > 0 && (
          <StatusBadge
            icon={Pencil}
            tone="success"
            label={t('reviews.markedFrames', {count: drawings.length})}
          />
        )}
        {recording && (
          <StatusBadge
            icon={Mic}
            tone="success"
            label={t('reviews.feedback.hasWalkthrough', {
              duration: formatDuration(recording.durationMs),
            })}
          />
        )}
      </View>
      <Button
        icon={Check}
        label={t('reviews.feedback.markReviewed')}
        isDisabled={isEmpty || isTooLong}
        onPress={() => deferAction(viewModel.sendFeedback)}
      />
      <Button
        variant="secondary"
        label={t('common.keepEditing')}
        onPress={onClose}
      />
    </Sheet>
  );
}
