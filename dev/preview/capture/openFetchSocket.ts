import type {TcpRequest} from 'services/tcp-socket/TcpSocket';

/** A browser has no TCP sockets, so this performs the request with a streaming fetch. */
export function openFetchSocket({
  host,
  port,
  text,
  onData,
  onClose,
}: TcpRequest): {close(): void} {
  const controller = new AbortController();
  const [, path] = text.split(' ');

  async function streamBody(): Promise<void> {
    const response = await fetch(`http://${host}:${port}${path}`, {
      signal: controller.signal,
    });
    await response.body?.pipeTo(new WritableStream({write: onData}));
  }

  streamBody().then(onClose, onClose);
  return {close: () => controller.abort()};
}
