import type {AxiosAdapter} from 'axios';
import type {Schemas} from 'data/api/types';
import type {OpenSocket} from 'services/event-socket/EventSocket';
import type {ApiServer} from '../../seed/apiSession';
import {createProblemError, type Transport} from '../simulatedNetwork';
import {createDatabase, FAKE_API_URL, type Database} from './database';
import {handleRequest} from './handleRequest';
import {Problem} from './routeTypes';

export type FakeApiServer = Transport & {
  apiUrl: string;
  db: Database;
  listCodes(): Awaited<ReturnType<ApiServer['listCodes']>>;
  /** Each client's next request gets 401, and its refresh succeeds. */
  expireAccessTokens(): void;
};

function createHttpAdapter(db: Database): AxiosAdapter {
  return async config => {
    try {
      return {...(await handleRequest(db, config)), statusText: '', config};
    } catch (error) {
      throw error instanceof Problem
        ? createProblemError(config, error.status, error.code)
        : error;
    }
  };
}

function createSocketOpener(db: Database): OpenSocket {
  return (url, handlers) => {
    const token = new URL(url).searchParams.get('token') ?? '';
    const socket = {
      userId: db.userIdsByAccessToken.get(token) ?? '',
      send: (event: Schemas['Event']) =>
        setTimeout(() => handlers.onMessage(JSON.stringify(event))),
    };
    const close = () => {
      if (db.sockets.delete(socket)) {
        clearTimeout(handshake);
        handlers.onClose();
      }
    };
    const handshake = setTimeout(socket.userId ? handlers.onOpen : close);
    db.sockets.add(socket);
    return {close};
  };
}

/**
 * An in-memory stand-in for the Go server, reached through an axios adapter.
 * `createSimulatedNetwork` adds the failure switches.
 */
export function createFakeApiServer(): FakeApiServer {
  const db = createDatabase();
  return {
    apiUrl: FAKE_API_URL,
    db,
    httpAdapter: createHttpAdapter(db),
    openSocket: createSocketOpener(db),
    listCodes: () =>
      [...db.codesByEmail].map(([email, code]) => ({email, code})),
    expireAccessTokens: () => db.userIdsByAccessToken.clear(),
  };
}
