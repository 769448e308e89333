// Hermes has no crypto.getRandomValues, which uuid needs.
import 'react-native-get-random-values';

import {DevSettings} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import {registerApp} from 'registerApp';
import {createNativeServices} from 'services/native/createNativeServices';
import {createTcpSocketOpener} from 'services/tcp-socket/createTcpSocketOpener';
import {createFakeCameraLink} from '../fakes/camera/createFakeCameraLink';
import {
  createFakeCameraRemote,
  DEFAULT_FAKE_CAMERA_PORT,
} from '../fakes/camera/fakeCameraRemote';
import {createFakeMonitorLink} from '../fakes/monitor/createFakeMonitorLink';

const cameraUrl = `http://127.0.0.1:${DEFAULT_FAKE_CAMERA_PORT}`;
const camera = createFakeCameraRemote(cameraUrl);
const {monitorLink, monitor} = createFakeMonitorLink();
const nativeServices = createNativeServices();

DevSettings.addMenuItem('Wi-Fi camera: roll a ball in', camera.rollBallIn);
DevSettings.addMenuItem('Wi-Fi camera: hit the ball', camera.hitBall);
DevSettings.addMenuItem('Wi-Fi camera: drop the connection', () =>
  camera.setFaults({isConnectionDropped: true}),
);
DevSettings.addMenuItem('Wi-Fi camera: restore the connection', () =>
  camera.setFaults({isConnectionDropped: false}),
);
DevSettings.addMenuItem('Launch monitor: hit a 7-iron', () =>
  monitor.hitShot('7-iron'),
);

registerApp({
  ...nativeServices,
  monitorLink,
  cameraLink: createFakeCameraLink({
    cameraUrl,
    fileStore: nativeServices.fileStore,
    openTcpSocket: createTcpSocketOpener(TcpSocket),
  }),
});
