import {
  formatCameraAddress,
  type CameraAddress,
} from 'features/connected-camera/cameraAddress';
import {
  CameraError,
  getCameraErrorCode,
  type CameraErrorCode,
} from 'features/connected-camera/cameraError';
import type {CameraDiscovery} from 'services/camera-discovery/CameraDiscovery';
import type {FileStore} from 'services/file-store/FileStore';
import {CACHE_DIRECTORY, getFileName} from 'services/file-store/paths';
import {createMutex} from 'features/async/createMutex';
import type {OpenTcpSocket} from 'services/tcp-socket/TcpSocket';

import type {CameraInfo, CameraLink, CameraStatus} from '../CameraLink';
import {
  DEFAULT_CONNECTION_TIMINGS,
  monitorConnection,
  type ConnectionMonitor,
  type ConnectionTimings,
} from '../connectionMonitor';
import {downloadWithResume} from '../downloadWithResume';
import {scanForCameras, ZCAM_SERVICE_TYPE} from './scanForCameras';
import {createZcamClient, type ZcamClient} from './zcamClient';
import {
  deleteFile,
  listFiles,
  readFileDetails,
  readThumbnail,
} from './zcamFiles';
import {streamPreview} from './zcamPreview';
import {createZcamRecorder, type ZcamRecorder} from './zcamRecorder';
import {closeSession, openSession, renewSession} from './zcamSession';
import {readSettings, writeSetting} from './zcamSettings';

const PARTIAL_DOWNLOAD_DIRECTORY = `${CACHE_DIRECTORY}/camera-downloads`;

export type ZcamLinkOptions = {
  defaultAddresses: CameraAddress[];
  discovery: CameraDiscovery;
  openTcpSocket: OpenTcpSocket;
  fileStore: FileStore;
  timings?: ConnectionTimings;
};

type Device = {client: ZcamClient; recorder: ZcamRecorder};

export function createZcamLink(options: ZcamLinkOptions): CameraLink {
  const {discovery, openTcpSocket, fileStore} = options;
  const statusListeners = new Set<() => void>();
  // Kept across joins, so that a recording that outlived its connection is stopped.
  const devicesByAddress = new Map<string, Device>();
  const runTransition = createMutex();
  let status: CameraStatus = {state: 'disconnected'};
  // Kept after leaving, so that a recording can still be downloaded.
  let currentDevice: Device | null = null;
  let monitor: ConnectionMonitor | null = null;

  function setStatus(newStatus: CameraStatus): void {
    status = newStatus;
    statusListeners.forEach(listener => listener());
  }

  function getDevice(): Device {
    if (!currentDevice) {
      throw new CameraError('unreachable', 'No camera was joined');
    }
    return currentDevice;
  }

  function findOrCreateDevice(address: CameraAddress): Device {
    const key = formatCameraAddress(address);
    const client = createZcamClient(address);
    const device = devicesByAddress.get(key) ?? {
      client,
      recorder: createZcamRecorder(client),
    };
    devicesByAddress.set(key, device);
    return device;
  }

  function startMonitor({client, recorder}: Device, camera: CameraInfo): void {
    monitor = monitorConnection({
      ...(options.timings ?? DEFAULT_CONNECTION_TIMINGS),
      async sendHeartbeat() {
        await renewSession(client);
        await recorder.synchronize();
      },
      onReconnecting: reconnectAttempt =>
        setStatus({state: 'connecting', reconnectAttempt}),
      onReconnected: () => setStatus({state: 'live', camera}),
      onLost() {
        monitor = null;
        recorder.abandon();
        setStatus({state: 'disconnected', lostCamera: camera});
      },
    });
  }

  async function classifyJoinError(error: unknown): Promise<CameraErrorCode> {
    const code = getCameraErrorCode(error);
    const isDenied =
      code === 'unreachable' &&
      (await discovery.isLocalNetworkDenied(ZCAM_SERVICE_TYPE));
    return isDenied ? 'localNetworkDenied' : code;
  }

  async function disconnect(): Promise<void> {
    const device = monitor ? currentDevice : null;
    monitor?.stop();
    monitor = null;
    setStatus({state: 'disconnected'});
    if (device) {
      await device.recorder.stop();
      device.recorder.abandon();
      // An unreachable camera has no session left to release.
      await closeSession(device.client).catch(() => undefined);
    }
  }

  async function connect(address: CameraAddress): Promise<void> {
    await disconnect();
    setStatus({state: 'connecting'});
    const device = findOrCreateDevice(address);
    try {
      const camera = await openSession(device.client);
      await device.recorder.synchronize();
      currentDevice = device;
      startMonitor(device, camera);
      setStatus({state: 'live', camera});
    } catch (error) {
      setStatus({
        state: 'error',
        address,
        code: await classifyJoinError(error),
      });
    }
  }

  return {
    scan: () => scanForCameras(options.defaultAddresses, discovery),
    join: address => runTransition(() => connect(address)),
    leave: () => runTransition(disconnect),
    getStatus: () => status,
    subscribeToStatus(listener) {
      statusListeners.add(listener);
      return () => statusListeners.delete(listener);
    },
    subscribeToPreview: onImage =>
      streamPreview({
        address: getDevice().client.address,
        openTcpSocket,
        onImage,
        onInterrupted: () => monitor?.checkNow(),
      }),
    readSettings: async () => readSettings(getDevice().client),
    writeSetting: async (key, value) =>
      writeSetting(getDevice().client, key, value),
    startRecording: async () => getDevice().recorder.start(),
    listFiles: async () => listFiles(getDevice().client),
    readFileDetails: async path => readFileDetails(getDevice().client, path),
    readThumbnail: async path => readThumbnail(getDevice().client, path),
    deleteFile: async path => deleteFile(getDevice().client, path),
    async downloadFile(cameraPath, taskOptions) {
      const {client} = getDevice();
      // File names repeat after a card is formatted. The creation time tells them apart.
      const {createdAtMs} = await readFileDetails(client, cameraPath);
      return downloadWithResume(fileStore, {
        ...taskOptions,
        url: client.getUrl(cameraPath),
        partialPath: `${PARTIAL_DOWNLOAD_DIRECTORY}/${createdAtMs}-${getFileName(cameraPath)}`,
      });
    },
  };
}
