import {createEventRecorder} from './createEventRecorder';
import {parseWalkthrough} from './walkthrough';

const paused = {frameIndex: 0, isPlaying: false, rate: 1, isLooping: false};
const playing = {...paused, isPlaying: true};

it('keeps the last frame of a scrub that is faster than the replay', () => {
  const recorder = createEventRecorder(paused, []);

  recorder.recordPlayerState(100, {...paused, frameIndex: 1});
  recorder.recordPlayerState(116, {...paused, frameIndex: 2});

  expect(recorder.getWalkthrough().playbackEvents.slice(1)).toEqual([
    {timeMs: 100, frameIndex: 2, isPlaying: false, rate: 1},
  ]);
});

it('records steady playback twice a second', () => {
  const recorder = createEventRecorder(playing, []);

  for (let frameIndex = 1; frameIndex <= 50; frameIndex++) {
    recorder.recordPlayerState(frameIndex * 20, {...playing, frameIndex});
  }

  expect(
    recorder.getWalkthrough().playbackEvents.map(event => event.timeMs),
  ).toEqual([0, 500, 1000]);
});

it('records a loop restart at once', () => {
  const recorder = createEventRecorder(playing, []);

  recorder.recordPlayerState(200, {...playing, frameIndex: 12});
  recorder.recordPlayerState(220, {...playing, frameIndex: 0});

  expect(recorder.getWalkthrough().playbackEvents[1]).toMatchObject({
    timeMs: 220,
    frameIndex: 0,
  });
});

it('produces a document that parses again', () => {
  const recorder = createEventRecorder(paused, []);
  recorder.recordLevel(0.5);
  const walkthrough = recorder.getWalkthrough();

  expect(parseWalkthrough(JSON.parse(JSON.stringify(walkthrough)))).toEqual(
    walkthrough,
  );
});

it('rejects a document without playback events', () => {
  expect(
    parseWalkthrough({
      version: 1,
      waveform: [],
      playbackEvents: [],
      drawingEvents: [],
    }),
  ).toBeNull();
});
