import {Avatar} from 'components/Avatar';
import {CoachSearchSheet} from 'components/CoachSearchSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {ListRow} from 'components/ListRow';
import {PagedList} from 'components/PagedList';
import {RowListSkeleton} from 'components/RowListSkeleton';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import type {CoachLink} from 'data/api/coachLinksApi';
import {t} from 'i18n';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import Search from 'lucide-react-native/icons/search';
import UserMinus from 'lucide-react-native/icons/user-minus';
import {useMyCoachViewModel} from './useMyCoachViewModel';

const getRemovalLabel = (link: CoachLink | undefined) =>
  t(
    link?.state === 'requested'
      ? 'coaching.myCoach.withdraw'
      : 'coaching.myCoach.remove',
  );

export function MyCoachScreen() {
  const viewModel = useMyCoachViewModel();
  const {removal} = viewModel;
  const searchAction = {
    label: t('reviews.submit.findCoach'),
    icon: Search,
    onPress: viewModel.openSearch,
  };

  const renderLink = ({item: link}: {item: CoachLink}) => (
    <ListRow
      title={link.coach.nickname}
      detail={
        link.state === 'requested'
          ? t('coaching.myCoach.waiting')
          : t('reviews.submit.yearsCoaching', {
              count: link.coach.yearsCoaching ?? 0,
            })
      }
      leading={
        <Avatar
          size="medium"
          nickname={link.coach.nickname}
          imageUrl={link.coach.avatarUrl}
        />
      }
      trailing={
        <IconButton
          icon={UserMinus}
          tone="muted"
          label={getRemovalLabel(link)}
          onPress={() => removal.open(link)}
        />
      }
      onPress={() => viewModel.openCoachPage(link.coach)}
    />
  );

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('coaching.myCoach.title')}
          actions={<IconButton variant="card" {...searchAction} />}
        />
      }>
      <PagedList
        query={viewModel.query}
        items={viewModel.links}
        keyExtractor={link => link.id}
        renderItem={renderLink}
        skeleton={<RowListSkeleton />}
        emptyState={
          <EmptyState
            isInline
            icon={GraduationCap}
            title={t('coaching.myCoach.emptyTitle')}
            message={t('coaching.myCoach.emptyMessage')}
            action={searchAction}
          />
        }
      />
      <CoachSearchSheet
        isVisible={viewModel.isSearching}
        onPick={viewModel.openCoachPage}
        onClose={viewModel.closeSearch}
      />
      <ConfirmSheet
        isVisible={removal.isVisible}
        title={t('coaching.myCoach.removeTitle', {
          name: removal.target?.coach.nickname ?? '',
        })}
        message={t('coaching.myCoach.removeMessage')}
        confirmLabel={getRemovalLabel(removal.target)}
        onConfirm={viewModel.confirmRemoval}
        onClose={removal.close}
      />
    </Screen>
  );
}
