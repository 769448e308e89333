import {Card} from 'components/Card';
import {Icon} from 'components/Icon';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {describeStatus} from 'hooks/monitor/describeMonitor';
import {t} from 'i18n';
import BatteryMedium from 'lucide-react-native/icons/battery-medium';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import {View} from 'react-native';
import type {MonitorStatus} from 'services/monitor-link/MonitorLink';
import {styles} from './styles';

type Props = {name: string; status: MonitorStatus};

export function MonitorStatusCard({name, status}: Props) {
  const isConnected = status.phase === 'connected';
  const percent = isConnected ? status.batteryPercent : null;
  return (
    <Card variant={isConnected ? 'highlighted' : 'plain'}>
      <View role="status" style={styles.status}>
        <StatusBadge icon={Bluetooth} {...describeStatus(status)} />
        <Text variant="heading">{name}</Text>
        {percent !== null && (
          <View style={styles.battery}>
            <Icon icon={BatteryMedium} size={18} tone="muted" />
            <Text variant="detail" tone="muted">
              {t('shots.pairing.battery', {percent})}
            </Text>
          </View>
        )}
      </View>
    </Card>
  );
}
