import type * as KeepAwake from '@sayem314/react-native-keep-awake';
import type {NetInfoState} from '@react-native-community/netinfo';
import type HapticFeedback from 'react-native-haptic-feedback';
import type {ACCESSIBLE, STORAGE_TYPE} from 'react-native-keychain';
import type * as Localize from 'react-native-localize';
import type {Permission, PermissionStatus} from 'react-native-permissions';
import type {BugsnagLibrary} from 'services/crash-reporter/startBugsnagReporter';
import type {NetInfoLibrary} from 'services/network-status/createNetInfoStatus';
import type {PermissionsLibrary} from 'services/permissions/createNativePermissions';
import type {KeychainLibrary} from 'services/token-store/createKeychainTokenStore';

/** What the system keeps for the app between launches. */
export const systemState = {
  storageRows: new Map<string, string>(),
  keychainEntries: new Map<string, {username: string; password: string}>(),
  grantedPermissions: new Set<Permission>(),
};

export const bugsnag: jest.Mocked<BugsnagLibrary> = {
  start: jest.fn(),
  notify: jest.fn(),
  setUser: jest.fn(),
};

export const netInfo: NetInfoLibrary = {
  configure() {},
  addEventListener(listener) {
    listener({isConnected: true} as NetInfoState);
    return () => {};
  },
};

const storage = 'keychain' as STORAGE_TYPE;

export const keychain: KeychainLibrary = {
  ACCESSIBLE: {} as typeof ACCESSIBLE,
  async getGenericPassword({service = ''} = {}) {
    const entry = systemState.keychainEntries.get(service);
    return entry ? {...entry, service, storage} : false;
  },
  async setGenericPassword(username, password, {service = ''} = {}) {
    systemState.keychainEntries.set(service, {username, password});
    return {service, storage};
  },
  resetGenericPassword: async ({service = ''} = {}) =>
    systemState.keychainEntries.delete(service),
};

async function checkMultiple<Names extends Permission[]>(names: Names) {
  const entries = names.map(name => [
    name,
    systemState.grantedPermissions.has(name) ? 'granted' : 'denied',
  ]);
  return Object.fromEntries(entries) as Record<Names[number], PermissionStatus>;
}

/** The user allows each request. */
export const permissions: PermissionsLibrary = {
  checkMultiple,
  requestMultiple(names) {
    names.forEach(name => systemState.grantedPermissions.add(name));
    return checkMultiple(names);
  },
  async openSettings() {},
};

export const keepAwake: Pick<
  typeof KeepAwake,
  'activateKeepAwake' | 'deactivateKeepAwake'
> = {
  activateKeepAwake() {},
  deactivateKeepAwake() {},
};

export const hapticFeedback: Pick<typeof HapticFeedback, 'trigger'> = {
  trigger() {},
};

export const localize: Pick<typeof Localize, 'usesMetricSystem'> = {
  usesMetricSystem: () => true,
};
