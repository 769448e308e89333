import {EmptyState} from 'components/EmptyState';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {PlayableVideoStatus} from 'components/PlayableVideoStatus';
import {t} from 'i18n';
import Ban from 'lucide-react-native/icons/ban';
import {ReviewVideo} from './ReviewVideo';
import {useReviewViewModel} from './useReviewViewModel';

export function ReviewScreen() {
  const {
    review,
    role,
    isUnavailable,
    error,
    retry,
    goBack,
    openCancelledReviews,
  } = useReviewViewModel();

  if (review?.videoUrl) {
    return <ReviewVideo key={review.id} review={review} role={role} />;
  }
  if (isUnavailable) {
    return (
      <Screen
        variant="fullScreen"
        header={<ScreenHeader title={t('reviews.review')} />}>
        <EmptyState
          icon={Ban}
          title={t('reviews.unavailableTitle')}
          message={t('reviews.unavailableMessage')}
          action={{label: t('common.back'), onPress: goBack}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      variant="fullScreen"
      header={<ScreenHeader title={review?.title ?? t('reviews.review')} />}>
      {review ? (
        <EmptyState
          icon={Ban}
          title={t('reviews.closedTitle')}
          message={t(
            `reviews.closedMessages.${review.closeReason ?? 'cancelled'}`,
            {
              name: review.learner.nickname,
            },
          )}
          action={{
            label: t('reviews.backToReviews'),
            onPress: openCancelledReviews,
          }}
        />
      ) : (
        <PlayableVideoStatus
          playable={
            error ? {status: 'error', error, retry} : {status: 'loading'}
          }
        />
      )}
    </Screen>
  );
}
