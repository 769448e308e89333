import axios from 'axios';
import type {OpenSocket} from 'services/event-socket/EventSocket';
import {WebSocket} from 'ws';
import {createFakeApiServer} from '../fakes/api-server/createFakeApiServer';
import {startTestBackend} from '../stack/backend';
import type {TestServer} from '../testing/createTestPhone';

export type RunningServer = TestServer & {stop(): Promise<void>};

const openNodeSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.on('open', handlers.onOpen);
  socket.on('message', data => handlers.onMessage(String(data)));
  socket.on('close', handlers.onClose);
  // A `close` event follows each error.
  socket.on('error', () => {});
  return {close: () => socket.close()};
};

export async function startStandInServer(): Promise<RunningServer> {
  return {...createFakeApiServer(), stop: async () => {}};
}

export async function startGoServer(): Promise<RunningServer> {
  const backend = await startTestBackend('throughline_contract');
  const sendRequest = axios.getAdapter('http');
  return {
    ...backend,
    httpAdapter: config => sendRequest({...config, proxy: false}),
    openSocket: openNodeSocket,
  };
}
