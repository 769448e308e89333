import {ConfirmSheet} from 'components/ConfirmSheet';
import {t} from 'i18n';

type Props = {
  isVisible: boolean;
  /** A coach declines; a learner cancels. */
  isCoach: boolean;
  otherNickname: string;
  onConfirm: () => void;
  onClose: () => void;
};

export function CancelReviewSheet({
  isCoach,
  otherNickname,
  ...sheetProps
}: Props) {
  return (
    <ConfirmSheet
      title={t(isCoach ? 'reviews.declineTitle' : 'reviews.cancelTitle')}
      message={t(isCoach ? 'reviews.declineMessage' : 'reviews.cancelMessage', {
        name: otherNickname,
      })}
      confirmLabel={t(isCoach ? 'reviews.decline' : 'reviews.cancelReview')}
      cancelLabel={t('reviews.keepReview')}
      {...sheetProps}
    />
  );
}
