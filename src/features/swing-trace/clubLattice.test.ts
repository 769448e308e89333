import {calculatePosteriors, type LatticeStep} from './clubLattice';
import {createMarkerStep} from './clubPath';

/** Each entry is a candidate's x and its likelihood. */
function createStep(...entries: [number, number][]): LatticeStep {
  return {
    candidates: entries.flatMap(
      ([x]) => createMarkerStep({x, y: 0}, 0, 1).candidates,
    ),
    likelihoods: entries.map(([, likelihood]) => likelihood),
    hiddenLikelihood: 1,
    pace: 1,
  };
}

const createMarker = (x: number) => createMarkerStep({x, y: 0}, 0, 1);

it('prefers a weaker candidate on the path to a stronger one far from it', () => {
  const steps = [
    createMarker(0),
    createStep([10, 20], [95, 40]),
    createMarker(20),
  ];

  expect(calculatePosteriors(steps)[1][0]).toBeGreaterThan(0.9);
});

it('takes the club head as hidden where the evidence is against every candidate', () => {
  const steps = [createMarker(0), createStep([10, 0.01]), createMarker(20)];

  expect(calculatePosteriors(steps)[1][0]).toBeLessThan(0.1);
});

it('gives finite probabilities for markers that are too far apart for any edge', () => {
  const [[first], [second]] = calculatePosteriors([
    createMarker(0),
    createMarker(500),
  ]);

  expect([first, second].every(Number.isFinite)).toBe(true);
});
