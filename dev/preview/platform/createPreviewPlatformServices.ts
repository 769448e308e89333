import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import axios from 'axios';
import {appStateLifecycle} from 'services/app-lifecycle/appStateLifecycle';
import {openWebSocket} from 'services/event-socket/openWebSocket';
import type {FileStore} from 'services/file-store/FileStore';
import type {PermissionName} from 'services/permissions/Permissions';
import type {PlatformServices} from 'services/platformServices';
import type {Tokens} from 'services/token-store/TokenStore';
import {createSimulatedNetwork} from '../../fakes/simulatedNetwork';
import type {PreviewContext} from '../previewContext';
import {createStoredSetting} from '../storedSetting';
import {
  createBrowserAudioPlayer,
  createBrowserAudioRecorder,
} from './browserAudio';

export function createPreviewPlatformServices(
  {deviceId, config, networkMode}: PreviewContext,
  fileStore: FileStore,
) {
  const tokens = createStoredSetting<Tokens | null>(`${deviceId}:tokens`, null);
  const deniedPermissions = createStoredSetting<PermissionName[]>(
    `${deviceId}:deniedPermissions`,
    [],
  );
  const settingsOpenCount = createStoredSetting(
    `${deviceId}:settingsOpenCount`,
    0,
  );
  const getPermissionStatus = async (name: PermissionName) =>
    deniedPermissions.get().includes(name) ? 'denied' : 'granted';

  const services: PlatformServices = {
    ...createSimulatedNetwork(
      {httpAdapter: axios.getAdapter('xhr'), openSocket: openWebSocket},
      networkMode,
    ),
    apiBaseUrl: config.apiUrl,
    keyValueStorage: createAsyncStorage(`throughline-${deviceId}`),
    tokenStore: {
      readTokens: async () => tokens.get(),
      writeTokens: async newTokens => tokens.set(newTokens),
      clearTokens: async () => tokens.set(null),
    },
    appLifecycle: {
      subscribe(listener) {
        const unsubscribeFromAppState = appStateLifecycle.subscribe(listener);
        // On a phone, a changed permission implies a return from Settings.
        const unsubscribeFromPermissions = deniedPermissions.subscribe(() =>
          listener(true),
        );
        return () => {
          unsubscribeFromAppState();
          unsubscribeFromPermissions();
        };
      },
    },
    permissions: {
      checkPermission: getPermissionStatus,
      requestPermission: getPermissionStatus,
      openSettings: async () =>
        settingsOpenCount.set(settingsOpenCount.get() + 1),
    },
    crashReporter: {setUserId() {}, reportError: console.error},
    haptics: {trigger() {}},
    keepAwake: {activate() {}, deactivate() {}},
    audioRecorder: createBrowserAudioRecorder(fileStore),
    audioPlayer: createBrowserAudioPlayer(fileStore),
    usesMetricSystem: navigator.language !== 'en-US',
  };
  return {
    services,
    controls: {networkMode, deniedPermissions, settingsOpenCount},
  };
}

export type PlatformControls = ReturnType<
  typeof createPreviewPlatformServices
>['controls'];
