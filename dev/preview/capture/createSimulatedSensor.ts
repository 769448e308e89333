import axios from 'axios';
import {sleep} from 'features/async/sleep';
import {createMjpegSplitter} from 'features/connected-camera/mjpegSplitter';
import {getMediaErrorCode} from 'features/media/mediaError';
import type {FileStore} from 'services/file-store/FileStore';
import type {
  DecodedImage,
  ImageListener,
} from 'services/jpeg-decoder/JpegDecoder';
import type {Recording, RecordingEndReason} from 'services/recording/Recording';
import {
  createTeeTimeline,
  type TeeTimeline,
  type TeeView,
} from '../../fakes/tee-scene/teeTimeline';
import {TEE_TIMING} from '../../fakes/tee-scene/teeTiming';
import {decodeJpegInBrowser} from './decodeJpegInBrowser';

const FRAME_INTERVAL_MS = 1000 / TEE_TIMING.fps;

export type SimulatedSensor = {
  timeline: TeeTimeline;
  /** Delivers every frame in order until `signal` aborts, however late the page runs. */
  streamFrames(
    view: TeeView,
    onImage: ImageListener,
    signal: AbortSignal,
  ): Promise<void>;
  startRecording(
    view: TeeView,
    path: string,
    fps: number,
  ): Recording<RecordingEndReason>;
  /** Ends the recording in progress as the system would. */
  endRecording(reason: RecordingEndReason): void;
};

/** Films the tee scene, whose frames and recordings come from the fake camera's server. */
export function createSimulatedSensor(
  cameraUrl: string,
  fileStore: FileStore,
): SimulatedSensor {
  const http = axios.create({
    baseURL: `${cameraUrl}/dev`,
    responseType: 'arraybuffer',
  });
  const timeline = createTeeTimeline(TEE_TIMING);
  const jpegsByView: Partial<Record<TeeView, Uint8Array<ArrayBuffer>[]>> = {};
  let endActiveRecording: ((reason: RecordingEndReason) => void) | undefined;

  async function loadJpegs(view: TeeView): Promise<Uint8Array<ArrayBuffer>[]> {
    const {data} = await http.get<ArrayBuffer>(`/phone-frames?view=${view}`);
    return createMjpegSplitter().push(new Uint8Array(data));
  }

  async function writeVideo(
    view: TeeView,
    path: string,
    startMs: number,
    fps: number,
  ): Promise<void> {
    const frameIndexes = timeline.listFrameIndexes(startMs, Date.now(), fps);
    const {data} = await http.post<ArrayBuffer>(`/phone-video?view=${view}`, {
      frameIndexes,
      fps,
    });
    await fileStore.appendBytes(path, new Uint8Array(data));
  }

  return {
    timeline,

    async streamFrames(view, onImage, signal) {
      const jpegs = (jpegsByView[view] ??= await loadJpegs(view));
      let frame: {index: number; image: DecodedImage} | undefined;
      for (
        let timeMs = Date.now();
        !signal.aborted;
        timeMs += FRAME_INTERVAL_MS
      ) {
        const index = timeline.getFrameIndexAt(timeMs);
        if (frame?.index !== index) {
          frame = {index, image: await decodeJpegInBrowser(jpegs[index])};
        }
        await onImage(frame.image, timeMs);
        await sleep(timeMs + FRAME_INTERVAL_MS - Date.now());
      }
    },

    startRecording(view, path, fps) {
      const startMs = Date.now();
      let end: (reason: RecordingEndReason) => void;
      const ended = new Promise<RecordingEndReason>(resolve => {
        end = resolve;
        endActiveRecording = resolve;
      });
      return {
        getDurationMs: () => Date.now() - startMs,
        stop: () => end('stopped'),
        result: ended.then(reason =>
          writeVideo(view, path, startMs, fps).then(
            () => reason,
            error =>
              getMediaErrorCode(error) === 'diskFull'
                ? 'storageFull'
                : 'interrupted',
          ),
        ),
      };
    },

    endRecording: reason => endActiveRecording?.(reason),
  };
}
