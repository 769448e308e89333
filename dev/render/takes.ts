import type {FramingName} from './camera';
import type {Launch} from './motion/ball';
import type {ClubName} from './motion/clubs';
import type {Variation} from './motion/swing';
import {TEE_TIMES_S} from './motion/teeVisit';
import type {OutfitName, SkyName} from './scene/palettes';

/** The description of one video. */
export type Take = {
  name: string;
  view: 'face-on' | 'down-the-line';
  framing: FramingName;
  fps: number;
  club: ClubName;
  variation: Variation;
  /** In a `teeVisit` the tee starts empty, and the ball rolls in. */
  action: 'shot' | 'practice' | 'teeVisit';
  launch: Launch;
  outfit: OutfitName;
  sky: SkyName;
  /** First and last instant, in seconds from impact. */
  rangeS: [start: number, end: number];
  /** In seconds from impact. */
  thumbnailTimeS: number;
};

const DRIVE = {speedMps: 66, elevationDeg: 14, azimuthDeg: 3, spinAxisDeg: -4};
const IRON_SHOT = {
  speedMps: 50,
  elevationDeg: 19,
  azimuthDeg: 3,
  spinAxisDeg: 0,
};
const SLICE = {speedMps: 46, elevationDeg: 20, azimuthDeg: 1, spinAxisDeg: 28};

const TEE_VISIT: Partial<Take> = {
  fps: 30,
  club: 'iron',
  action: 'teeVisit',
  rangeS: [TEE_TIMES_S.start, TEE_TIMES_S.end],
  thumbnailTimeS: -1.2,
};

function defineTake(name: string, overrides: Partial<Take>): Take {
  return {
    name,
    view: 'face-on',
    framing: 'portrait',
    fps: 60,
    club: 'driver',
    variation: 'model',
    action: 'shot',
    launch: overrides.club === 'iron' ? IRON_SHOT : DRIVE,
    outfit: 'blue',
    sky: 'noon',
    rangeS: [-2, 2],
    thumbnailTimeS: -0.27,
    ...overrides,
  };
}

export const TAKES: Take[] = [
  defineTake('driver-face-on', {thumbnailTimeS: -0.13}),
  defineTake('tee-face-on', {...TEE_VISIT, framing: 'teePortrait'}),
  defineTake('tee-down-the-line', {
    ...TEE_VISIT,
    view: 'down-the-line',
    framing: 'teeLandscape',
  }),
  defineTake('driver-down-the-line', {
    view: 'down-the-line',
    outfit: 'white',
    rangeS: [-2, 3],
  }),
  defineTake('iron-face-on-finish', {
    framing: 'landscape',
    club: 'iron',
    outfit: 'red',
    sky: 'dusk',
    thumbnailTimeS: 0.7,
  }),
  defineTake('iron-over-the-top', {
    view: 'down-the-line',
    club: 'iron',
    variation: 'overTheTop',
    launch: SLICE,
    outfit: 'teal',
    sky: 'dusk',
    rangeS: [-2, 3],
    thumbnailTimeS: -0.14,
  }),
  defineTake('iron-sway', {
    fps: 30,
    club: 'iron',
    variation: 'sway',
    outfit: 'yellow',
    sky: 'overcast',
    thumbnailTimeS: -0.5,
  }),
  defineTake('driver-reverse-spine', {
    fps: 30,
    variation: 'reverseSpine',
    outfit: 'black',
  }),
  defineTake('putt-face-on', {
    framing: 'landscape',
    fps: 30,
    club: 'putter',
    outfit: 'white',
    rangeS: [-2, 3],
    thumbnailTimeS: 0.5,
  }),
  defineTake('iron-practice-swing', {
    fps: 30,
    club: 'iron',
    action: 'practice',
    outfit: 'black',
    sky: 'dusk',
    thumbnailTimeS: -0.73,
  }),
  defineTake('iron-down-the-line', {
    view: 'down-the-line',
    framing: 'landscape',
    club: 'iron',
    outfit: 'yellow',
    rangeS: [-2, 2.5],
    thumbnailTimeS: -1.2,
  }),
  defineTake('driver-down-the-line-dusk', {
    view: 'down-the-line',
    sky: 'dusk',
    rangeS: [-1.8, 2.2],
    thumbnailTimeS: 0.4,
  }),
  defineTake('driver-face-on-120fps', {
    fps: 120,
    outfit: 'red',
    sky: 'overcast',
    rangeS: [-1.7, 1.3],
    thumbnailTimeS: 0.05,
  }),
];
