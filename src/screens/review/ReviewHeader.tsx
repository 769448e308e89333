import {ActionSheet, type SheetAction} from 'components/ActionSheet';
import {IconButton} from 'components/IconButton';
import {describeReviewStatus} from 'components/ReviewCard/describeReviewStatus';
import {ScreenHeader} from 'components/ScreenHeader';
import {useIsHeaderNarrow} from 'components/WorkspaceLayout/useIsHeaderNarrow';
import type {Review} from 'data/api/reviewsApi';
import {t} from 'i18n';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Share from 'lucide-react-native/icons/share';
import {useState} from 'react';
import type {ReviewRole} from './useReviewViewModel';

type Props = {
  review: Review;
  role: ReviewRole;
  menuActions: SheetAction[];
  onShare: () => void;
};

export function ReviewHeader({review, role, menuActions, onShare}: Props) {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const status = describeReviewStatus(review, role === 'coach');
  const otherParty = role === 'coach' ? review.learner : review.coach;
  const isNarrow = useIsHeaderNarrow();
  const statusText = isNarrow
    ? status.label
    : `${status.label} · ${otherParty.nickname}`;
  const subtitle =
    review.state === 'reviewed' && role !== 'coach'
      ? t('reviews.status.reviewedBy', {name: review.coach.nickname})
      : statusText;
  return (
    <>
      <ScreenHeader
        title={review.title}
        subtitle={subtitle}
        subtitleIcon={status.icon}
        subtitleIconTone={status.tone}
        actions={
          <>
            <IconButton
              icon={Share}
              label={t('common.share')}
              onPress={onShare}
            />
            <IconButton
              icon={Ellipsis}
              label={t('common.more')}
              onPress={() => setIsMenuOpen(true)}
            />
          </>
        }
      />
      <ActionSheet
        isVisible={isMenuOpen}
        title={review.title}
        actions={menuActions}
        onClose={() => setIsMenuOpen(false)}
      />
    </>
  );
}
