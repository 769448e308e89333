import {execFileSync} from 'node:child_process';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';

const ENCODER_ARGUMENTS = [
  '-an',
  '-c:v',
  'libx264',
  '-preset',
  'ultrafast',
  '-crf',
  '16',
  '-g',
  '30',
];

/** Runs `task` on the temporary MP4 that FFmpeg writes for `args`. */
export async function withGeneratedVideo<Result>(
  args: string[],
  task: (videoPath: string) => Promise<Result>,
): Promise<Result> {
  const directory = mkdtempSync(path.join(tmpdir(), 'throughline-video-'));
  const videoPath = path.join(directory, 'video.mp4');
  try {
    execFileSync('ffmpeg', [
      '-v',
      'error',
      ...args,
      ...ENCODER_ARGUMENTS,
      videoPath,
    ]);
    return await task(videoPath);
  } finally {
    rmSync(directory, {recursive: true});
  }
}
