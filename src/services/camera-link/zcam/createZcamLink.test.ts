import {
  startTestCamera,
  type TestCamera,
} from '../../../../dev/fakes/camera/startTestCamera';

let camera: TestCamera;

beforeEach(async () => {
  camera = await startTestCamera();
});
afterEach(() => camera.stop());

describe('scan', () => {
  it('finds a camera that advertises itself', async () => {
    expect(await camera.link.scan()).toEqual([
      {address: camera.address, model: 'Z CAM E2', serialNumber: '329A0010009'},
    ]);
  });

  it('finds nothing when the camera does not answer', async () => {
    camera.device.faults.isConnectionDropped = true;

    expect(await camera.link.scan()).toEqual([]);
  });
});

describe('join', () => {
  it('goes through connecting to live', async () => {
    await camera.link.join(camera.address);

    expect(camera.statuses.map(({state}) => state)).toEqual([
      'disconnected',
      'connecting',
      'live',
    ]);
  });

  it('reports a camera that another client owns', async () => {
    camera.device.faults.isOwnedByAnotherClient = true;

    await camera.link.join(camera.address);

    expect(camera.link.getStatus()).toMatchObject({
      state: 'error',
      code: 'busy',
    });
  });

  it('reports a camera that does not answer', async () => {
    camera.device.faults.isConnectionDropped = true;

    await camera.link.join(camera.address);

    expect(camera.link.getStatus()).toMatchObject({
      state: 'error',
      code: 'unreachable',
    });
  });

  it('sends no Authorization header', async () => {
    await camera.link.join(camera.address);
    await camera.link.downloadFile('/DCIM/100ZCAME/ZCAM0001.MP4');

    const headerValues = camera.exchanges.map(
      ({request}) => request.headers.authorization,
    );
    expect(new Set(headerValues)).toEqual(new Set([undefined]));
  });

  it('releases the session on leaving', async () => {
    await camera.link.join(camera.address);

    await camera.link.leave();

    expect(camera.device.hasSession).toBe(false);
  });
});

describe('with local network access denied', () => {
  beforeEach(async () => {
    await camera.stop();
    camera = await startTestCamera(true);
    camera.device.faults.isConnectionDropped = true;
  });

  it('rejects the scan', async () => {
    await expect(camera.link.scan()).rejects.toMatchObject({
      code: 'localNetworkDenied',
    });
  });

  it('names the permission as the reason that joining failed', async () => {
    await camera.link.join(camera.address);

    expect(camera.link.getStatus()).toMatchObject({code: 'localNetworkDenied'});
  });
});

describe('a dropped connection', () => {
  beforeEach(async () => {
    await camera.link.join(camera.address);
    camera.statuses.length = 0;
    camera.device.faults.isConnectionDropped = true;
  });

  it('is lost after exactly three reconnect attempts', async () => {
    await camera.waitForState('disconnected');

    expect(camera.statuses).toMatchObject([
      {state: 'connecting', reconnectAttempt: 1},
      {state: 'connecting', reconnectAttempt: 2},
      {state: 'connecting', reconnectAttempt: 3},
      {state: 'disconnected', lostCamera: {model: 'Z CAM E2'}},
    ]);
  });

  it('is live again if the camera answers an attempt', async () => {
    await camera.waitForState('connecting');
    camera.device.faults.isConnectionDropped = false;
    await camera.waitForState('live');

    expect(camera.statuses.map(({state}) => state)).toEqual([
      'connecting',
      'live',
    ]);
  });
});
