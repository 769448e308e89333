import type {AudioPlayer} from 'services/audio/AudioPlayer';
import type {AudioRecorder} from 'services/audio/AudioRecorder';
import type {FileStore} from 'services/file-store/FileStore';

const PROGRESS_INTERVAL_MS = 40;

export function createBrowserAudioRecorder(
  fileStore: FileStore,
): AudioRecorder {
  let finishRecording: (() => Promise<void>) | undefined;
  return {
    async startRecording(path, onProgress) {
      const stream = await navigator.mediaDevices.getUserMedia({audio: true});
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const samples = new Float32Array(analyser.fftSize);

      const recorder = new MediaRecorder(stream);
      const recordedBlob = new Promise<Blob>(resolve => {
        recorder.ondataavailable = event => resolve(event.data);
      });
      recorder.start();
      const startTimeMs = performance.now();
      const timer = setInterval(() => {
        analyser.getFloatTimeDomainData(samples);
        const level = Math.min(1, Math.sqrt(Math.max(0, ...samples)));
        onProgress({positionMs: performance.now() - startTimeMs, level});
      }, PROGRESS_INTERVAL_MS);

      finishRecording = async () => {
        clearInterval(timer);
        recorder.stop();
        stream.getTracks().forEach(track => track.stop());
        await audioContext.close();
        await fileStore.adoptFile(
          URL.createObjectURL(await recordedBlob),
          path,
        );
      };
    },
    async stopRecording() {
      const finish = finishRecording;
      finishRecording = undefined;
      await finish?.();
    },
  };
}

export function createBrowserAudioPlayer(fileStore: FileStore): AudioPlayer {
  const audio = new Audio();
  let timer: ReturnType<typeof setInterval> | undefined;
  return {
    async start(path, handlers) {
      clearInterval(timer);
      audio.src = fileStore.getUri(path);
      audio.onended = handlers.onEnd;
      await audio.play();
      timer = setInterval(() => {
        if (!audio.paused && !audio.seeking) {
          handlers.onProgress(audio.currentTime * 1000);
        }
      }, PROGRESS_INTERVAL_MS);
    },
    pause: async () => audio.pause(),
    resume: () => audio.play(),
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
    },
    async stop() {
      clearInterval(timer);
      audio.pause();
    },
  };
}
