import {Button} from 'components/Button';
import {ClubSheet} from 'components/ClubSheet';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {EmptyState} from 'components/EmptyState';
import {IconButton} from 'components/IconButton';
import {Screen} from 'components/Screen';
import {ShotList} from 'components/ShotList';
import {TabHeader} from 'components/TabHeader';
import {t} from 'i18n';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Gauge from 'lucide-react-native/icons/gauge';
import History from 'lucide-react-native/icons/rotate-ccw-clock';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import {View} from 'react-native';
import {LiveHeader} from './LiveHeader';
import {styles} from './styles';
import {useShotsViewModel} from './useShotsViewModel';

export function ShotsScreen() {
  const viewModel = useShotsViewModel();
  const {device, session, visibleSheet, setVisibleSheet} = viewModel;
  const closeSheet = () => setVisibleSheet(null);

  const headerActions = (
    <>
      <IconButton
        variant="card"
        icon={History}
        label={t('shots.live.history')}
        onPress={viewModel.openHistory}
      />
      <IconButton
        variant="card"
        icon={SlidersHorizontal}
        label={t('shots.live.settings')}
        onPress={viewModel.openSettings}
      />
    </>
  );
  const footer = session && (
    <View style={styles.footer}>
      <Button
        variant="text"
        label={t('shots.live.discard')}
        onPress={() => setVisibleSheet('discard')}
      />
    </View>
  );

  return (
    <Screen
      variant="tab"
      header={<TabHeader title={t('shots.title')} actions={headerActions} />}>
      {device || session ? (
        <ShotList
          session={session}
          header={<LiveHeader viewModel={viewModel} />}
          footer={footer}
        />
      ) : (
        <EmptyState
          icon={Gauge}
          title={t('shots.live.emptyTitle')}
          message={t('shots.live.emptyMessage')}
          action={{
            label: t('shots.live.pair'),
            icon: Bluetooth,
            onPress: viewModel.openMonitor,
          }}
          secondaryAction={
            viewModel.hasHistory
              ? {
                  label: t('shots.live.viewHistory'),
                  onPress: viewModel.openHistory,
                }
              : undefined
          }
        />
      )}
      <ClubSheet
        isVisible={visibleSheet === 'club'}
        selectedClub={viewModel.params.club}
        onSelect={viewModel.selectClub}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={visibleSheet === 'discard'}
        title={t('shots.live.discardTitle')}
        message={t('shots.live.discardMessage', {
          count: session?.shots.length ?? 0,
        })}
        confirmLabel={t('shots.live.discard')}
        onConfirm={viewModel.discardSession}
        onClose={closeSheet}
      />
    </Screen>
  );
}
