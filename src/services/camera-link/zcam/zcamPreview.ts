import {
  formatCameraAddress,
  type CameraAddress,
} from 'features/connected-camera/cameraAddress';
import {createMjpegSplitter} from 'features/connected-camera/mjpegSplitter';
import type {Unsubscribe} from 'services/subscription';
import type {OpenTcpSocket} from 'services/tcp-socket/TcpSocket';

const STALL_TIMEOUT_MS = 5000;
const REOPEN_DELAY_MS = 1000;
const LAG_CHECK_INTERVAL_MS = 500;
const MAX_EVENT_LOOP_LAG_MS = 2000;

type PreviewOptions = {
  address: CameraAddress;
  openTcpSocket: OpenTcpSocket;
  onImage(jpeg: Uint8Array<ArrayBuffer>): void;
  onInterrupted(): void;
};

function watchEventLoopLag(onLag: () => void): Unsubscribe {
  let previousTickMs = Date.now();
  const timer = setInterval(() => {
    const lagMs = Date.now() - previousTickMs - LAG_CHECK_INTERVAL_MS;
    previousTickMs = Date.now();
    if (lagMs > MAX_EVENT_LOOP_LAG_MS) {
      onLag();
    }
  }, LAG_CHECK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Streams the MJPEG preview, and reopens it whenever it ends, stalls or falls behind. */
export function streamPreview(options: PreviewOptions): Unsubscribe {
  const {address, openTcpSocket, onImage, onInterrupted} = options;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let closeStream: () => void;

  function replaceTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function openStream(): void {
    const splitter = createMjpegSplitter();
    let isOpen = true;

    function reopenLater(): void {
      if (isOpen) {
        closeStream();
        replaceTimer(openStream, REOPEN_DELAY_MS);
        onInterrupted();
      }
    }

    const socket = openTcpSocket({
      ...address,
      // HTTP/1.0 rules out chunked encoding, whose framing would corrupt images.
      text: `GET /mjpeg_stream HTTP/1.0\r\nHost: ${formatCameraAddress(address)}\r\n\r\n`,
      onClose: reopenLater,
      onData(chunk) {
        const newestImage = isOpen ? splitter.push(chunk).pop() : undefined;
        if (newestImage) {
          replaceTimer(reopenLater, STALL_TIMEOUT_MS);
          onImage(newestImage);
        }
      },
    });
    // The socket library decodes every chunk on the JavaScript thread and has no
    // back-pressure, so a stream that outruns it would queue without limit.
    const stopWatchingLag = watchEventLoopLag(reopenLater);
    closeStream = () => {
      isOpen = false;
      stopWatchingLag();
      socket.close();
    };
    replaceTimer(reopenLater, STALL_TIMEOUT_MS);
  }

  openStream();
  return () => {
    clearTimeout(timer);
    closeStream();
  };
}
