import type {Services} from 'services';
import type {CaptureServices} from 'services/captureServices';
import {createFakeCameraLink} from '../../fakes/camera/createFakeCameraLink';
import {createFakeCameraRemote} from '../../fakes/camera/fakeCameraRemote';
import type {PreviewContext} from '../previewContext';
import {createStoredSetting} from '../storedSetting';
import {createSimulatedPhoneCamera} from './createSimulatedPhoneCamera';
import {createSimulatedSensor} from './createSimulatedSensor';
import {decodeJpegInBrowser} from './decodeJpegInBrowser';
import {openFetchSocket} from './openFetchSocket';

export async function createPreviewCaptureServices(
  {deviceId, config}: PreviewContext,
  {fileStore, permissions}: Pick<Services, 'fileStore' | 'permissions'>,
) {
  const {cameraUrl} = config;
  const remote = createFakeCameraRemote(cameraUrl);
  const sensor = createSimulatedSensor(cameraUrl, fileStore);
  const isLimitedTo30Fps = createStoredSetting(
    `${deviceId}:isLimitedTo30Fps`,
    false,
  );

  const services: CaptureServices = {
    PhoneCamera: createSimulatedPhoneCamera(sensor, isLimitedTo30Fps),
    decodeJpeg: decodeJpegInBrowser,
    cameraLink: createFakeCameraLink({
      cameraUrl,
      fileStore,
      openTcpSocket: openFetchSocket,
      isLocalNetworkDenied: async () =>
        (await permissions.checkPermission('localNetwork')) === 'denied',
    }),
  };
  const controls = {
    isLimitedTo30Fps,
    endPhoneRecording: sensor.endRecording,
    setCameraFaults: remote.setFaults,
    rollBallIn() {
      sensor.timeline.rollBallIn(Date.now());
      return remote.rollBallIn();
    },
    hitBall() {
      sensor.timeline.hitBall(Date.now());
      return remote.hitBall();
    },
  };
  return {services, controls};
}

export type CapturePreviewControls = Awaited<
  ReturnType<typeof createPreviewCaptureServices>
>['controls'];
