import axios, {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import {openWebSocket} from 'services/event-socket/openWebSocket';
import type {PlatformServices} from 'services/platformServices';
import type {StoredSetting} from '../storedSetting';

export type NetworkMode =
  'online' | 'offline' | 'slow' | 'unauthorized' | 'serverError';

const slowDelayMs = 2500;

function createProblemError(
  config: InternalAxiosRequestConfig,
  status: number,
  code: string,
) {
  const data = {status, code, title: 'Simulated failure'};
  const response = {config, status, data, statusText: '', headers: {}};
  return new AxiosError(
    `Simulated HTTP ${status}`,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    {},
    response,
  );
}

function createHttpAdapter(
  networkMode: StoredSetting<NetworkMode>,
): AxiosAdapter {
  const sendRequest = axios.getAdapter('xhr');
  return async config => {
    const mode = networkMode.get();
    if (mode === 'offline') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
    }
    if (mode === 'serverError') {
      throw createProblemError(config, 500, 'internal_error');
    }
    if (mode === 'unauthorized' && config.url?.endsWith('/auth/refresh')) {
      throw createProblemError(config, 401, 'invalid_refresh_token');
    }
    if (mode === 'unauthorized' && config.headers.has('Authorization')) {
      throw createProblemError(config, 401, 'unauthorized');
    }
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, slowDelayMs));
    }
    return sendRequest(config);
  };
}

/** The browser's real network, with the failure that `networkMode` selects. */
export function createSimulatedNetwork(
  networkMode: StoredSetting<NetworkMode>,
): Pick<PlatformServices, 'httpAdapter' | 'openSocket' | 'networkStatus'> {
  const isOnline = () => networkMode.get() !== 'offline';
  return {
    httpAdapter: createHttpAdapter(networkMode),
    networkStatus: {
      subscribe(listener) {
        listener(isOnline());
        return networkMode.subscribe(() => listener(isOnline()));
      },
    },
    openSocket(url, handlers) {
      if (!isOnline()) {
        const timer = setTimeout(handlers.onClose);
        return {close: () => clearTimeout(timer)};
      }
      const unsubscribe = networkMode.subscribe(() => {
        if (!isOnline()) {
          socket.close();
        }
      });
      const socket = openWebSocket(url, {
        ...handlers,
        onClose() {
          unsubscribe();
          handlers.onClose();
        },
      });
      return socket;
    },
  };
}
