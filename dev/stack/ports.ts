import {once} from 'node:events';
import net, {type AddressInfo} from 'node:net';
import {StartupError} from './StartupError';

export const loopbackHost = '127.0.0.1';

async function bindAndRelease(port: number): Promise<number> {
  const server = net.createServer().listen(port, loopbackHost);
  await once(server, 'listening');
  const boundPort = (server.address() as AddressInfo).port;
  await once(server.close(), 'close');
  return boundPort;
}

export function findFreePort(): Promise<number> {
  return bindAndRelease(0);
}

export async function assertPortIsFree(
  port: number,
  settingName: string,
): Promise<void> {
  try {
    await bindAndRelease(port);
  } catch {
    throw new StartupError(
      `Port ${port} is in use: free it, or set ${settingName}.`,
    );
  }
}

export async function isPortReachable(
  host: string,
  port: number,
): Promise<boolean> {
  const socket = net.connect(port, host);
  try {
    await once(socket, 'connect', {signal: AbortSignal.timeout(2000)});
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}
