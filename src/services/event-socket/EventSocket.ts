export type SocketHandlers = {
  onOpen(): void;
  onMessage(text: string): void;
  /** Called once, also when the connection attempt fails. */
  onClose(): void;
};

export interface EventSocket {
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => EventSocket;
