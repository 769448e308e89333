import {FlashList} from '@shopify/flash-list';
import {ClubCarries} from 'components/ClubCarries';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {NoticeCard} from 'components/NoticeCard';
import {Screen} from 'components/Screen';
import {ScreenHeader} from 'components/ScreenHeader';
import {SegmentedControl} from 'components/SegmentedControl';
import {t} from 'i18n';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import SearchX from 'lucide-react-native/icons/search-x';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {HistoryFilters} from './HistoryFilters';
import {SessionCard} from './SessionCard';
import {styles} from './styles';
import {
  useShotHistoryViewModel,
  type HistoryView,
} from './useShotHistoryViewModel';

const VIEWS: HistoryView[] = ['sessions', 'clubs'];

export function ShotHistoryScreen() {
  const viewModel = useShotHistoryViewModel();
  const {allSessions, sessions, view, isVisitor} = viewModel;
  const signInAction = {
    label: t('common.signIn'),
    onPress: viewModel.openSignIn,
  };

  if (allSessions.length === 0) {
    return (
      <Screen header={<ScreenHeader title={t('shots.history.title')} />}>
        <EmptyState
          icon={History}
          title={t('shots.history.emptyTitle')}
          message={t('shots.history.emptyMessage')}
          action={{
            label: t('shots.history.emptyAction'),
            onPress: viewModel.openShots,
          }}
          secondaryAction={isVisitor ? signInAction : undefined}
        />
      </Screen>
    );
  }

  function renderWithoutRows(): ReactElement {
    if (sessions.length === 0) {
      return (
        <EmptyState
          isInline
          icon={SearchX}
          title={t('shots.history.noMatchTitle')}
          message={t('shots.history.noMatchMessage')}
          action={{
            label: t('shots.history.clearFilters'),
            onPress: viewModel.clearFilter,
          }}
        />
      );
    }
    return <ClubCarries statistics={viewModel.clubStatistics} />;
  }

  const exportButton = (
    <IconButton
      icon={Share}
      label={t('shots.history.export')}
      isDisabled={!viewModel.canExport}
      onPress={viewModel.exportShots}
    />
  );
  const signInNotice = (
    <View style={styles.cardSpacing}>
      <NoticeCard
        tone="info"
        icon={Smartphone}
        title={t('shots.history.signInTitle')}
        message={t('shots.history.signInMessage')}
        action={signInAction}
      />
    </View>
  );

  return (
    <Screen
      header={
        <ScreenHeader title={t('shots.history.title')} actions={exportButton} />
      }>
      <View style={styles.controls}>
        <SegmentedControl
          label={t('shots.history.view')}
          options={VIEWS.map(value => ({
            value,
            label: t(`shots.history.${value}`),
          }))}
          value={view}
          onChange={viewModel.setView}
        />
        <HistoryFilters
          sessions={allSessions}
          filter={viewModel.filter}
          onChange={viewModel.setFilter}
        />
      </View>
      <FlashList
        data={view === 'sessions' ? sessions : []}
        keyExtractor={session => session.id}
        renderItem={({item}) => (
          <SessionCard
            session={item}
            onPress={() => viewModel.openSession(item.id)}
          />
        )}
        ListHeaderComponent={
          isVisitor && view === 'sessions' && sessions.length > 0
            ? signInNotice
            : null
        }
        ListEmptyComponent={renderWithoutRows()}
        maintainVisibleContentPosition={{disabled: true}}
        contentContainerStyle={styles.list}
        {...(isVisitor ? {} : viewModel.refreshProps)}
      />
    </Screen>
  );
}
