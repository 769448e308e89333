import {createShot} from '../../../dev/testing/sampleRecords';
import {matchShotsToClips, type Clip} from './matchShotsToClips';

function createClip(impactAtMs: number, shotId: string | null = null): Clip {
  return {videoId: `clip@${impactAtMs}`, impactAtMs, shotId};
}

function listMatches(clips: Clip[], shotTimesMs: number[]): string[] {
  const shots = shotTimesMs.map(timeMs =>
    createShot({
      id: `shot@${timeMs}`,
      recordedAt: new Date(timeMs).toISOString(),
    }),
  );
  return matchShotsToClips(clips, shots).map(
    ({videoId, shot}) => `${videoId} ${shot.id}`,
  );
}

it('takes the nearest shot', () => {
  expect(listMatches([createClip(10_000)], [6000, 12_000])).toEqual([
    'clip@10000 shot@12000',
  ]);
});

it('takes no shot that is more than 5 s away', () => {
  expect(listMatches([createClip(10_000)], [4999, 15_001])).toEqual([]);
});

it('gives both views of one swing the same shot', () => {
  expect(listMatches([createClip(0), createClip(300)], [2000])).toEqual([
    'clip@0 shot@2000',
    'clip@300 shot@2000',
  ]);
});

it('skips a nearer shot that the previous swing already has', () => {
  expect(
    listMatches([createClip(0, 'shot@3000'), createClip(4500)], [3000, 7500]),
  ).toEqual(['clip@4500 shot@7500']);
});

it('gives one shot to only the first of two swings', () => {
  expect(listMatches([createClip(4500), createClip(0)], [3000])).toEqual([
    'clip@0 shot@3000',
  ]);
});
