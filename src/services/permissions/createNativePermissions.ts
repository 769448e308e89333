import type RNPermissions from 'react-native-permissions';
import type {
  Permission,
  PermissionStatus as NativeStatus,
} from 'react-native-permissions';
import type {
  PermissionName,
  Permissions,
  PermissionStatus,
} from './Permissions';

export type PermissionsLibrary = Pick<
  typeof RNPermissions,
  'checkMultiple' | 'openSettings' | 'requestMultiple'
>;

type HostPlatform = {OS: string; Version: string | number};

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS = 31;
const FIRST_API_LEVEL_WITH_SCOPED_STORAGE = 29;

function listNativePermissions(
  name: PermissionName,
  platform: HostPlatform,
): Permission[] {
  const isIos = platform.OS === 'ios';
  switch (name) {
    case 'camera':
      return [isIos ? 'ios.permission.CAMERA' : 'android.permission.CAMERA'];
    case 'microphone':
      return [
        isIos ? 'ios.permission.MICROPHONE' : 'android.permission.RECORD_AUDIO',
      ];
    case 'bluetooth':
      if (isIos) {
        return ['ios.permission.BLUETOOTH'];
      }
      return Number(platform.Version) >=
        FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSIONS
        ? [
            'android.permission.BLUETOOTH_SCAN',
            'android.permission.BLUETOOTH_CONNECT',
          ]
        : ['android.permission.ACCESS_FINE_LOCATION'];
    case 'photoLibrary':
      // For saving only: the system picker needs no permission.
      if (isIos) {
        return ['ios.permission.PHOTO_LIBRARY'];
      }
      return Number(platform.Version) >= FIRST_API_LEVEL_WITH_SCOPED_STORAGE
        ? []
        : ['android.permission.WRITE_EXTERNAL_STORAGE'];
    case 'localNetwork':
      // Neither platform has an API for it.
      return [];
  }
}

/** `unavailable` means absent or switched-off hardware, which each feature reports itself. */
function combineStatuses(statuses: NativeStatus[]): PermissionStatus {
  if (statuses.includes('blocked')) {
    return 'denied';
  }
  return statuses.includes('denied') ? 'undetermined' : 'granted';
}

export function createNativePermissions(
  library: PermissionsLibrary,
  platform: HostPlatform,
): Permissions {
  async function checkPermission(
    name: PermissionName,
  ): Promise<PermissionStatus> {
    const statuses = await library.checkMultiple(
      listNativePermissions(name, platform),
    );
    return combineStatuses(Object.values(statuses));
  }
  return {
    checkPermission,
    async requestPermission(name) {
      if ((await checkPermission(name)) === 'granted') {
        return 'granted';
      }
      const statuses = await library.requestMultiple(
        listNativePermissions(name, platform),
      );
      return combineStatuses(Object.values(statuses)) === 'granted'
        ? 'granted'
        : 'denied';
    },
    openSettings: () => library.openSettings('application'),
  };
}
