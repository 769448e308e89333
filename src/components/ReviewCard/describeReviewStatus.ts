import type {StatusBadgeProps} from 'components/StatusBadge';
import type {ReviewSummary} from 'data/api/reviewsApi';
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
