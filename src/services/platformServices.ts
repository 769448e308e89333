import type {AxiosAdapter} from 'axios';
import type {AppLifecycle} from './app-lifecycle/AppLifecycle';
import type {AudioPlayer} from './audio/AudioPlayer';
import type {AudioRecorder} from './audio/AudioRecorder';
import type {CrashReporter} from './crash-reporter/CrashReporter';
import type {OpenSocket} from './event-socket/EventSocket';
import type {Haptics} from './haptics/Haptics';
import type {KeepAwake} from './keep-awake/KeepAwake';
import type {KeyValueStorage} from './key-value-storage/KeyValueStorage';
import type {NetworkStatus} from './network-status/NetworkStatus';
import type {Permissions} from './permissions/Permissions';
import type {TokenStore} from './token-store/TokenStore';

export type PlatformServices = {
  /** The API's origin, with no trailing slash. */
  apiBaseUrl: string;
  httpAdapter: AxiosAdapter;
  openSocket: OpenSocket;
  keyValueStorage: KeyValueStorage;
  tokenStore: TokenStore;
  networkStatus: NetworkStatus;
  appLifecycle: AppLifecycle;
  permissions: Permissions;
  crashReporter: CrashReporter;
  haptics: Haptics;
  keepAwake: KeepAwake;
  audioRecorder: AudioRecorder;
  audioPlayer: AudioPlayer;
  /** The measurement system of the phone's region: the default for units. */
  usesMetricSystem: boolean;
};
