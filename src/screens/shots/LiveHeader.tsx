import {Button} from 'components/Button';
import {Chip} from 'components/Chip';
import {NoticeCard} from 'components/NoticeCard';
import {ShotDetails} from 'components/ShotDetails';
import {Text} from 'components/Text';
import {describeStatus} from 'hooks/monitor/describeMonitor';
import {t} from 'i18n';
import {formatClub} from 'i18n/formatShots';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useWindowDimensions, View} from 'react-native';
import {styles} from './styles';
import type {ShotsViewModel} from './useShotsViewModel';

/** Below this width the chips share a line only without the device's name. */
const MIN_DEVICE_NAME_WIDTH = 360;

export function LiveHeader({viewModel}: {viewModel: ShotsViewModel}) {
  const {device, status, notice, params, session} = viewModel;
  const {label: statusLabel, tone} = describeStatus(status);
  const club = formatClub(params.club);
  const {width, fontScale} = useWindowDimensions();
  const monitorLabel = device
    ? t('shots.status.chip', {device: device.name, status: statusLabel})
    : t('shots.live.pair');
  const isLabelShortened =
    device !== null && width / fontScale < MIN_DEVICE_NAME_WIDTH;
  return (
    <View style={styles.header}>
      <View style={styles.chips}>
        <Chip
          variant="menu"
          icon={Bluetooth}
          iconTone={tone}
          label={isLabelShortened ? statusLabel : monitorLabel}
          accessibilityLabel={monitorLabel}
          onPress={viewModel.openMonitor}
        />
        <Chip
          variant="menu"
          label={club}
          accessibilityLabel={t('shots.clubWithValue', {club})}
          trailingIcon={ChevronDown}
          onPress={() => viewModel.setVisibleSheet('club')}
        />
      </View>
      {notice && <NoticeCard {...notice} />}
      <ShotDetails
        shot={viewModel.lastShot}
        earlierShots={viewModel.earlierShots}
        targetDistanceM={params.targetDistanceM}
      />
      <View style={styles.sessionRow}>
        <Text role="heading" variant="subheading" style={styles.sessionTitle}>
          {t('shots.live.thisSession')}
          {session && (
            <Text variant="captionStrong" tone="muted">
              {` · ${t('shots.shotCount', {count: session.shots.length})}`}
            </Text>
          )}
        </Text>
        {session && (
          <Button
            variant="tinted"
            size="compact"
            label={t('shots.live.save')}
            onPress={viewModel.saveSession}
          />
        )}
      </View>
      {!session && (
        <Text tone="muted">
          {t(
            status.phase === 'connected'
              ? 'shots.live.firstShotHint'
              : 'shots.live.connectHint',
          )}
        </Text>
      )}
    </View>
  );
}
