import http from 'node:http';
import {startFakeCamera} from './fakes/camera/startFakeCamera';
import {seedDemoData} from './seed/seedDemoData';
import {startTestBackend} from './stack/backend';
import {
  e2eDatabaseName,
  e2ePreviewPort,
  e2eReadinessPort,
} from './stack/e2eSettings';
import {startPreviewMetro} from './stack/metroServers';
import {loopbackHost} from './stack/ports';
import {runStack} from './stack/runStack';

runStack(async stopOnExit => {
  const previewOrigin = `http://${loopbackHost}:${e2ePreviewPort}`;
  const backend = stopOnExit(
    await startTestBackend(e2eDatabaseName, [previewOrigin]),
  );
  await seedDemoData(backend);
  const camera = stopOnExit(await startFakeCamera({port: 0}));
  await startPreviewMetro({
    port: e2ePreviewPort,
    previewConfig: {apiUrl: backend.apiUrl, cameraUrl: camera.url},
    listCodes: backend.listCodes,
    isWatching: false,
  });
  http
    .createServer((_request, response) => response.end())
    .listen(e2eReadinessPort, loopbackHost);
});
