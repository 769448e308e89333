import type * as VideoTrim from 'react-native-video-trim';

import {createMutex} from 'features/async/createMutex';
import {getFrameStartMs} from 'features/media/containerTime';
import {throwIfAborted} from 'features/media/mediaError';
import {THUMBNAIL_MAX_SIDE_PX} from 'features/media/outputFormat';
import type {FfmpegLibrary, VideoEncoder} from 'services/ffmpeg/Ffmpeg';
import type {FileStore} from 'services/file-store/FileStore';
import type {PhonePlatform} from 'services/video-surface/seekTarget';

import {createFfmpegVideoEditor} from './createFfmpegVideoEditor';
import type {VideoEditor} from './VideoEditor';

export type VideoTrimLibrary = FfmpegLibrary &
  Pick<typeof VideoTrim, 'getFrameAt'>;

const THUMBNAIL_QUALITY = 80;

/** The only software encoder in the phone's FFmpeg. Android plays it up to about 720p. */
const MPEG4_ENCODER: VideoEncoder = {name: 'mpeg4', maxSidePx: 1280};

const ENCODERS: Record<PhonePlatform, VideoEncoder[]> = {
  ios: [{name: 'h264_videotoolbox', extraArguments: ['-allow_sw', '1']}],
  android: [
    {name: 'h264_mediacodec'},
    {name: 'hevc_mediacodec', extraArguments: ['-tag:v', 'hvc1']},
    MPEG4_ENCODER,
  ],
};

export function createNativeVideoEditor(
  library: VideoTrimLibrary,
  platform: PhonePlatform,
  fileStore: FileStore,
): VideoEditor {
  const editor = createFfmpegVideoEditor(
    {library, fileStore},
    ENCODERS[platform],
  );
  // getFrameAt names its output by the current second, so calls must not overlap.
  const runExclusive = createMutex();

  const createThumbnail: VideoEditor['createThumbnail'] = request =>
    runExclusive(async () => {
      const {video, frameIndex, outputPath, signal} = request;
      throwIfAborted(signal);
      const frame = await library
        .getFrameAt(fileStore.getUri(video.path), {
          time: Math.ceil(getFrameStartMs(video, frameIndex)),
          format: 'jpeg',
          quality: THUMBNAIL_QUALITY,
          maxWidth: THUMBNAIL_MAX_SIDE_PX,
          maxHeight: THUMBNAIL_MAX_SIDE_PX,
        })
        .catch(() => undefined);
      // The system has few hardware decoders, and open players may hold them all.
      await (frame
        ? fileStore.adoptFile(frame.outputPath, outputPath)
        : editor.createThumbnail(request));
    });

  return {...editor, createThumbnail};
}
