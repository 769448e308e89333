export type TcpRequest = {
  host: string;
  port: number;
  /** Written once the socket has connected. */
  text: string;
  onData(chunk: Uint8Array): void;
  /** The connection failed or ended. May be called more than once. */
  onClose(): void;
};

export type OpenTcpSocket = (request: TcpRequest) => {close(): void};
