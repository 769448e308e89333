import fc from 'fast-check';
import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {createSimulatedPlayer} from '../../../dev/fakes/playback/simulatedSurface';
import {createPlayer} from './createPlayer';
import {getFramePosition, stepFrames} from './framePosition';
import {linkPlayers} from './linkPlayers';
import type {Player} from './types';

const fastTable = createConstantRateTable(240 * 70, 240);
const slowTable = createConstantRateTable(30 * 70, 30);
const SLOW_FRAME_MS = 1000 / 30;

function linkAtFrames(leaderIndex: number, followerIndex: number) {
  const leader = createPlayer(fastTable, leaderIndex);
  const follower = createPlayer(slowTable, followerIndex);
  const unlink = linkPlayers(
    leader,
    follower,
    getFramePosition(follower).timestampMs -
      getFramePosition(leader).timestampMs,
  );
  return {leader, follower, unlink};
}

function stepRepeatedly(player: Player, direction: number, count: number) {
  for (let index = 0; index < count; index++) {
    stepFrames(player, direction);
  }
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('stepping', () => {
  it('moves a 30 fps follower one frame per eight frames of a 240 fps leader', () => {
    const {leader, follower} = linkAtFrames(1003, 50);

    stepRepeatedly(leader, 1, 80);

    expect(follower.getState().frameIndex).toBe(60);
  });

  it('keeps the offset after 500 steps each way', () => {
    const {leader, follower} = linkAtFrames(1003, 50);

    stepRepeatedly(leader, 1, 500);
    stepRepeatedly(leader, -1, 500);

    expect([leader, follower].map(p => p.getState().frameIndex)).toEqual([
      1003, 50,
    ]);
  });

  it('keeps the offset after the follower held its first frame', () => {
    const {leader, follower} = linkAtFrames(1003, 5);

    stepRepeatedly(leader, -1, 500);
    stepRepeatedly(leader, 1, 500);

    expect(follower.getState().frameIndex).toBe(5);
  });

  it('leaves the follower alone after unlinking', () => {
    const {leader, follower, unlink} = linkAtFrames(0, 50);

    unlink();
    stepFrames(leader, 80);

    expect(follower.getState().frameIndex).toBe(50);
  });
});

describe('playback', () => {
  it('differs by at most one slow frame after 30 s, for any start delay and clock error', async () => {
    const timings = fc.record({
      seekDurationMs: fc.integer({min: 5, max: 600}),
      startDelayMs: fc.integer({min: 0, max: 300}),
      progressIntervalMs: fc.constantFrom(16, 33, 50, 100),
      clockRatio: fc.double({min: 0.98, max: 1.02, noNaN: true}),
    });
    const rates = fc.constantFrom(0.125, 0.5, 1, 2);

    await fc.assert(
      fc.asyncProperty(timings, timings, rates, async (first, second, rate) => {
        const leader = createSimulatedPlayer(fastTable, first);
        const follower = createSimulatedPlayer(slowTable, second);
        linkPlayers(leader.player, follower.player, 1500);

        leader.player.setRate(rate);
        leader.player.play();
        for (let step = 0; step < 300; step++) {
          jest.advanceTimersByTime(100);
          await jest.advanceTimersByTimeAsync(0);
        }
        jest.clearAllTimers();

        const driftMs = follower.surface.timeMs - leader.surface.timeMs - 1500;
        expect(Math.abs(driftMs)).toBeLessThanOrEqual(SLOW_FRAME_MS);
      }),
      {seed: 30240, numRuns: 20},
    );
  });

  it('holds the follower until the leader reaches its start', async () => {
    const leader = createSimulatedPlayer(fastTable);
    const follower = createSimulatedPlayer(slowTable);
    linkPlayers(leader.player, follower.player, -1000);

    leader.player.play();
    await jest.advanceTimersByTimeAsync(900);
    const wasPlayingEarly = follower.surface.isPlaying;
    await jest.advanceTimersByTimeAsync(300);

    expect([wasPlayingEarly, follower.surface.isPlaying]).toEqual([
      false,
      true,
    ]);
  });

  it('holds the last frame of a shorter follower', async () => {
    const leader = createSimulatedPlayer(fastTable);
    const follower = createSimulatedPlayer(createConstantRateTable(30, 30));
    linkPlayers(leader.player, follower.player, 0);

    leader.player.play();
    await jest.advanceTimersByTimeAsync(2500);

    expect(follower.player.getState()).toMatchObject({
      frameIndex: 29,
      isPlaying: false,
    });
  });

  it('restarts the follower when the leader loops', async () => {
    const leader = createSimulatedPlayer(createConstantRateTable(120, 240));
    const follower = createSimulatedPlayer(slowTable);
    linkPlayers(leader.player, follower.player, 1000);

    leader.player.setLooping(true);
    leader.player.play();
    await jest.advanceTimersByTimeAsync(530);

    expect(follower.player.getState().frameIndex).toBe(30);
  });

  it('restores the rate of the follower on unlinking', async () => {
    const leader = createSimulatedPlayer(fastTable);
    const follower = createSimulatedPlayer(slowTable, {startDelayMs: 200});
    const unlink = linkPlayers(leader.player, follower.player, 0);
    leader.player.play();
    await jest.advanceTimersByTimeAsync(400);

    unlink();

    expect(follower.player.getState().rate).toBe(1);
  });
});

describe('a leader that is retimed by 4', () => {
  const TIME_RATIO = 1 / 4;

  async function playLinked(rate: number, durationMs: number) {
    const leader = createSimulatedPlayer(slowTable, {clockRatio: 1.02});
    const follower = createSimulatedPlayer(slowTable, {startDelayMs: 200});
    linkPlayers(leader.player, follower.player, 1000, TIME_RATIO);
    leader.player.setRate(rate);
    leader.player.play();
    await jest.advanceTimersByTimeAsync(durationMs);
    const expectedMs = leader.surface.timeMs * TIME_RATIO + 1000;
    return {follower, driftMs: follower.surface.timeMs - expectedMs};
  }

  it('moves the follower one frame per four steps', () => {
    const leader = createPlayer(slowTable);
    const follower = createPlayer(slowTable);
    linkPlayers(leader, follower, 1000, TIME_RATIO);

    stepRepeatedly(leader, 1, 40);

    expect(follower.getState().frameIndex).toBe(40);
  });

  it.each([0.125, 0.5, 1, 2])(
    'keeps the follower within one frame at rate %d',
    async rate => {
      const {driftMs} = await playLinked(rate, 5000);

      expect(Math.abs(driftMs)).toBeLessThanOrEqual(SLOW_FRAME_MS);
    },
  );

  it('never plays the follower at a rate that decoders reject', async () => {
    const {follower} = await playLinked(0.125, 1000);

    expect(follower.surface.isPlaying).toBe(false);
  });
});
