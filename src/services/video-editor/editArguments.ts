import type {Size} from 'features/geometry/types';
import {getEndTimeMs, getFrameStartMs} from 'features/media/containerTime';
import {
  calculateBitrate,
  fitLongSide,
  getEncodedSize,
} from 'features/media/outputFormat';
import type {VideoFile} from 'features/media/videoFile';
import {
  type FrameRange,
  getRangeDurationMs,
} from 'features/timeline/frameTable';
import type {VideoEncoder} from 'services/ffmpeg/Ffmpeg';
import {
  buildRangeInput,
  buildTrimFilter,
  formatSeconds,
} from 'services/ffmpeg/rangeArguments';

export type PictureEdit = {
  video: VideoFile;
  /** Absolute. */
  inputPath: string;
  range: FrameRange;
  size: Size;
  isMirrored?: boolean;
  /** The arguments of a second input, which is stretched over the picture. */
  overlayInput?: string[];
};

/** Divisible by every common frame rate, and within the MPEG-4 encoder's limit of 65,535. */
const OUTPUT_TIMESCALE = 60_000;
/** Short intervals keep stepping backwards fast. */
const KEYFRAME_INTERVAL_FRAMES = 30;

const WITHOUT_METADATA = ['-map_metadata', '-1', '-map_chapters', '-1'];
// Cameras also record PCM, which MP4 cannot hold.
const AAC_AUDIO = ['-c:a', 'aac', '-b:a', '160k'];
const MP4_OUTPUT = [
  ...WITHOUT_METADATA,
  '-movflags',
  '+faststart',
  '-f',
  'mp4',
];

const JPEG_OUTPUT = [
  ...['-an', '-frames:v', '1', '-c:v', 'mjpeg', '-q:v', '2'],
  ...[...WITHOUT_METADATA, '-f', 'image2', '-update', '1'],
];

function buildInputs({
  video,
  inputPath,
  range,
  overlayInput = [],
}: PictureEdit) {
  return [...buildRangeInput(video, inputPath, range), ...overlayInput];
}

/** A filter graph whose last chain is left open for further filters. */
function buildPictureGraph(edit: PictureEdit): string {
  const {video, range, size, isMirrored, overlayInput} = edit;
  const scale = `scale=${size.width}:${size.height}`;
  const picture = [
    buildTrimFilter(video, range),
    'setpts=PTS-STARTPTS',
    scale,
    'setsar=1',
    ...(isMirrored ? ['hflip'] : []),
  ].join(',');
  return overlayInput
    ? `[0:v:0]${picture}[picture];[1:v]${scale}[drawing];[picture][drawing]overlay`
    : `[0:v:0]${picture}`;
}

function buildAudioArguments({video, range}: PictureEdit): string[] {
  if (!video.hasAudio) {
    return [];
  }
  const startMs = getFrameStartMs(video, range.startFrameIndex);
  const start = formatSeconds(startMs);
  const end = formatSeconds(
    startMs + getRangeDurationMs(video.frameTable, range),
  );
  return [
    ...['-map', '0:a:0', ...AAC_AUDIO],
    ...['-af', `atrim=start=${start}:end=${end},asetpts=PTS-${start}/TB`],
  ];
}

export function buildEncodeArguments(
  edit: PictureEdit,
  encoder: VideoEncoder,
  outputPath: string,
): string[] {
  const size = getEncodedSize(fitLongSide(edit.size, encoder.maxSidePx));
  const graph = `${buildPictureGraph({...edit, size})},format=yuv420p[output]`;
  return [
    ...buildInputs(edit),
    ...['-filter_complex', graph, '-map', '[output]'],
    ...['-c:v', encoder.name, ...(encoder.extraArguments ?? [])],
    ...['-b:v', String(calculateBitrate(size, edit.video.frameRate))],
    ...['-g', String(KEYFRAME_INTERVAL_FRAMES)],
    // Keeps each frame and its own timestamp, also at a variable frame rate.
    ...[
      '-fps_mode',
      'passthrough',
      '-enc_time_base:v',
      `1/${OUTPUT_TIMESCALE}`,
    ],
    ...buildAudioArguments(edit),
    ...MP4_OUTPUT,
    outputPath,
  ];
}

export function buildStillArguments(
  edit: PictureEdit,
  outputPath: string,
): string[] {
  // JPEG is always read as full-range BT.601, whatever the video uses.
  const toJpegColors = 'scale=out_color_matrix=bt601:out_range=full';
  const graph = `${buildPictureGraph(edit)},${toJpegColors},format=yuvj420p`;
  return [
    ...buildInputs(edit),
    '-filter_complex',
    graph,
    ...JPEG_OUTPUT,
    outputPath,
  ];
}

/** Re-encodes a photo as an upright JPEG with no EXIF data. */
export function buildPhotoArguments(
  inputPath: string,
  outputPath: string,
): string[] {
  return [
    '-i',
    inputPath,
    '-vf',
    'format=yuvj420p',
    ...JPEG_OUTPUT,
    outputPath,
  ];
}

export function buildCopyArguments(
  video: VideoFile,
  inputPath: string,
  outputPath: string,
): string[] {
  return [
    ...['-copyts', '-i', inputPath, '-map', '0:v:0', '-c:v', 'copy'],
    // Leaves out what an edit list hides after the end.
    ...['-t', formatSeconds(getEndTimeMs(video))],
    // Apple's players refuse HEVC under FFmpeg's default tag, hev1.
    ...(video.codec === 'hevc' ? ['-tag:v', 'hvc1'] : []),
    ...(video.hasAudio ? ['-map', '0:a:0', ...AAC_AUDIO] : []),
    ...MP4_OUTPUT,
    outputPath,
  ];
}
