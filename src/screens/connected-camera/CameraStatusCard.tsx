import {Card} from 'components/Card';
import {StatusBadge} from 'components/StatusBadge';
import {Text} from 'components/Text';
import {formatCameraAddress} from 'features/connected-camera/cameraAddress';
import {t} from 'i18n';
import {describeCameraStatus} from 'i18n/describeCameraStatus';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Loader from 'lucide-react-native/icons/loader';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {View} from 'react-native';
import type {CameraStatus} from 'services/camera-link/CameraLink';
import {styles} from './styles';

const badges = {
  disconnected: {icon: WifiOff, tone: 'muted'},
  connecting: {icon: Loader, tone: 'info'},
  live: {icon: Wifi, tone: 'success'},
  error: {icon: CircleAlert, tone: 'brand'},
} as const;

export function CameraStatusCard({status}: {status: CameraStatus}) {
  return (
    <Card variant={status.state === 'live' ? 'highlighted' : 'plain'}>
      <View role="status" style={styles.status}>
        <StatusBadge
          label={describeCameraStatus(status)}
          {...badges[status.state]}
        />
        {status.state === 'live' && (
          <>
            <Text variant="heading">{status.camera.model}</Text>
            <Text variant="detail" tone="muted">
              {formatCameraAddress(status.camera.address)}
            </Text>
          </>
        )}
        {status.state === 'error' && (
          <Text variant="detail">
            {t(`capture.camera.errors.${status.code}`)}
          </Text>
        )}
      </View>
    </Card>
  );
}
