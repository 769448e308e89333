import axios, {type AxiosAdapter, type InternalAxiosRequestConfig} from 'axios';
import {api} from 'data/api/api';
import type {Schemas} from 'data/api/types';
import {requestCode, verifyCode} from 'data/session/authThunks';
import {updateProfile} from 'data/session/profileThunks';
import type {User} from 'data/session/sessionSlice';
import type {CreatedStore} from 'data/store/createStore';
import type {AppDispatch, RootState} from 'data/store/types';
import {startSync} from 'data/sync/startSync';
import {MediaError} from 'features/media/mediaError';
import {EventEmitter} from 'node:events';
import type {Services} from 'services';
import type {FileStore} from 'services/file-store/FileStore';
import type {EditRequest, VideoEditor} from 'services/video-editor/VideoEditor';
import {createMemoryFileStore} from '../fakes/media/memoryFileStore';
import {createMemoryKeyValueStorage} from '../fakes/memoryKeyValueStorage';
import {createMemoryTokenStore} from '../fakes/memoryTokenStore';
import {
  createSimulatedNetwork,
  type NetworkMode,
  type Transport,
} from '../fakes/simulatedNetwork';
import {findCode} from '../preview/panel/caughtCodes';
import type {ApiServer} from '../seed/apiSession';
import {createTestStore} from './createTestStore';

export type TestServer = ApiServer & Transport;

export type Interceptor = (
  config: InternalAxiosRequestConfig,
  send: AxiosAdapter,
) => ReturnType<AxiosAdapter>;

export type TestPhone = {
  dispatch: AppDispatch;
  getState(): RootState;
  flushStorage(): Promise<void>;
  /** These outlive a restart. */
  services: Pick<Services, 'fileStore' | 'keyValueStorage' | 'tokenStore'>;
  /** Each request that left the phone, oldest first. */
  requests: InternalAxiosRequestConfig[];
  reportedErrors: unknown[];
  /** Replaces the handling of each request. */
  intercept(interceptor: Interceptor): void;
  setNetworkMode(mode: NetworkMode): void;
  setForeground(isForeground: boolean): void;
  signIn(email: string, profile?: Schemas['ProfileUpdate']): Promise<User>;
  /** Ends the app as the system would: nothing that it had started completes. */
  kill(): void;
  restart(): Promise<void>;
};

export const passRequest: Interceptor = (config, send) => send(config);

/** After `isAlive` turns false, each async method of `service` stays pending forever. */
function bindToProcess<Service extends object>(
  service: Service,
  isAlive: () => boolean,
): Service {
  return new Proxy(service, {
    get: (target, name) =>
      isAlive() ? Reflect.get(target, name) : () => new Promise(() => {}),
  });
}

/** Stands in for FFmpeg: each rendition is a copy of its source. */
function createCopyingEditor(fileStore: FileStore): VideoEditor {
  const copy = ({video, outputPath}: EditRequest) =>
    fileStore.copy(video.path, outputPath);
  const editor: Partial<VideoEditor> = {
    copyWithoutMetadata: copy,
    createReviewRendition: copy,
    createThumbnail: copy,
  };
  return editor as VideoEditor;
}

/** The app's store and sync over in-memory storage, with controls for its network and lifecycle. */
export async function createTestPhone(
  server: TestServer,
  overrides: Partial<Services> = {},
  initialNetworkMode: NetworkMode = 'online',
): Promise<TestPhone> {
  const events = new EventEmitter();
  const subscribeTo =
    (name: string) => (listener: (value: boolean) => void) => {
      events.on(name, listener);
      return () => void events.off(name, listener);
    };
  let networkMode = initialNetworkMode;
  let interceptor = passRequest;
  const requests: InternalAxiosRequestConfig[] = [];
  const reportedErrors: unknown[] = [];
  const network = createSimulatedNetwork(server, {
    get: () => networkMode,
    subscribe: subscribeTo('networkMode'),
  });

  const files = createMemoryFileStore();
  const fileStore: FileStore = overrides.fileStore ?? {
    ...files,
    async download(url, path) {
      const {data, status} = await axios
        .get(url, {
          adapter: network.httpAdapter,
          responseType: 'arraybuffer',
          proxy: false,
        })
        .catch(error => {
          throw new MediaError('downloadFailed', `${url}: ${error}`);
        });
      await files.writeBlob(path, new Blob([data]));
      return {status, headers: {}};
    },
  };
  const services = {
    fileStore,
    keyValueStorage: overrides.keyValueStorage ?? createMemoryKeyValueStorage(),
    tokenStore: overrides.tokenStore ?? createMemoryTokenStore(),
  };

  async function launch(): Promise<CreatedStore & {kill(): void}> {
    let isKilled = false;
    const isAlive = () => !isKilled;
    const processFileStore = bindToProcess(fileStore, isAlive);
    const created = await createTestStore({
      ...network,
      apiBaseUrl: server.apiUrl,
      appLifecycle: {subscribe: subscribeTo('foreground')},
      crashReporter: {
        setUserId() {},
        reportError: error => reportedErrors.push(error),
      },
      videoEditor: createCopyingEditor(processFileStore),
      ...overrides,
      fileStore: processFileStore,
      keyValueStorage: bindToProcess(services.keyValueStorage, isAlive),
      tokenStore: bindToProcess(services.tokenStore, isAlive),
      httpAdapter(config) {
        if (isKilled) {
          return new Promise(() => {});
        }
        requests.push(config);
        return interceptor(config, network.httpAdapter);
      },
    });
    const stopSync = startSync(created.store, created.extra);
    return {
      ...created,
      kill() {
        isKilled = true;
        stopSync();
        // Clears RTK Query's timers, which would keep Jest running.
        created.store.dispatch(api.util.resetApiState());
      },
    };
  }

  let app = await launch();
  const dispatch = ((action: never) =>
    app.store.dispatch(action)) as AppDispatch;

  return {
    dispatch,
    getState: () => app.store.getState(),
    flushStorage: () => app.extra.flushStorage(),
    services,
    requests,
    reportedErrors,
    intercept(newInterceptor) {
      interceptor = newInterceptor;
    },
    setNetworkMode(mode) {
      networkMode = mode;
      events.emit('networkMode');
    },
    setForeground: isForeground => void events.emit('foreground', isForeground),
    async signIn(email, profile) {
      await dispatch(requestCode(email));
      const code = findCode(await server.listCodes(), email);
      const user = await dispatch(verifyCode(email, code));
      return profile && !user.role ? dispatch(updateProfile(profile)) : user;
    },
    kill: () => app.kill(),
    async restart() {
      app.kill();
      app = await launch();
    },
  };
}
