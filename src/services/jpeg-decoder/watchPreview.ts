import type {CameraLink} from 'services/camera-link/CameraLink';
import type {Unsubscribe} from 'services/subscription';
import type {DecodeJpeg, ImageListener} from './JpegDecoder';

/** Decodes the live preview. An image that arrives while another is handled is dropped. */
export function watchPreview(
  cameraLink: Pick<CameraLink, 'subscribeToPreview'>,
  decodeJpeg: DecodeJpeg,
  onImage: ImageListener,
): Unsubscribe {
  let isBusy = false;
  return cameraLink.subscribeToPreview(jpeg => {
    if (isBusy) {
      return;
    }
    isBusy = true;
    const receivedAtMs = Date.now();
    decodeJpeg(jpeg)
      .then(image => onImage(image, receivedAtMs))
      // A corrupt image is replaced by the next one.
      .catch(() => undefined)
      .finally(() => {
        isBusy = false;
      });
  });
}
