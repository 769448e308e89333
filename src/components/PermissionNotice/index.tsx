import {EmptyState} from 'components/EmptyState';
import {t} from 'i18n';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';
import MicOff from 'lucide-react-native/icons/mic-off';
import Settings from 'lucide-react-native/icons/settings';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type {PermissionName} from 'services/permissions/Permissions';
import {useServices} from 'services/ServicesContext';

const permissionIcons = {
  camera: CameraOff,
  microphone: MicOff,
  photoLibrary: ImageOff,
  localNetwork: WifiOff,
  bluetooth: BluetoothOff,
};

type Props = {name: PermissionName; isInline?: boolean};

export function PermissionNotice({name, isInline}: Props) {
  const {permissions} = useServices();
  return (
    <EmptyState
      icon={permissionIcons[name]}
      title={t(`permissions.${name}.title`)}
      message={t(`permissions.${name}.reason`)}
      isInline={isInline}
      action={{
        label: t('permissions.openSettings'),
        icon: Settings,
        onPress: () => permissions.openSettings(),
      }}
    />
  );
}
