import type Sound from 'react-native-nitro-sound';
import type {FileStore} from 'services/file-store/FileStore';
import type {AudioPlayer} from './AudioPlayer';
import type {AudioRecorder} from './AudioRecorder';

type PathResolver = Pick<FileStore, 'getAbsolutePath'>;

export type RecorderLibrary = Pick<
  typeof Sound,
  | 'addRecordBackListener'
  | 'removeRecordBackListener'
  | 'setSubscriptionDuration'
  | 'startRecorder'
  | 'stopRecorder'
>;

export type PlayerLibrary = Pick<
  typeof Sound,
  | 'addPlaybackEndListener'
  | 'addPlayBackListener'
  | 'pausePlayer'
  | 'removePlaybackEndListener'
  | 'removePlayBackListener'
  | 'resumePlayer'
  | 'seekToPlayer'
  | 'setSubscriptionDuration'
  | 'startPlayer'
  | 'stopPlayer'
>;

/** Bounds how late a walkthrough event can be replayed. */
const PROGRESS_INTERVAL_SECONDS = 0.04;
const SILENCE_DB = -60;
const voiceSettings = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 64_000,
};

function convertDbToLevel(meteringDb: number): number {
  return Math.min(1, Math.max(0, 1 - meteringDb / SILENCE_DB));
}

export function createNitroAudioRecorder(
  sound: RecorderLibrary,
  paths: PathResolver,
): AudioRecorder {
  return {
    async startRecording(path, onProgress) {
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addRecordBackListener(({currentPosition, currentMetering}) =>
        onProgress({
          positionMs: currentPosition,
          level: convertDbToLevel(currentMetering ?? SILENCE_DB),
        }),
      );
      await sound.startRecorder(
        paths.getAbsolutePath(path),
        voiceSettings,
        true,
      );
    },
    async stopRecording() {
      sound.removeRecordBackListener();
      await sound.stopRecorder();
    },
  };
}

export function createNitroAudioPlayer(
  sound: PlayerLibrary,
  paths: PathResolver,
): AudioPlayer {
  let isPaused = false;
  return {
    async start(path, handlers) {
      isPaused = false;
      sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
      sound.addPlayBackListener(({currentPosition}) =>
        handlers.onProgress(currentPosition),
      );
      sound.addPlaybackEndListener(() => handlers.onEnd());
      await sound.startPlayer(paths.getAbsolutePath(path));
    },
    async pause() {
      isPaused = true;
      await sound.pausePlayer();
    },
    async resume() {
      // On iOS, resuming a running player leaks a timer that later reports a false end.
      if (isPaused) {
        isPaused = false;
        await sound.resumePlayer();
      }
    },
    async seek(positionMs) {
      await sound.seekToPlayer(positionMs);
    },
    async stop() {
      sound.removePlayBackListener();
      sound.removePlaybackEndListener();
      await sound.stopPlayer();
    },
  };
}
