import {EmptyState} from 'components/EmptyState';
import {PagedList} from 'components/PagedList';
import {ReviewCard} from 'components/ReviewCard';
import {ReviewListSkeleton} from 'components/ReviewCard/ReviewListSkeleton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {getPageItems} from 'data/api/api';
import {useListReviewsInfiniteQuery} from 'data/api/reviewsApi';
import {t} from 'i18n';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import {useRouteParams} from 'navigation/hooks';

export function StudentScreen() {
  const {learnerId, nickname} = useRouteParams<'Student'>();
  const query = useListReviewsInfiniteQuery({learnerId});
  return (
    <Screen
      header={
        <ScreenHeader
          title={nickname}
          subtitle={t('coaching.students.reviewsSubtitle')}
        />
      }>
      <PagedList
        query={query}
        items={getPageItems(query.currentData)}
        keyExtractor={review => review.id}
        renderItem={({item}) => <ReviewCard review={item} />}
        skeleton={<ReviewListSkeleton />}
        emptyState={
          <EmptyState
            isInline
            icon={MessageSquareText}
            title={t('coaching.students.noReviewsTitle')}
            message={t('coaching.students.noReviewsMessage', {name: nickname})}
          />
        }
      />
    </Screen>
  );
}
