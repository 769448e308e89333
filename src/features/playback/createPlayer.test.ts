import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {createSimulatedPlayer} from '../../../dev/fakes/playback/simulatedSurface';
import {createPlayer} from './createPlayer';
import {stepFrames} from './framePosition';

const twoSecondTable = createConstantRateTable(60, 30);

async function createReadyPlayer() {
  const simulation = createSimulatedPlayer(twoSecondTable);
  await jest.advanceTimersByTimeAsync(100);
  simulation.surface.shownFrameIndexes.length = 0;
  return simulation;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('seeking', () => {
  it('keeps one seek in flight and skips to the newest target', async () => {
    const {player, surface} = await createReadyPlayer();

    [1, 2, 3, 4, 5].forEach(player.seekToFrame);
    await jest.advanceTimersByTimeAsync(100);

    expect(surface).toMatchObject({
      shownFrameIndexes: [1, 5],
      maxSeeksInFlight: 1,
    });
  });

  it.each([
    [-5, 0],
    [600, 59],
  ])('clamps frame %i to %i', (requestedIndex, expectedIndex) => {
    const player = createPlayer(twoSecondTable, 10);

    player.seekToFrame(requestedIndex);

    expect(player.getState().frameIndex).toBe(expectedIndex);
  });

  it('shows the initial frame on a surface that attaches later', async () => {
    const player = createPlayer(twoSecondTable, 42);
    const seekToFrame = jest.fn(async () => {});

    player.attachSurface({seekToFrame, play() {}, pause() {}});

    expect(seekToFrame.mock.calls).toEqual([[42]]);
  });

  it('continues after a seek is rejected', async () => {
    const player = createPlayer(twoSecondTable);
    const seekToFrame = jest.fn().mockRejectedValue(new Error('decoder lost'));
    player.attachSurface({seekToFrame, play() {}, pause() {}});

    player.seekToFrame(7);
    await jest.advanceTimersByTimeAsync(0);

    expect(seekToFrame).toHaveBeenLastCalledWith(7);
  });

  it('ignores progress that was reported before a seek finished', async () => {
    const {player} = await createReadyPlayer();
    player.play();

    player.seekToFrame(40);
    player.reportProgress(100);

    expect(player.getState().frameIndex).toBe(40);
  });

  it('continues playback from the target of a seek', async () => {
    const {player} = await createReadyPlayer();
    player.play();

    player.seekToFrame(30);
    await jest.advanceTimersByTimeAsync(20 + 330);

    expect(player.getState()).toMatchObject({isPlaying: true, frameIndex: 39});
  });

  it('pauses on a frame step', async () => {
    const {player, surface} = await createReadyPlayer();
    player.play();

    stepFrames(player, 1);
    await jest.advanceTimersByTimeAsync(500);

    expect(surface.isPlaying).toBe(false);
  });
});

describe('playback', () => {
  it('advances at the selected rate', async () => {
    const {player} = await createReadyPlayer();

    player.setRate(0.25);
    player.play();
    await jest.advanceTimersByTimeAsync(2013);

    expect(player.getState().frameIndex).toBe(15);
  });

  it('does not start the surface when the rate changes while paused', async () => {
    const {player, surface} = await createReadyPlayer();

    player.setRate(2);

    expect(surface.isPlaying).toBe(false);
  });

  it('shows the reported frame after a pause', async () => {
    const {player, surface} = await createReadyPlayer();
    player.play();
    await jest.advanceTimersByTimeAsync(520);

    player.pause();
    await jest.advanceTimersByTimeAsync(100);

    expect(surface.shownFrameIndexes).toEqual([14]);
  });

  it('stops on the last frame', async () => {
    const {player} = await createReadyPlayer();

    player.play();
    await jest.advanceTimersByTimeAsync(3000);

    expect(player.getState()).toMatchObject({isPlaying: false, frameIndex: 59});
  });

  it('restarts at the end when looping', async () => {
    const {player} = await createReadyPlayer();

    player.setLooping(true);
    player.play();
    await jest.advanceTimersByTimeAsync(2000 + 20 + 330);

    expect(player.getState()).toMatchObject({isPlaying: true, frameIndex: 9});
  });

  it('plays from the start when play is called on the last frame', () => {
    const player = createPlayer(twoSecondTable, 59);

    player.play();

    expect(player.getState()).toMatchObject({isPlaying: true, frameIndex: 0});
  });
});

it('stops notifying a listener that unsubscribed', () => {
  const player = createPlayer(twoSecondTable);
  const frameIndexes: number[] = [];
  const unsubscribe = player.subscribe(state =>
    frameIndexes.push(state.frameIndex),
  );

  player.seekToFrame(1);
  unsubscribe();
  player.seekToFrame(2);

  expect(frameIndexes).toEqual([1]);
});
