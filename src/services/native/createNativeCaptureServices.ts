import TcpSocket from 'react-native-tcp-socket';
import Zeroconf from 'react-native-zeroconf';
import {createZeroconfDiscovery} from 'services/camera-discovery/createZeroconfDiscovery';
import {createZcamLink} from 'services/camera-link/zcam/createZcamLink';
import type {CaptureServices} from 'services/captureServices';
import {decodeJpegWithNitro} from 'services/jpeg-decoder/decodeJpegWithNitro';
import type {MediaServices} from 'services/mediaServices';
import {createVisionPhoneCamera} from 'services/phone-camera/createVisionPhoneCamera';
import {createTcpSocketOpener} from 'services/tcp-socket/createTcpSocketOpener';

/** Where a Z CAM answers on its own Wi-Fi network. */
const ZCAM_ACCESS_POINT_ADDRESS = {host: '10.98.33.1', port: 80};

export function createNativeCaptureServices({
  fileStore,
}: Pick<MediaServices, 'fileStore'>): CaptureServices {
  return {
    PhoneCamera: createVisionPhoneCamera(fileStore),
    decodeJpeg: decodeJpegWithNitro,
    cameraLink: createZcamLink({
      defaultAddresses: [ZCAM_ACCESS_POINT_ADDRESS],
      discovery: createZeroconfDiscovery(new Zeroconf()),
      openTcpSocket: createTcpSocketOpener(TcpSocket),
      fileStore,
    }),
  };
}
