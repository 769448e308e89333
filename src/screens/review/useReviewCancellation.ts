import type {SheetAction} from 'components/ActionSheet';
import type {Review} from 'data/api/reviewsApi';
import {useAppDispatch} from 'data/hooks';
import {cancelReview} from 'data/reviews/reviewThunks';
import {t} from 'i18n';
import Ban from 'lucide-react-native/icons/ban';
import {useStackNavigation} from 'navigation/hooks';
import {useState} from 'react';

/** The learner's Cancel or the coach's Decline: its action, and the props of its CancelReviewSheet. */
export function useReviewCancellation(review: Review, isCoach: boolean) {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();
  const [isVisible, setIsVisible] = useState(false);

  const action: SheetAction = {
    label: t(isCoach ? 'reviews.decline' : 'reviews.cancelReview'),
    icon: Ban,
    isDestructive: true,
    onPress: () => setIsVisible(true),
  };
  const sheetProps = {
    isVisible,
    isCoach,
    otherNickname: isCoach ? review.learner.nickname : review.coach.nickname,
    onClose: () => setIsVisible(false),
    onConfirm() {
      dispatch(cancelReview(review.id));
      navigation.goBack();
    },
  };
  return {action, sheetProps};
}
