'worklet';

import type {Point} from 'features/geometry/types';

import {getAreaMean} from './areaSums';
import type {Background} from './background';
import {type Body} from './body';
import type {Motion} from './motion';
import {findPeaks, measureBlob} from './peaks';
import {measureRidges, type Ridges} from './ridges';
import {sampleLuma} from './sampleLuma';
import {findShaft, measureRay, projectOnShaft} from './shaft';
import type {ClubCandidate, Shaft} from './types';
import type {ClubFeatures} from './weights';

type Scene = {
  motion: Motion;
  ridges: Ridges;
  background: Background;
  body: Body;
};
type Detection = Point & {
  shaft: Shaft;
  reliability: number;
  blob: number;
  radius: number;
};

const RELIABLE_SUPPORT_PX = 15;
const MAX_SUPPORT_PX = 50;
/** Distances from the body's centre between which a club head usually is. */
const NEAR_RADIUS_PX = 45;
const FAR_RADIUS_PX = 130;
const ON_SHAFT_DISTANCE_PX = 4;
const SHADOW_DISTANCE_PX = 18;
/** Below this distance under the body's centre, a candidate is near the ground. */
const GROUND_DISTANCE_PX = 45;
const LUMA_SCALE = 60;

function detectClub({motion, ridges, body}: Scene, peak: Point): Detection {
  const shaft = findShaft(motion, ridges, peak, body.center);
  return {
    x: peak.x,
    y: peak.y,
    shaft,
    reliability: Math.min(shaft.support / RELIABLE_SUPPORT_PX, 1),
    blob: measureBlob(motion, peak, 2).mean,
    radius: Math.hypot(peak.x - body.center.x, peak.y - body.center.y),
  };
}

function liesOnShaft(
  point: Point,
  shaft: Shaft,
  maxDistancePx: number,
): boolean {
  const {along, across} = projectOnShaft(shaft, point);
  return (
    across < ON_SHAFT_DISTANCE_PX &&
    along > ON_SHAFT_DISTANCE_PX &&
    along < maxDistancePx
  );
}

/** How convincingly a detection further out has its shaft through this one. */
function measureCoverage(
  detection: Detection,
  detections: Detection[],
): number {
  const coverages = detections
    .filter(
      other =>
        other.radius > detection.radius &&
        liesOnShaft(
          detection,
          other.shaft,
          other.shaft.length + ON_SHAFT_DISTANCE_PX,
        ),
    )
    .map(
      other =>
        Math.min(other.blob / detection.blob, 1) ** 2 * other.reliability,
    );
  return Math.max(0, ...coverages);
}

/** How much larger a blob just above it is. Near the ground, that is the club head over its shadow. */
function measureOvershadowing(
  detection: Detection,
  detections: Detection[],
): number {
  const excesses = detections
    .filter(
      other =>
        other.y < detection.y - ON_SHAFT_DISTANCE_PX &&
        Math.hypot(other.x - detection.x, other.y - detection.y) <
          SHADOW_DISTANCE_PX,
    )
    .map(other => other.blob - detection.blob);
  return Math.max(0, ...excesses);
}

function measureFeatures(
  scene: Scene,
  detection: Detection,
  detections: Detection[],
): ClubFeatures {
  const {motion, ridges, background, body} = scene;
  const {x, y, shaft, reliability, radius} = detection;
  const support = Math.min(shaft.support / MAX_SUPPORT_PX, 1);
  const backwards = {x: -shaft.direction.x, y: -shaft.direction.y};
  const continuation = measureRay(
    motion.frame,
    ridges,
    shaft.origin,
    backwards,
    6,
    16,
  );
  const brightness =
    ((sampleLuma(motion.frame, x, y) - sampleLuma(background, x, y)) *
      background.gain) /
    LUMA_SCALE;
  const inward = projectOnShaft(shaft, body.center).along / (radius + 1);
  return {
    bias: 1,
    blob: detection.blob,
    fastBlob: getAreaMean(motion.fast, x, y, 4),
    movingSurround: 3 * getAreaMean(motion.moving, x, y, 22),
    foregroundSurround: 2 * getAreaMean(motion.foreground, x, y, 16),
    localActivity: 4 * getAreaMean(body.activity, x, y, 4),
    support,
    continuation,
    supportedContinuation: support * continuation,
    inwardShaft: reliability * inward,
    shadowLikeness:
      y > body.center.y + GROUND_DISTANCE_PX && brightness < 0
        ? 3 * measureOvershadowing(detection, detections)
        : 0,
    coverage: measureCoverage(detection, detections),
    nearness: Math.max(1 - radius / NEAR_RADIUS_PX, 0),
    farness: Math.max(radius - FAR_RADIUS_PX, 0) / 20,
    ballLikeness: (1 - reliability) * Math.min(Math.max(brightness, 0), 1),
  };
}

export function findClubCandidates(
  motion: Motion,
  background: Background,
  body: Body,
): ClubCandidate[] {
  const scene = {
    motion,
    ridges: measureRidges(motion, background),
    background,
    body,
  };
  const detections = findPeaks(motion, body).map(peak =>
    detectClub(scene, peak),
  );
  return detections.map(detection => ({
    x: detection.x,
    y: detection.y,
    shaft: detection.shaft,
    reliability: detection.reliability,
    luma: sampleLuma(motion.frame, detection.x, detection.y) * background.gain,
    features: measureFeatures(scene, detection, detections),
  }));
}
