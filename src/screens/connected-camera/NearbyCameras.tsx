import {Button} from 'components/Button';
import {Card} from 'components/Card';
import {ListRow} from 'components/ListRow';
import {Text} from 'components/Text';
import {
  formatCameraAddress,
  type CameraAddress,
} from 'features/connected-camera/cameraAddress';
import type {AsyncValue} from 'hooks/useAsyncValue';
import {t} from 'i18n';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Video from 'lucide-react-native/icons/video';
import {View} from 'react-native';
import type {CameraInfo} from 'services/camera-link/CameraLink';
import {styles} from './styles';

type Props = {
  scan: AsyncValue<CameraInfo[]>;
  isJoining: boolean;
  onJoin(address: CameraAddress): void;
};

export function NearbyCameras({scan, isJoining, onJoin}: Props) {
  const cameras = scan.value ?? [];
  return (
    <View style={styles.section}>
      <View style={styles.sectionHeader}>
        <Text role="heading" variant="label" tone="muted">
          {t('capture.camera.nearby')}
        </Text>
        <Button
          variant="tinted"
          size="compact"
          icon={RotateCw}
          label={t('capture.camera.scanAgain')}
          isLoading={scan.isLoading}
          isDisabled={isJoining}
          onPress={scan.reload}
        />
      </View>
      {cameras.length === 0 ? (
        <Card>
          <Text role="status" variant="detail" tone="muted">
            {t(
              scan.isLoading
                ? 'capture.camera.scanning'
                : 'capture.camera.noneFound',
            )}
          </Text>
        </Card>
      ) : (
        <Card variant="list">
          {cameras.map(({model, address, serialNumber}) => (
            <ListRow
              key={serialNumber}
              icon={Video}
              title={model}
              detail={formatCameraAddress(address)}
              hasChevron
              isDisabled={isJoining}
              onPress={() => onJoin(address)}
            />
          ))}
        </Card>
      )}
    </View>
  );
}
