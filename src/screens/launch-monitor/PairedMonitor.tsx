import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {NoticeCard} from 'components/NoticeCard';
import {useAppDispatch} from 'data/hooks';
import {forgetMonitor} from 'data/monitor/connectionThunks';
import {useMonitorConnection} from 'hooks/monitor/useMonitorConnection';
import {t} from 'i18n';
import {useState} from 'react';
import {ScrollView} from 'react-native';
import type {MonitorDevice} from 'services/monitor-link/MonitorLink';
import {MonitorStatusCard} from './MonitorStatusCard';
import {styles} from './styles';

export function PairedMonitor({device}: {device: MonitorDevice}) {
  const dispatch = useAppDispatch();
  const {status, notice, isDisconnected, reconnect} = useMonitorConnection();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {notice && <NoticeCard {...notice} />}
      <MonitorStatusCard name={device.name} status={status} />
      {isDisconnected && !notice && (
        <Button label={t('shots.pairing.reconnect')} onPress={reconnect} />
      )}
      <Button
        variant="text"
        label={t('shots.pairing.forget')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isVisible={isConfirming}
        title={t('shots.pairing.forgetTitle', {device: device.name})}
        message={t('shots.pairing.forgetMessage')}
        confirmLabel={t('shots.pairing.forgetConfirm')}
        onConfirm={() => dispatch(forgetMonitor())}
        onClose={() => setIsConfirming(false)}
      />
    </ScrollView>
  );
}
