import type {OpenTcpSocket} from './TcpSocket';

type Socket = {
  write(text: string): unknown;
  destroy(): unknown;
  on(event: 'data', listener: (chunk: Uint8Array | string) => void): unknown;
  on(event: 'error' | 'close', listener: () => void): unknown;
};

/** What react-native-tcp-socket has in common with Node's `net`. */
export type TcpLibrary = {
  createConnection(
    options: {host: string; port: number},
    onConnect: () => void,
  ): Socket;
};

export function createTcpSocketOpener(library: TcpLibrary): OpenTcpSocket {
  return ({host, port, text, onData, onClose}) => {
    let isClosed = false;
    const socket = library.createConnection({host, port}, () => {
      // react-native-tcp-socket throws on a write after `destroy`.
      if (!isClosed) {
        socket.write(text);
      }
    });
    socket.on('data', chunk => {
      // Chunks are strings only after `setEncoding`, which is never called.
      if (typeof chunk !== 'string') {
        onData(chunk);
      }
    });
    socket.on('error', onClose);
    socket.on('close', onClose);
    return {
      close() {
        isClosed = true;
        socket.destroy();
      },
    };
  };
}
