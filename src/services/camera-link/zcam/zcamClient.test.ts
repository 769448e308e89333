import {once} from 'node:events';
import {createServer, type RequestListener, type Server} from 'node:http';
import type {AddressInfo} from 'node:net';
import {createZcamClient, type ZcamClient} from './zcamClient';

let server: Server;

async function connectTo(listener: RequestListener): Promise<ZcamClient> {
  server = createServer(listener).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createZcamClient({
    host: '127.0.0.1',
    port: (server.address() as AddressInfo).port,
  });
}

afterEach(() => {
  server.close();
  server.closeAllConnections();
});

it('sends one request at a time', async () => {
  const events: string[] = [];
  const client = await connectTo((request, response) => {
    events.push(`request ${request.url}`);
    setTimeout(() => {
      events.push(`response ${request.url}`);
      response.end('{"code":0}');
    }, 20);
  });

  await Promise.all([client.sendCommand('/a'), client.sendCommand('/b')]);

  expect(events).toEqual([
    'request /a',
    'response /a',
    'request /b',
    'response /b',
  ]);
});

it.each([
  [200, '{"code":1}', 'rejected'],
  [200, '{"code":7}', 'rejected'],
  [200, '{"code":-1}', 'unsupportedSetting'],
  [200, '<html>Router login</html>', 'unexpectedReply'],
  [401, '', 'authenticationRequired'],
  [409, '', 'busy'],
  [500, '{"code":0}', 'unexpectedReply'],
])('maps status %i with body %j to %s', async (status, body, code) => {
  const client = await connectTo((_request, response) =>
    response.writeHead(status).end(body),
  );

  await expect(client.sendCommand('/ctrl/session')).rejects.toMatchObject({
    code,
  });
});

it('forbids a cached reply to a command', async () => {
  let cacheControl: string | undefined;
  const client = await connectTo((request, response) => {
    cacheControl = request.headers['cache-control'];
    response.end('{"code":0}');
  });

  await client.sendCommand('/ctrl/rec?action=start');

  expect(cacheControl).toBe('no-cache');
});
