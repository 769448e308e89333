import {Button} from 'components/Button';
import {ConfirmSheet} from 'components/ConfirmSheet';
import {ListRow} from 'components/ListRow';
import {NoticeCard} from 'components/NoticeCard';
import {Section} from 'components/Section';
import {useAppDispatch} from 'data/hooks';
import {forgetMonitor} from 'data/monitor/connectionThunks';
import {describeStatus} from 'hooks/monitor/describeMonitor';
import {useMonitorConnection} from 'hooks/monitor/useMonitorConnection';
import {t} from 'i18n';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import {useState} from 'react';
import type {MonitorDevice} from 'services/monitor-link/MonitorLink';

export function PairedMonitor({device}: {device: MonitorDevice}) {
  const dispatch = useAppDispatch();
  const {status, notice, isDisconnected, reconnect} = useMonitorConnection();
  const [isConfirming, setIsConfirming] = useState(false);
  const percent = status.phase === 'connected' ? status.batteryPercent : null;
  return (
    <>
      {notice && <NoticeCard {...notice} />}
      <Section title={device.name}>
        <ListRow
          icon={Bluetooth}
          title={t('shots.pairing.status')}
          value={describeStatus(status).label}
        />
        <ListRow
          icon={BatteryMedium}
          title={t('shots.pairing.battery')}
          value={
            percent === null
              ? t('shots.missingValue')
              : t('shots.pairing.batteryPercent', {percent})
          }
        />
      </Section>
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
    </>
  );
}
