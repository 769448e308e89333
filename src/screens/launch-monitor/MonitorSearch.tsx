import {Button} from 'components/Button';
import {EmptyState} from 'components/EmptyState';
import {ListRow} from 'components/ListRow';
import {PermissionNotice} from 'components/PermissionNotice';
import {ProgressBar} from 'components/ProgressBar';
import {Section} from 'components/Section';
import {Text} from 'components/Text';
import {describeProblem} from 'hooks/monitor/describeMonitor';
import {t} from 'i18n';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Radar from 'lucide-react-native/icons/radar';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import SearchX from 'lucide-react-native/icons/search-x';
import {ScrollView, View} from 'react-native';
import {styles} from './styles';
import {useMonitorSearchViewModel} from './useMonitorSearchViewModel';

export function MonitorSearch() {
  const {
    devices,
    isSearching,
    problem,
    pairingDeviceId,
    startSearch,
    pairDevice,
  } = useMonitorSearchViewModel();
  const searchAction = {
    label: t('shots.pairing.searchAgain'),
    icon: RotateCw,
    onPress: startSearch,
  };
  const instructions = t('shots.pairing.instructions');
  const progressBar = (
    <ProgressBar label={t('shots.pairing.searching')} tone="info" />
  );

  if (problem === 'permissionDenied') {
    return <PermissionNotice name="bluetooth" />;
  }
  if (problem) {
    return <EmptyState {...describeProblem(problem)} action={searchAction} />;
  }
  if (devices.length === 0) {
    return isSearching ? (
      <>
        <View style={styles.progress}>{progressBar}</View>
        <EmptyState
          icon={BluetoothSearching}
          title={t('shots.pairing.searching')}
          message={instructions}
        />
      </>
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('shots.pairing.nothingFoundTitle')}
        message={instructions}
        action={searchAction}
      />
    );
  }
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {isSearching && progressBar}
      <Section title={t('shots.pairing.nearby')}>
        {devices.map(device => (
          <ListRow
            key={device.id}
            icon={Radar}
            title={device.name}
            detail={
              device.id === pairingDeviceId
                ? t('shots.status.connecting')
                : undefined
            }
            trailing={
              <Button
                size="compact"
                label={t('shots.pairing.pair')}
                isLoading={device.id === pairingDeviceId}
                isDisabled={pairingDeviceId !== null}
                onPress={() => pairDevice(device)}
              />
            }
          />
        ))}
      </Section>
      <Text variant="detail" tone="muted">
        {instructions}
      </Text>
      {!isSearching && pairingDeviceId === null && (
        <Button variant="secondary" {...searchAction} />
      )}
    </ScrollView>
  );
}
