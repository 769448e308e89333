import {DEFAULT_FAKE_CAMERA_PORT} from './fakes/camera/fakeCameraRemote';
import {startFakeCamera} from './fakes/camera/startFakeCamera';
import {demoCoach, demoLearner} from './seed/demoAccounts';
import {seedDemoData} from './seed/seedDemoData';
import {getRedisUrl, startBackend} from './stack/backend';
import {getDatabaseUrl} from './stack/database';
import {startPhoneMetro, startPreviewMetro} from './stack/metroServers';
import {assertPortIsFree, isPortReachable, loopbackHost} from './stack/ports';
import {runStack} from './stack/runStack';

const DEFAULT_REDIS_PORT = 6379;

async function readFreePort(
  settingName: string,
  defaultPort: number,
): Promise<number> {
  const port = Number(process.env[settingName] ?? defaultPort);
  await assertPortIsFree(port, settingName);
  return port;
}

async function warnIfRedisIsDown(redisUrl: string): Promise<void> {
  const {hostname, host, port} = new URL(redisUrl);
  if (!(await isPortReachable(hostname, Number(port || DEFAULT_REDIS_PORT)))) {
    console.warn(
      `Redis is unavailable at ${host}: background jobs are paused.`,
    );
  }
}

runStack(async stopOnExit => {
  const apiPort = await readFreePort('API_PORT', 8080);
  const metroPort = await readFreePort('METRO_PORT', 8081);
  const previewPort = await readFreePort('PREVIEW_PORT', 8082);
  const cameraPort = await readFreePort(
    'CAMERA_PORT',
    DEFAULT_FAKE_CAMERA_PORT,
  );
  const deviceFacingHost = process.env.DEV_HOST ?? loopbackHost;
  await warnIfRedisIsDown(getRedisUrl());

  const backend = stopOnExit(
    await startBackend({
      databaseUrl: getDatabaseUrl(),
      redisUrl: getRedisUrl(),
      apiHost: deviceFacingHost,
      apiPort,
      corsOrigins: [
        `http://${loopbackHost}:${previewPort}`,
        `http://localhost:${previewPort}`,
      ],
      onCode: ({email, code}) =>
        console.log(`Sign-in code for ${email}: ${code}`),
    }),
  );
  await seedDemoData(backend);
  const camera = stopOnExit(await startFakeCamera({port: cameraPort}));

  // babel.config.js inlines this address into the phone's bundle.
  process.env.THROUGHLINE_API_URL ??= backend.apiUrl;
  await startPhoneMetro(deviceFacingHost, metroPort);
  console.log('Building the preview. The first build takes about a minute.');
  const previewUrl = await startPreviewMetro({
    port: previewPort,
    previewConfig: {apiUrl: backend.apiUrl, cameraUrl: camera.url},
    listCodes: backend.listCodes,
    isWatching: true,
  });

  console.log(`
Preview       ${previewUrl}
API           ${backend.apiUrl}
Metro         http://${deviceFacingHost}:${metroPort}
Demo learner  ${demoLearner.email}
Demo coach    ${demoCoach.email}
Sign-in codes appear here and in the preview's panel. Ctrl-C stops everything.`);
});
