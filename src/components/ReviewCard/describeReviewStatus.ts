import type {StatusBadgeProps} from 'components/StatusBadge';
import type {ReviewSummary} from 'data/api/reviewsApi';
import type {QueuedClosure} from 'data/reviews/reviewSelectors';
import {t} from 'i18n';
import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';

const closeReasonKeys = {
  learner: {
    cancelled: 'cancelledByYou',
    declined: 'declinedByCoach',
    expired: 'expired',
  },
  coach: {
    cancelled: 'cancelledByLearner',
    declined: 'declinedByYou',
    expired: 'expired',
  },
} as const;

export function describeReviewStatus(
  {state, closeReason}: Pick<ReviewSummary, 'state' | 'closeReason'>,
  isCoach: boolean,
): StatusBadgeProps {
  if (state === 'pending') {
    const label = t(
      isCoach
        ? 'reviews.status.waitingForYou'
        : 'reviews.status.waitingForCoach',
    );
    return {label, icon: Clock, tone: 'warning'};
  }
  if (state === 'reviewed') {
    return {label: t('reviews.status.reviewed'), icon: Check, tone: 'success'};
  }
  const key =
    closeReasonKeys[isCoach ? 'coach' : 'learner'][closeReason ?? 'cancelled'];
  return {label: t(`reviews.status.${key}`), icon: Ban, tone: 'muted'};
}

/** The status of a pending review whose completion or cancellation is queued. */
export function describeClosure(
  {operation}: QueuedClosure,
  isCoach: boolean,
): StatusBadgeProps {
  if (operation.kind === 'completeReview') {
    return {label: t('reviews.status.finishing'), icon: Check, tone: 'muted'};
  }
  const label = t(
    isCoach ? 'reviews.status.declining' : 'reviews.status.cancelling',
  );
  return {label, icon: Ban, tone: 'muted'};
}
