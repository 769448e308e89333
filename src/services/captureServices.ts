import type {CameraLink} from './camera-link/CameraLink';
import type {DecodeJpeg} from './jpeg-decoder/JpegDecoder';
import type {PhoneCamera} from './phone-camera/PhoneCamera';

export type CaptureServices = {
  PhoneCamera: PhoneCamera;
  cameraLink: CameraLink;
  decodeJpeg: DecodeJpeg;
};
