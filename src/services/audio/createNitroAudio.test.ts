import {createNitroAudioPlayer, type PlayerLibrary} from './createNitroAudio';

async function startPlayer() {
  const sound: jest.Mocked<PlayerLibrary> = {
    addPlaybackEndListener: jest.fn(),
    addPlayBackListener: jest.fn(),
    pausePlayer: jest.fn(),
    removePlaybackEndListener: jest.fn(),
    removePlayBackListener: jest.fn(),
    resumePlayer: jest.fn(),
    seekToPlayer: jest.fn(),
    setSubscriptionDuration: jest.fn(),
    startPlayer: jest.fn(),
    stopPlayer: jest.fn(),
  };
  const player = createNitroAudioPlayer(sound, {
    getAbsolutePath: path => `/documents/${path}`,
  });
  await player.start('voice.m4a', {onProgress() {}, onEnd() {}});
  return {player, sound};
}

it('resumes a paused player', async () => {
  const {player, sound} = await startPlayer();
  await player.pause();

  await player.resume();

  expect(sound.resumePlayer).toHaveBeenCalledTimes(1);
});

it('does not resume a running player', async () => {
  const {player, sound} = await startPlayer();

  await player.resume();

  expect(sound.resumePlayer).not.toHaveBeenCalled();
});
