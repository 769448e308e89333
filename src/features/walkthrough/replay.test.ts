import fc from 'fast-check';
import {pauseAtFrame} from 'features/playback/framePosition';
import {createPlayer} from 'features/playback/createPlayer';
import {createConstantRateTable} from '../../../dev/fakes/media/frameTables';
import {createSimulatedPlayer} from '../../../dev/fakes/playback/simulatedSurface';
import {createEventRecorder} from './createEventRecorder';
import {pausePlayerAt, replayDrawings, synchronizePlayer} from './replay';
import type {Walkthrough} from './walkthrough';

const frameTable = createConstantRateTable(3600, 60);
const audioReportIntervalMs = 40;

function createWalkthrough(overrides: Partial<Walkthrough>): Walkthrough {
  return {
    version: 1,
    waveform: [],
    playbackEvents: [],
    drawingEvents: [],
    ...overrides,
  };
}

function createLineDrawing(frameIndex: number, ids: string[]) {
  const points = [
    {x: 0, y: 0},
    {x: 1, y: 1},
  ];
  const shapes = ids.map(id => ({
    id,
    type: 'line' as const,
    points,
    color: '#FFFFFF',
    strokeWidth: 3,
  }));
  return {frameIndex, timestampMs: 0, shapes};
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('advances a playing video at the recorded rate', () => {
  const player = createPlayer(frameTable);
  const playbackEvents = [
    {timeMs: 1000, frameIndex: 60, isPlaying: true, rate: 0.25},
  ];

  pausePlayerAt(player, createWalkthrough({playbackEvents}), 5000);

  expect(player.getState().frameIndex).toBe(120);
});

it('holds the last frame when playback runs past the end', () => {
  const player = createPlayer(frameTable);
  const playbackEvents = [
    {timeMs: 0, frameIndex: 3590, isPlaying: true, rate: 1},
  ];

  synchronizePlayer(player, createWalkthrough({playbackEvents}), 5000);

  expect(player.getState()).toMatchObject({frameIndex: 3599, isPlaying: false});
});

it('replays the removal of a drawing', () => {
  const drawingEvents = [
    {timeMs: 100, drawing: createLineDrawing(5, ['a'])},
    {timeMs: 200, drawing: createLineDrawing(9, ['b'])},
    {timeMs: 300, drawing: createLineDrawing(5, [])},
  ];

  expect(replayDrawings(createWalkthrough({drawingEvents}), 3)).toEqual([
    createLineDrawing(9, ['b']),
  ]);
});

it('shows the frame that the coach saw after any seek in the audio', () => {
  const seeks = fc.array(
    fc.record({
      delayMs: fc.integer({min: 1, max: 3000}),
      frameIndex: fc.nat(3599),
    }),
    {minLength: 1},
  );
  fc.assert(
    fc.property(seeks, fc.nat(), (steps, stepPick) => {
      const coachPlayer = createPlayer(frameTable);
      const recorder = createEventRecorder(coachPlayer.getState(), []);
      const stepTimesMs: number[] = [];
      for (const {delayMs, frameIndex} of steps) {
        stepTimesMs.push((stepTimesMs.at(-1) ?? 0) + 40 + delayMs);
        pauseAtFrame(coachPlayer, frameIndex);
        recorder.recordPlayerState(
          stepTimesMs[stepTimesMs.length - 1],
          coachPlayer.getState(),
        );
      }
      const stepIndex = stepPick % steps.length;
      const learnerPlayer = createPlayer(frameTable);

      synchronizePlayer(
        learnerPlayer,
        recorder.getWalkthrough(),
        stepTimesMs[stepIndex],
      );

      expect(learnerPlayer.getState().frameIndex).toBe(
        steps[stepIndex].frameIndex,
      );
    }),
    {seed: 20270111},
  );
});

it('stays within 100 ms of the coach over five minutes on a phone whose video clock is 2% fast', async () => {
  const reportCount = 300_000 / audioReportIntervalMs;
  const coach = createSimulatedPlayer(frameTable);
  const recorder = createEventRecorder(coach.player.getState(), []);
  const startTimeMs = Date.now();
  coach.player.subscribe(state =>
    recorder.recordPlayerState(Date.now() - startTimeMs, state),
  );
  const coachPositionsMs: number[] = [];
  for (let reportIndex = 0; reportIndex < reportCount; reportIndex++) {
    if (reportIndex % 1000 === 0) {
      pauseAtFrame(coach.player, reportIndex / 10);
    } else if (reportIndex % 1000 === 50) {
      coach.player.play();
    }
    coachPositionsMs.push(coach.surface.timeMs);
    await jest.advanceTimersByTimeAsync(audioReportIntervalMs);
  }
  coach.player.pause();

  const learner = createSimulatedPlayer(frameTable, {
    clockRatio: 1.02,
    seekDurationMs: 30,
    startDelayMs: 30,
  });
  let maxErrorMs = 0;
  for (let reportIndex = 0; reportIndex < reportCount; reportIndex++) {
    synchronizePlayer(
      learner.player,
      recorder.getWalkthrough(),
      reportIndex * audioReportIntervalMs,
    );
    // The two reports after a jump are within the 100 ms that the jump may take to show.
    if (reportIndex % 1000 > 2) {
      maxErrorMs = Math.max(
        maxErrorMs,
        Math.abs(learner.surface.timeMs - coachPositionsMs[reportIndex]),
      );
    }
    await jest.advanceTimersByTimeAsync(audioReportIntervalMs);
  }

  expect(maxErrorMs).toBeLessThan(100);
}, 300_000);
