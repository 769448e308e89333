import type {R10Shot} from 'features/r10/messages';
import type {Club} from 'features/shots/clubs';

type Profile = [
  ballSpeedMps: number,
  launchAngleDeg: number,
  spinRpm: number,
  smashFactor: number,
];

/** Invented values, typical of a good amateur. */
const PROFILES: Record<Club, Profile> = {
  driver: [65, 12.5, 2800, 1.46],
  '3-wood': [62, 12, 3700, 1.45],
  '5-wood': [60, 13, 4200, 1.44],
  '7-wood': [58, 14, 4700, 1.43],
  '3-hybrid': [58, 13, 4300, 1.42],
  '4-hybrid': [56.5, 14, 4600, 1.41],
  '5-hybrid': [55, 15, 5000, 1.4],
  '3-iron': [57, 12, 4200, 1.41],
  '4-iron': [55.5, 13, 4600, 1.4],
  '5-iron': [54, 14.5, 5100, 1.38],
  '6-iron': [52, 16, 5800, 1.36],
  '7-iron': [49.5, 17.5, 6500, 1.33],
  '8-iron': [47, 19.5, 7300, 1.3],
  '9-iron': [44, 22, 8000, 1.26],
  'pitching-wedge': [41, 25, 8600, 1.22],
  'gap-wedge': [37.5, 28, 9000, 1.16],
  'sand-wedge': [33.5, 31, 9300, 1.08],
  'lob-wedge': [29, 34, 9400, 0.99],
  putter: [2.5, 2, 60, 1.5],
};

/** A triangular distribution from `-spread` to `spread`. */
function sampleDeviation(spread: number): number {
  return (Math.random() - Math.random()) * spread;
}

export function createRealisticShot(
  club: Club,
): Required<Pick<R10Shot, 'ball' | 'club'>> {
  const [ballSpeedMps, launchAngleDeg, spinRpm, smashFactor] = PROFILES[club];
  const speedMps = ballSpeedMps * (1 + sampleDeviation(0.06));
  return {
    ball: {
      speedMps,
      launchAngleDeg: launchAngleDeg * (1 + sampleDeviation(0.15)),
      directionDeg: sampleDeviation(4),
      spinAxisDeg: sampleDeviation(10),
      spinRpm: spinRpm * (1 + sampleDeviation(0.15)),
    },
    club: {speedMps: speedMps / (smashFactor + sampleDeviation(0.03))},
  };
}
