import type {Shot} from 'data/shot-sessions/shotSessionsSlice';
import type {FrameDrawing} from 'features/drawing/types';
import {randomUUID} from 'node:crypto';
import {createDrawing, createShape} from '../fakes/drawing/shapes';

export const LEARNER = {role: 'learner', nickname: 'Lee'} as const;

export const COACH = {
  role: 'coach',
  nickname: 'Cora',
  isPublicProfile: true,
} as const;

export const MONITOR_SETTINGS = {
  altitudeM: 120,
  mode: 'outdoor',
  targetDistanceM: 150,
  club: '7i',
} as const;

/** A drawing with one line for each of `shapeIds`. */
export function drawLines(
  frameIndex: number,
  ...shapeIds: string[]
): FrameDrawing {
  const shapes = shapeIds.map(id =>
    createShape(
      'line',
      [
        [0.25, 0.25],
        [0.75, 0.5],
      ],
      {id},
    ),
  );
  return createDrawing(frameIndex, shapes);
}

export function createShot(overrides: Partial<Shot> = {}): Shot {
  return {
    id: randomUUID(),
    club: '7i',
    recordedAt: '2026-05-01T10:05:00.000Z',
    carryM: 140,
    totalM: 148,
    apexM: 27,
    launchAngleDeg: 17,
    spinRpm: 6500,
    ballSpeedMps: 52,
    clubSpeedMps: null,
    launchDirectionDeg: -1,
    spinAxisDeg: 3,
    lateralOffsetM: -4,
    ...overrides,
  };
}

/** The fields of a saved session with one shot. */
export function createShotSession(id: string = randomUUID(), club = '7i') {
  return {
    id,
    startedAt: '2026-05-01T10:00:00.000Z',
    endedAt: '2026-05-01T11:00:00.000Z',
    shots: [createShot({club})],
  };
}
