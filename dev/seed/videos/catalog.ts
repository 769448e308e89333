import path from 'node:path';

import type {VideoCategory} from 'data/videos/videosSlice';

export type DemoVideo = {name: string; title: string; category: VideoCategory};

/** Library videos, in display order. Equipment is empty on purpose. */
// prettier-ignore
export const DEMO_VIDEOS: DemoVideo[] = [
  {name: 'iron-face-on-finish', title: 'Hold a balanced finish', category: 'swing'},
  {name: 'driver-down-the-line', title: 'A wide, stable top', category: 'swing'},
  {name: 'driver-face-on', title: 'Keep your lag', category: 'swing'},
  {name: 'iron-down-the-line', title: 'Posture at address', category: 'swing'},
  {name: 'iron-over-the-top', title: 'Over the top: why you slice', category: 'swing'},
  {name: 'putt-face-on', title: 'Rock the shoulders, quiet hands', category: 'putting'},
  {name: 'iron-sway', title: 'Spot a sway off the ball', category: 'weightShift'},
  {name: 'driver-reverse-spine', title: 'Reverse spine angle at the top', category: 'spineTurn'},
  {name: 'iron-practice-swing', title: 'Rehearse a 3:1 tempo', category: 'practiceTips'},
  {name: 'driver-face-on-120fps', title: 'Model driver swing, face-on', category: 'proSwings'},
  {name: 'driver-down-the-line-dusk', title: 'Model driver swing, down the line', category: 'proSwings'},
];

/** Scenes for the fake cameras, with identical timing. */
export const TEE_VIDEO_NAMES = ['tee-face-on', 'tee-down-the-line'];

/** Paths are absolute, provided that the process runs in the project root. */
export function getDemoVideoPaths(
  name: string,
): Record<'video' | 'thumbnail' | 'labels', string> {
  const basePath = path.resolve('dev/seed/videos', name);
  return {
    video: `${basePath}.mp4`,
    thumbnail: `${basePath}.jpg`,
    labels: `${basePath}.json`,
  };
}
