import {
  createBallDetector,
  updateBallDetector,
} from 'features/ball-detection/ballDetector';
import type {
  BallDeparture,
  BallRegion,
  BallState,
  CameraLumaPlane,
  TimestampUnit,
} from 'features/ball-detection/types';
import type {Point} from 'features/geometry/types';
import type {LumaFrame} from 'features/luma/types';

/** An ellipse in pixels, placed relative to the centre of the ball region. */
export type SceneObject = Point & {
  radiusX: number;
  radiusY: number;
  luma: number;
};

/** Later objects hide earlier ones. */
export type Scene = {
  objects: SceneObject[];
  /** Multiplies the luma of a column, which is given relative to the region. */
  getLight?: (x: number) => number;
  cameraOffset?: Point;
};

export type PlaybackOptions = {
  frameRate?: number;
  timestampUnit?: TimestampUnit;
  toPlane?: (frame: LumaFrame, timestampMs: number) => CameraLumaPlane;
  detector?: {
    create: typeof createBallDetector;
    update: typeof updateBallDetector;
  };
};

export type Playback = {
  departures: BallDeparture[];
  /** Each state once per change. */
  states: BallState[];
  isRegionStill: boolean;
};

// Reading a global is slow in Jest's sandbox.
const {imul} = Math;

const WIDTH = 96;
const HEIGHT = 112;
const GRASS_LUMA = 100;
const GRASS_VARIATION = 24;
/** Off centre, so that a wrong rotation or mirror misses the ball. */
const REGION: BallRegion = {center: {x: 0.25, y: 0.75}, size: 0.4};

export const BALL: SceneObject = {
  x: 0,
  y: 0,
  radiusX: 3,
  radiusY: 3,
  luma: 230,
};
export const DRIVER: SceneObject = {
  x: 0,
  y: 0,
  radiusX: 8,
  radiusY: 5,
  luma: 30,
};

function getGrassLuma(x: number, y: number): number {
  const seed = imul(x >> 1, 374761393) + imul(y >> 1, 668265263);
  const hash = imul(seed ^ (seed >>> 13), 1274126177) >>> 24;
  return GRASS_LUMA + GRASS_VARIATION * (hash / 255 - 0.5);
}

function renderScene({objects, getLight, cameraOffset}: Scene): LumaFrame {
  const originX = Math.round(REGION.center.x * WIDTH - (cameraOffset?.x ?? 0));
  const originY = Math.round(REGION.center.y * HEIGHT - (cameraOffset?.y ?? 0));
  const pixels = new Uint8Array(WIDTH * HEIGHT);
  for (let column = 0; column < WIDTH; column++) {
    const x = column - originX;
    const light = getLight?.(x) ?? 1;
    const crossed = objects.filter(
      object => Math.abs(x - object.x) <= object.radiusX,
    );
    for (let row = 0; row < HEIGHT; row++) {
      const y = row - originY;
      let luma = getGrassLuma(x, y);
      for (const object of crossed) {
        const distance =
          ((x - object.x) / object.radiusX) ** 2 +
          ((y - object.y) / object.radiusY) ** 2;
        luma = distance <= 1 ? object.luma : luma;
      }
      pixels[row * WIDTH + column] = luma * light;
    }
  }
  return {width: WIDTH, height: HEIGHT, pixels};
}

export function toUprightPlane(
  frame: LumaFrame,
  timestamp: number,
): CameraLumaPlane {
  return {
    ...frame,
    bytesPerRow: frame.width,
    orientation: 'up',
    isMirrored: false,
    timestamp,
  };
}

/** Renders a scene on grass, frame by frame, and feeds it to the live detector. */
export function playScene(
  durationMs: number,
  getScene: (timeMs: number) => Scene,
  {
    frameRate = 25,
    timestampUnit = 'milliseconds',
    toPlane = toUprightPlane,
    detector: {create, update} = {
      create: createBallDetector,
      update: updateBallDetector,
    },
  }: PlaybackOptions = {},
): Playback {
  const detector = create(REGION, timestampUnit);
  const departures: BallDeparture[] = [];
  const states = [detector.state];
  for (let index = 0; index < (durationMs * frameRate) / 1000; index++) {
    const timeMs = (1000 * index) / frameRate;
    const departure = update(
      detector,
      toPlane(renderScene(getScene(timeMs)), timeMs),
    );
    if (departure) {
      departures.push(departure);
    }
    if (detector.state !== states.at(-1)) {
      states.push(detector.state);
    }
  }
  return {departures, states, isRegionStill: detector.isRegionStill};
}

/** The ball lies in the region until 2,000 ms. */
export function getShotScene(timeMs: number): Scene {
  return {objects: timeMs < 2000 ? [BALL] : []};
}

export function listDepartureTimes({departures}: Playback): number[] {
  return departures.map(departure =>
    Math.round(departure.departureTimestampMs),
  );
}
