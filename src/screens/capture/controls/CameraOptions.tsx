import {Chip} from 'components/Chip';
import {t} from 'i18n';
import {describeCameraStatus} from 'i18n/describeCameraStatus';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Wifi from 'lucide-react-native/icons/wifi';
import {View} from 'react-native';
import type {CaptureViewModel} from '../useCaptureViewModel';
import {styles} from './styles';

export function CameraOptions({viewModel}: {viewModel: CaptureViewModel}) {
  const {navigation, isBusy} = viewModel;
  const {status} = viewModel.camera;
  if (status.state !== 'live' || isBusy) {
    return null;
  }
  return (
    <View style={styles.chips}>
      <Chip
        variant="menu"
        icon={Wifi}
        iconTone="success"
        label={`${status.camera.model} · ${describeCameraStatus(status)}`}
        onPress={navigation.openConnectedCamera}
      />
      <Chip
        variant="menu"
        icon={FolderOpen}
        label={t('capture.camera.files.open')}
        onPress={navigation.openCameraFiles}
      />
    </View>
  );
}
