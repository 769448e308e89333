import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SwitchRow} from 'components/SwitchRow';
import {TextField} from 'components/TextField';
import {
  MAX_NOTE_LENGTH,
  MAX_PENDING_REVIEWS,
} from 'features/reviews/reviewRules';
import {t} from 'i18n';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Scissors from 'lucide-react-native/icons/scissors';
import Send from 'lucide-react-native/icons/send';
import {CoachSection} from './CoachSection';
import {useSubmitReviewViewModel} from './useSubmitReviewViewModel';
import {VideoSection} from './VideoSection';

export function SubmissionForm() {
  const viewModel = useSubmitReviewViewModel();
  const isTooLong = viewModel.problem === 'video_too_long';
  const header = (
    <>
      <ScreenHeader title={t('reviews.submit.title')} />
      <ConfirmSheet
        title={t('reviews.submit.discardTitle')}
        message={t('reviews.submit.discardMessage')}
        confirmLabel={t('common.leave')}
        cancelLabel={t('common.keepEditing')}
        {...viewModel.leaveConfirmation}
      />
    </>
  );

  if (viewModel.problem === 'pending_review_limit_reached') {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Hourglass}
          title={t('reviews.submit.limitTitle', {count: MAX_PENDING_REVIEWS})}
          message={t('reviews.submit.limitMessage')}
          action={{
            label: t('reviews.submit.seePending'),
            onPress: viewModel.openPendingReviews,
          }}
        />
      </Screen>
    );
  }

  const footer = isTooLong ? (
    <Button
      icon={Scissors}
      label={t('reviews.submit.clipVideo')}
      onPress={viewModel.clipVideo}
    />
  ) : (
    <Button
      icon={Send}
      label={t('reviews.submit.send')}
      isLoading={viewModel.isSubmitting}
      onPress={viewModel.sendReview}
    />
  );
  return (
    <Screen isScrollable header={header} footer={footer}>
      <VideoSection
        video={viewModel.video}
        isTooLong={isTooLong}
        isErrorVisible={viewModel.areErrorsVisible}
        onSelect={viewModel.selectVideo}
      />
      <CoachSection
        choice={viewModel.coachChoice}
        isErrorVisible={viewModel.areErrorsVisible}
      />
      <TextField
        multiline
        label={t('reviews.submit.note')}
        placeholder={t('reviews.submit.notePlaceholder')}
        value={viewModel.note}
        maxCharacterCount={MAX_NOTE_LENGTH}
        errorMessage={
          viewModel.isNoteTooLong
            ? t('common.tooLong', {count: MAX_NOTE_LENGTH})
            : undefined
        }
        onChangeText={viewModel.setNote}
      />
      <SwitchRow
        title={t('reviews.submit.public')}
        detail={t('reviews.submit.publicDetail')}
        isOn={viewModel.isPublic}
        onChange={viewModel.setIsPublic}
      />
    </Screen>
  );
}
