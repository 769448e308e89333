import Bugsnag from '@bugsnag/react-native';
import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import axios from 'axios';
import {Platform} from 'react-native';
import HapticFeedback from 'react-native-haptic-feedback';
import * as Keychain from 'react-native-keychain';
import {usesMetricSystem} from 'react-native-localize';
import Sound from 'react-native-nitro-sound';
import RNPermissions from 'react-native-permissions';
import {appStateLifecycle} from 'services/app-lifecycle/appStateLifecycle';
import {
  createNitroAudioPlayer,
  createNitroAudioRecorder,
} from 'services/audio/createNitroAudio';
import {startBugsnagReporter} from 'services/crash-reporter/startBugsnagReporter';
import {openWebSocket} from 'services/event-socket/openWebSocket';
import type {FileStore} from 'services/file-store/FileStore';
import {createNetInfoStatus} from 'services/network-status/createNetInfoStatus';
import {createNativePermissions} from 'services/permissions/createNativePermissions';
import type {PlatformServices} from 'services/platformServices';
import {createKeychainTokenStore} from 'services/token-store/createKeychainTokenStore';

const hapticEffects = {
  selection: 'selection',
  impact: 'impactMedium',
  success: 'notificationSuccess',
  error: 'notificationError',
} as const;

export function createNativePlatformServices(
  fileStore: FileStore,
): PlatformServices {
  return {
    crashReporter: startBugsnagReporter(Bugsnag),
    // babel.config.js inlines this setting, and requires HTTPS in a release.
    apiBaseUrl: (process.env.THROUGHLINE_API_URL ?? '').replace(/\/+$/, ''),
    httpAdapter: axios.getAdapter('xhr'),
    openSocket: openWebSocket,
    keyValueStorage: createAsyncStorage('throughline'),
    tokenStore: createKeychainTokenStore(Keychain),
    networkStatus: createNetInfoStatus(NetInfo),
    appLifecycle: appStateLifecycle,
    permissions: createNativePermissions(RNPermissions, Platform),
    haptics: {trigger: kind => HapticFeedback.trigger(hapticEffects[kind])},
    keepAwake: {activate: activateKeepAwake, deactivate: deactivateKeepAwake},
    audioRecorder: createNitroAudioRecorder(Sound, fileStore),
    audioPlayer: createNitroAudioPlayer(Sound, fileStore),
    usesMetricSystem: usesMetricSystem(),
  };
}
