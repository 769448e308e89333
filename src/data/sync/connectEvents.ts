import type {Schemas} from 'data/api/types';
import {getBackoffDelayMs} from 'features/sync/backoff';
import type {EventSocket, OpenSocket} from 'services/event-socket/EventSocket';

export type EventOptions = {
  openSocket: OpenSocket;
  /** Called before each connection attempt, because the URL holds an access token. */
  getUrl(): Promise<string>;
  onOpen(): void;
  onEvent(event: Schemas['Event']): void;
};

function parseEvent(text: string): Schemas['Event'] | null {
  try {
    const event = JSON.parse(text);
    return typeof event.type === 'string' ? event : null;
  } catch {
    return null;
  }
}

/** Keeps the event socket open, with backoff, until the returned function is called. */
export function connectEvents(options: EventOptions): () => void {
  let socket: EventSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleReconnect() {
    if (!isStopped) {
      timer = setTimeout(connect, getBackoffDelayMs(++failureCount));
    }
  }

  function open(url: string) {
    socket = options.openSocket(url, {
      onOpen() {
        failureCount = 0;
        options.onOpen();
      },
      onMessage(text) {
        const event = parseEvent(text);
        if (event && !isStopped) {
          options.onEvent(event);
        }
      },
      onClose: scheduleReconnect,
    });
  }

  async function connect() {
    try {
      const url = await options.getUrl();
      if (!isStopped) {
        open(url);
      }
    } catch {
      scheduleReconnect();
    }
  }

  connect();
  return () => {
    isStopped = true;
    clearTimeout(timer);
    socket?.close();
  };
}
