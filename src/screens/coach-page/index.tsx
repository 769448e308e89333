import {EmptyState} from 'components/EmptyState';
import {PagedVideoGrid} from 'components/PagedVideoGrid';
import {PublicVideoActions} from 'components/PublicVideoActions';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {VideoCard} from 'components/VideoCard';
import {t} from 'i18n';
import Film from 'lucide-react-native/icons/film';
import Lock from 'lucide-react-native/icons/lock';
import {CoachSummary} from './CoachSummary';
import {useCoachPageViewModel} from './useCoachPageViewModel';

export function CoachPageScreen() {
  const viewModel = useCoachPageViewModel();
  const header = <ScreenHeader title={t('coaching.coachPage.title')} />;

  if (viewModel.isPrivate) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={Lock}
          title={t('coaching.coachPage.privateTitle')}
          message={t('coaching.coachPage.privateMessage')}
          action={{
            label: t('coaching.coachPage.goBack'),
            onPress: viewModel.goBack,
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <PagedVideoGrid
        query={viewModel.query}
        items={viewModel.items}
        header={
          viewModel.coach && (
            <CoachSummary coach={viewModel.coach} viewModel={viewModel} />
          )
        }
        renderCard={item => (
          <VideoCard
            title={item.title}
            subtitle={t(`coaching.coachPage.${item.kind}`)}
            thumbnailUri={item.thumbUrl}
            durationMs={item.durationMs}
            onPress={() => viewModel.openItem(item)}
            onMorePress={() => viewModel.openItemMenu(item)}
          />
        )}
        emptyState={
          <EmptyState
            isInline
            icon={Film}
            title={t('coaching.coachPage.emptyTitle')}
            message={t('coaching.coachPage.emptyMessage')}
          />
        }
      />
      <PublicVideoActions menu={viewModel.menu} />
    </Screen>
  );
}
