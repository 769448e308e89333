import {createPlayer} from 'features/playback/createPlayer';
import type {PlaybackHandlers} from 'services/audio/AudioPlayer';
import {createConstantRateTable} from '../../../../dev/fakes/media/frameTables';
import {createWalkthroughPlayback} from './createWalkthroughPlayback';

const playbackEvents = [
  {timeMs: 0, frameIndex: 10, isPlaying: false, rate: 1},
  {timeMs: 2000, frameIndex: 50, isPlaying: false, rate: 1},
];

function setUpPlayback(loadAudioPath = async () => 'voice.m4a') {
  const player = createPlayer(createConstantRateTable(100, 30));
  const audioPlayer = {
    start: jest.fn(async (_path: string, _handlers: PlaybackHandlers) => {}),
    pause: jest.fn(),
    resume: jest.fn(),
    seek: jest.fn(),
    stop: jest.fn(),
  };
  const onError = jest.fn();
  const walkthrough = {
    version: 1 as const,
    waveform: [],
    playbackEvents,
    drawingEvents: [],
  };
  const playback = createWalkthroughPlayback({
    audioPlayer,
    player,
    walkthrough,
    loadAudioPath,
    onError,
  });
  const getHandlers = () => audioPlayer.start.mock.calls[0][1];
  return {player, audioPlayer, playback, onError, getHandlers};
}

it('drives the video from the audio position', async () => {
  const {player, playback, getHandlers} = setUpPlayback();
  await playback.play();

  getHandlers().onProgress(2010);

  expect(player.getState().frameIndex).toBe(50);
});

it('returns to the coach’s frame on resume after the learner has stepped', async () => {
  const {player, playback} = setUpPlayback();
  await playback.play();
  await playback.pause();
  player.seekToFrame(77);

  await playback.play();

  expect(player.getState().frameIndex).toBe(10);
});

it('starts the audio at a position chosen before playing', async () => {
  const {audioPlayer, playback} = setUpPlayback();
  await playback.seek(2500);

  await playback.play();

  expect(audioPlayer.seek).toHaveBeenLastCalledWith(2500);
});

it('does not start the audio when stopped during its download', async () => {
  const {audioPlayer, playback} = setUpPlayback();

  await Promise.all([playback.play(), playback.stop()]);

  expect(audioPlayer.start).not.toHaveBeenCalled();
});

it('reports a failed download', async () => {
  const downloadError = new Error('offline');
  const {playback, onError} = setUpPlayback(() =>
    Promise.reject(downloadError),
  );

  await playback.play();

  expect(onError).toHaveBeenCalledWith(downloadError);
});
