import {EmptyState} from 'components/EmptyState';
import {PagedVideoGrid} from 'components/PagedVideoGrid';
import {PublicVideoActions} from 'components/PublicVideoActions';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {VideoCard} from 'components/VideoCard';
import {t} from 'i18n';
import Film from 'lucide-react-native/icons/film';
import {CoachSummary} from './CoachSummary';
import {useCoachPageViewModel} from './useCoachPageViewModel';

export function CoachPageScreen() {
  const viewModel = useCoachPageViewModel();
  return (
    <Screen header={<ScreenHeader title={t('coaching.coachPage.title')} />}>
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
