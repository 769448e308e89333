import type {OpenSocket} from './EventSocket';

export const openWebSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(String(event.data));
  socket.onclose = () => handlers.onClose();
  return {close: () => socket.close()};
};
