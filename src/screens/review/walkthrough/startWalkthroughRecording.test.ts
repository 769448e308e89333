import type {Player, PlayerState} from 'features/playback/types';
import type {RecordingProgress} from 'services/audio/AudioRecorder';
import {startWalkthroughRecording} from './startWalkthroughRecording';

const playerState: PlayerState = {
  frameIndex: 0,
  isPlaying: true,
  rate: 1,
  isLooping: false,
};

async function startRecording() {
  const pause = jest.fn();
  const player: Partial<Player> = {
    pause,
    getState: () => playerState,
    subscribe: () => () => {},
  };
  let reportProgress = (_progress: RecordingProgress) => {};
  const recording = await startWalkthroughRecording({
    audioRecorder: {
      async startRecording(_path, onProgress) {
        reportProgress = onProgress;
      },
      async stopRecording() {},
    },
    audioPath: 'voice.m4a',
    player: player as Player,
    drawings: [],
    onLimitReached() {},
  });
  reportProgress({positionMs: 5000, level: 0});
  return {recording, pause};
}

beforeEach(() => jest.useFakeTimers());

it("extrapolates the position between the recorder's reports", async () => {
  const {recording} = await startRecording();

  jest.advanceTimersByTime(30);

  expect(recording.getPositionMs()).toBe(5030);
});

it("stops counting one second after the recorder's last report", async () => {
  const {recording} = await startRecording();

  jest.advanceTimersByTime(60_000);

  expect(recording.getPositionMs()).toBe(6000);
});

it('pauses the video when the recording stops', async () => {
  const {recording, pause} = await startRecording();

  await recording.stop();

  expect(pause).toHaveBeenCalled();
});
