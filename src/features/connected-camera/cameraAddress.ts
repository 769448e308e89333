import {z} from 'zod';

export type CameraAddress = {host: string; port: number};

const HTTP_PORT = 80;
const ADDRESS_PATTERN = /^(?:http:\/\/)?([a-z0-9.-]+)(?::(\d{1,5}))?\/?$/;
const LOCAL_IPV4_PATTERN =
  /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\./;

function isLocalHost(host: string): boolean {
  if (z.ipv4().safeParse(host).success) {
    return LOCAL_IPV4_PATTERN.test(host);
  }
  return host === 'localhost' || /^[a-z0-9-]+\.local$/.test(host);
}

/**
 * Parses `host`, `host:port` or an `http://` URL. The protocol is unencrypted,
 * so a host outside the local network gives null, as malformed text does.
 */
export function parseCameraAddress(text: string): CameraAddress | null {
  const match = ADDRESS_PATTERN.exec(text.trim().toLowerCase());
  if (!match) {
    return null;
  }
  const host = match[1];
  const port = Number(match[2] ?? HTTP_PORT);
  return isLocalHost(host) && port >= 1 && port <= 65_535 ? {host, port} : null;
}

export function formatCameraAddress({host, port}: CameraAddress): string {
  return port === HTTP_PORT ? host : `${host}:${port}`;
}
