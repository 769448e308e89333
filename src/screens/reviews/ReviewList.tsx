import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {PagedList} from 'components/PagedList';
import {ReviewCard} from 'components/ReviewCard';
import {ReviewListSkeleton} from 'components/ReviewCard/ReviewListSkeleton';
import {SegmentedControl} from 'components/SegmentedControl';
import {Text} from 'components/Text';
import type {ReviewSummary} from 'data/api/reviewsApi';
import type {Schemas} from 'data/api/types';
import type {QueuedSubmission} from 'data/reviews/reviewSelectors';
import {MAX_PENDING_REVIEWS} from 'features/reviews/reviewRules';
import {t} from 'i18n';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Send from 'lucide-react-native/icons/send';
import {View} from 'react-native';
import {styles} from './styles';
import {SubmissionCard} from './SubmissionCard';
import {useReviewsViewModel} from './useReviewsViewModel';

type Row = QueuedSubmission | ReviewSummary;

const getRowKey = (row: Row) => ('operation' in row ? row.key : row.id);

const renderRow = ({item}: {item: Row}) =>
  'operation' in item ? (
    <SubmissionCard key={item.key} entry={item} />
  ) : (
    <ReviewCard review={item} />
  );

export function ReviewList({
  userId,
  role,
}: {
  userId: string;
  role: Schemas['Role'];
}) {
  const viewModel = useReviewsViewModel(userId);
  const {state, pendingCount} = viewModel;
  const rows = [...viewModel.submissions, ...viewModel.reviews];
  const canSubmit = role === 'learner' && state === 'pending';
  const submitAction = {
    label: t('reviews.sendSwing'),
    icon: Send,
    onPress: viewModel.startSubmission,
  };
  const pendingLabel =
    pendingCount > 0
      ? t('reviews.pendingWithCount', {count: pendingCount})
      : t('reviews.tabs.pending');

  const footer = (
    <View style={styles.footer}>
      <Text variant="caption" tone="muted" isCentered>
        {t('reviews.pendingUsed', {
          count: pendingCount,
          limit: MAX_PENDING_REVIEWS,
        })}
      </Text>
      <Button {...submitAction} />
    </View>
  );

  return (
    <>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('reviews.tabsLabel')}
          value={state}
          onChange={viewModel.selectState}
          options={[
            {value: 'pending', label: pendingLabel},
            {value: 'reviewed', label: t('reviews.tabs.reviewed')},
            {value: 'cancelled', label: t('reviews.tabs.cancelled')},
          ]}
        />
      </View>
      <PagedList
        key={state}
        query={viewModel.query}
        items={rows}
        keyExtractor={getRowKey}
        renderItem={renderRow}
        skeleton={<ReviewListSkeleton />}
        footer={canSubmit && rows.length > 0 ? footer : null}
        emptyState={
          <EmptyState
            isInline
            icon={MessageSquareText}
            title={t(`reviews.emptyTitles.${state}`)}
            message={t(`reviews.empty.${role}.${state}`)}
            action={canSubmit ? submitAction : undefined}
          />
        }
      />
    </>
  );
}
