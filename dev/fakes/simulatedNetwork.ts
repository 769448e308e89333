import {
  AxiosError,
  type AxiosAdapter,
  type InternalAxiosRequestConfig,
} from 'axios';
import type {Schemas} from 'data/api/types';
import type {OpenSocket} from 'services/event-socket/EventSocket';
import type {PlatformServices} from 'services/platformServices';

/** `unauthorized` also rejects the refresh. With `lostResponse`, the server handles each request. */
export type NetworkMode =
  | 'online'
  | 'offline'
  | 'slow'
  | 'unauthorized'
  | 'serverError'
  | 'lostResponse';

export type NetworkModeSource = {
  get(): NetworkMode;
  subscribe(listener: () => void): () => void;
};

export type Transport = Pick<PlatformServices, 'httpAdapter' | 'openSocket'>;

const SLOW_DELAY_MS = 2500;

export function createProblemError(
  config: InternalAxiosRequestConfig,
  status: number,
  code: Schemas['ProblemCode'],
  headers: Record<string, string> = {},
): AxiosError {
  const data = {status, code, title: code, detail: 'Simulated response'};
  const response = {config, status, data, statusText: '', headers};
  const message = `Simulated HTTP ${status} ${code}`;
  return new AxiosError(
    message,
    AxiosError.ERR_BAD_RESPONSE,
    config,
    {},
    response,
  );
}

export function createNetworkError(
  config: InternalAxiosRequestConfig,
): AxiosError {
  return new AxiosError('Network Error', AxiosError.ERR_NETWORK, config, {});
}

function wrapHttpAdapter(
  send: AxiosAdapter,
  source: NetworkModeSource,
): AxiosAdapter {
  return async config => {
    const mode = source.get();
    if (mode === 'offline') {
      throw createNetworkError(config);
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
    if (mode === 'lostResponse') {
      await Promise.allSettled([send(config)]);
      throw createNetworkError(config);
    }
    if (mode === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_DELAY_MS));
    }
    return send(config);
  };
}

function wrapSocketOpener(
  openSocket: OpenSocket,
  source: NetworkModeSource,
): OpenSocket {
  return (url, handlers) => {
    if (source.get() === 'offline') {
      const timer = setTimeout(handlers.onClose);
      return {close: () => clearTimeout(timer)};
    }
    const unsubscribe = source.subscribe(() => {
      if (source.get() === 'offline') {
        socket.close();
      }
    });
    const socket = openSocket(url, {
      ...handlers,
      onClose() {
        unsubscribe();
        handlers.onClose();
      },
    });
    return socket;
  };
}

/** Wraps a real or fake transport in the failure that `source` selects. */
export function createSimulatedNetwork(
  transport: Transport,
  source: NetworkModeSource,
): Transport & Pick<PlatformServices, 'networkStatus'> {
  const isOnline = () => source.get() !== 'offline';
  return {
    httpAdapter: wrapHttpAdapter(transport.httpAdapter, source),
    openSocket: wrapSocketOpener(transport.openSocket, source),
    networkStatus: {
      subscribe(listener) {
        listener(isOnline());
        return source.subscribe(() => listener(isOnline()));
      },
    },
  };
}
