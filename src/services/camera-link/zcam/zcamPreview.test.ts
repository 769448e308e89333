import type {TcpRequest} from 'services/tcp-socket/TcpSocket';
import {
  startTestCamera,
  TEST_JPEG,
} from '../../../../dev/fakes/camera/startTestCamera';
import {streamPreview} from './zcamPreview';

it('receives images from the camera over a TCP socket', async () => {
  const camera = await startTestCamera();
  await camera.link.join(camera.address);

  const image = await new Promise(resolve => {
    const unsubscribe = camera.link.subscribeToPreview(jpeg => {
      unsubscribe();
      resolve(jpeg);
    });
  });
  await camera.stop();

  expect(image).toEqual(TEST_JPEG);
});

describe('with a scripted socket', () => {
  let sockets: TcpRequest[];
  let images: Uint8Array[];
  let unsubscribe: () => void;

  beforeEach(() => {
    jest.useFakeTimers();
    sockets = [];
    images = [];
    unsubscribe = streamPreview({
      address: {host: '127.0.0.1', port: 80},
      openTcpSocket(request) {
        sockets.push(request);
        return {close: request.onClose};
      },
      onImage: image => images.push(image),
      onInterrupted() {},
    });
  });
  afterEach(() => jest.useRealTimers());

  it('keeps only the newest image of a chunk', () => {
    const newerJpeg = TEST_JPEG.with(6, 8);

    sockets[0].onData(Uint8Array.of(...TEST_JPEG, ...newerJpeg));

    expect(images).toEqual([newerJpeg]);
  });

  it('reopens a closed stream once', () => {
    sockets[0].onClose();
    sockets[0].onClose();
    jest.advanceTimersByTime(1000);

    expect(sockets).toHaveLength(2);
  });

  it('reopens a stream that stalls for 5 s', () => {
    jest.advanceTimersByTime(6000);

    expect(sockets).toHaveLength(2);
  });

  it('reopens a stream when the JavaScript thread falls 2 s behind', () => {
    jest.setSystemTime(Date.now() + 2001);
    jest.advanceTimersByTime(1500);

    expect(sockets).toHaveLength(2);
  });

  it('does not reopen after unsubscribing', () => {
    unsubscribe();
    jest.advanceTimersByTime(60_000);

    expect(sockets).toHaveLength(1);
  });
});
