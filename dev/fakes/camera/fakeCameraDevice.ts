import {
  createTeeTimeline,
  type TeeTimeline,
  type TeeTiming,
} from '../tee-scene/teeTimeline';
import {
  createFakeCameraSettings,
  FAILURE,
  SUCCESS,
  type FakeCameraSettings,
  type Reply,
} from './fakeCameraSettings';

export const CARD_DIRECTORY = '100ZCAME';

export type CardFile = {
  frameIndexes: number[];
  playbackFps: number;
  createdAtMs: number;
};

export type FakeCameraDevice = {
  /** Switches for tests and the preview's panel. */
  faults: {
    isConnectionDropped: boolean;
    isOwnedByAnotherClient: boolean;
    isCardMissing: boolean;
    ignoresRangeHeader: boolean;
  };
  mode: 'standby' | 'rec' | 'rec_ing';
  hasSession: boolean;
  settings: FakeCameraSettings;
  timeline: TeeTimeline;
  filesByPath: Map<string, CardFile>;
  /** Answers a `/ctrl/<route>` request. */
  handleControl(route: string, query: URLSearchParams): Reply;
};

/** The state of a Z CAM E2 that films the tee scene. Its card starts with two swings. */
export function createFakeCameraDevice(timing: TeeTiming): FakeCameraDevice {
  let fileCount = 0;
  let lastPath = '';
  let recordingStartMs = 0;

  function addFile(file: CardFile): void {
    fileCount += 1;
    lastPath = `/DCIM/${CARD_DIRECTORY}/ZCAM${String(fileCount).padStart(4, '0')}.MP4`;
    device.filesByPath.set(lastPath, file);
  }

  function startRecording(): Reply {
    if (device.mode !== 'rec' || device.faults.isCardMissing) {
      return FAILURE;
    }
    device.mode = 'rec_ing';
    recordingStartMs = Date.now();
    return SUCCESS;
  }

  function stopRecording(): Reply {
    if (device.mode !== 'rec_ing') {
      return FAILURE;
    }
    device.mode = 'rec';
    // A high frame rate is captured as such and written at the project's rate.
    const playbackFps = Number(device.settings.values.project_fps);
    const captureFps = Number(device.settings.values.movvfr) || playbackFps;
    addFile({
      frameIndexes: device.timeline.listFrameIndexes(
        recordingStartMs,
        Date.now(),
        captureFps,
      ),
      playbackFps,
      createdAtMs: recordingStartMs,
    });
    return SUCCESS;
  }

  function handleControl(route: string, query: URLSearchParams): Reply {
    const action = query.get('action');
    const isRecording = device.mode === 'rec_ing';
    switch (route) {
      case 'session':
        device.hasSession = action !== 'quit';
        return SUCCESS;
      case 'mode':
        if (action === 'to_rec' && !isRecording) {
          device.mode = 'rec';
        }
        return {...SUCCESS, msg: device.mode};
      case 'rec':
        return action === 'start' ? startRecording() : stopRecording();
      case 'card':
        return device.faults.isCardMissing ? FAILURE : SUCCESS;
      case 'get': {
        const key = query.get('k') ?? '';
        return key === 'last_file_name'
          ? {code: 0, key, ro: 1, type: 3, value: lastPath}
          : device.settings.read(key, isRecording);
      }
      case 'set': {
        const [[key, value] = ['', '']] = query;
        return device.settings.write(key, value, isRecording);
      }
      default:
        return FAILURE;
    }
  }

  const device: FakeCameraDevice = {
    faults: {
      isConnectionDropped: false,
      isOwnedByAnotherClient: false,
      isCardMissing: false,
      ignoresRangeHeader: false,
    },
    mode: 'standby',
    hasSession: false,
    settings: createFakeCameraSettings(),
    timeline: createTeeTimeline(timing),
    filesByPath: new Map(),
    handleControl,
  };

  const frameIndexes = Array.from(
    {length: timing.lastFrameIndex - timing.addressFrameIndex},
    (_, index) => timing.addressFrameIndex + index,
  );
  const dayMs = 86_400_000;
  addFile({
    frameIndexes,
    playbackFps: timing.fps / 2,
    createdAtMs: Date.now() - 2 * dayMs,
  });
  addFile({
    frameIndexes,
    playbackFps: timing.fps,
    createdAtMs: Date.now() - dayMs,
  });
  return device;
}
