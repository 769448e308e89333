import {z} from 'zod';

import {
  CameraError,
  getCameraErrorCode,
} from 'features/connected-camera/cameraError';
import type {Recording, RecordingEndReason} from 'services/recording/Recording';
import {createMutex} from 'features/async/createMutex';
import {sleep} from 'features/async/sleep';

import type {CameraRecordingResult} from '../CameraLink';
import type {ZcamClient} from './zcamClient';
import {isVideoPath} from './zcamFiles';
import {readKey} from './zcamSettings';

const MODE_POLL_INTERVAL_MS = 200;
const MAX_MODE_POLL_COUNT = 25;

const modeSchema = z.object({msg: z.string()});

type ActiveRecording = {
  previousPath: string | null;
  captureFps: number | null;
  isStopRequested: boolean;
  resolveResult(result: CameraRecordingResult): void;
};

export type ZcamRecorder = {
  start(): Promise<Recording<CameraRecordingResult>>;
  /** Never rejects. If the camera is unreachable, `synchronize` retries. */
  stop(): Promise<void>;
  /** Completes a pending stop, or notices that the camera stopped by itself. */
  synchronize(): Promise<void>;
  /** Ends the recording's result now. `synchronize` stops the camera later. */
  abandon(): void;
};

async function readMode(client: ZcamClient): Promise<string> {
  return (await client.readJson('/ctrl/mode?action=query', modeSchema)).msg;
}

function isRecordingMode(mode: string): boolean {
  return mode === 'rec_ing' || mode === 'rec_paused';
}

/** Leaves the camera ready to record, with any open file closed. */
async function enterReadyMode(client: ZcamClient): Promise<void> {
  const mode = await readMode(client);
  if (mode === 'rec') {
    return;
  }
  await client.sendCommand(
    isRecordingMode(mode)
      ? '/ctrl/rec?action=stop'
      : '/ctrl/mode?action=to_rec',
  );
  for (let pollCount = 0; pollCount < MAX_MODE_POLL_COUNT; pollCount++) {
    if ((await readMode(client)) === 'rec') {
      return;
    }
    await sleep(MODE_POLL_INTERVAL_MS);
  }
  throw new CameraError('rejected', `Camera did not leave mode=${mode}`);
}

async function requireCard(client: ZcamClient): Promise<void> {
  try {
    await client.sendCommand('/ctrl/card?action=present');
  } catch (error) {
    throw getCameraErrorCode(error) === 'rejected'
      ? new CameraError('noCard', 'Camera reports no card')
      : error;
  }
}

async function readLastPath(client: ZcamClient): Promise<string | null> {
  const reply = await readKey(client, 'last_file_name');
  return reply && isVideoPath(reply.value) ? reply.value : null;
}

export function createZcamRecorder(client: ZcamClient): ZcamRecorder {
  const runExclusive = createMutex();
  let active: ActiveRecording | null = null;
  let finishing: Promise<void> | null = null;

  async function closeFile(
    recording: ActiveRecording,
    reason: RecordingEndReason,
  ): Promise<void> {
    await enterReadyMode(client);
    const lastPath = await readLastPath(client);
    // An unchanged name is an older file, which the caller must not delete.
    const cameraPath = lastPath === recording.previousPath ? null : lastPath;
    active = null;
    recording.resolveResult({
      reason,
      cameraPath,
      captureFps: recording.captureFps,
    });
  }

  async function finish(reason: RecordingEndReason): Promise<void> {
    if (active) {
      finishing ??= closeFile(active, reason).finally(() => {
        finishing = null;
      });
      await finishing;
    }
  }

  async function stop(): Promise<void> {
    if (active) {
      active.isStopRequested = true;
      await finish('stopped').catch(() => undefined);
    }
  }

  async function start(): Promise<Recording<CameraRecordingResult>> {
    await stop();
    await requireCard(client);
    await enterReadyMode(client);
    const previousPath = await readLastPath(client);
    const captureFps = Number((await readKey(client, 'movvfr'))?.value);
    await client.sendCommand('/ctrl/rec?action=start');
    const startedAtMs = Date.now();
    const result = new Promise<CameraRecordingResult>(resolveResult => {
      active = {
        previousPath,
        captureFps: captureFps > 0 ? captureFps : null,
        isStopRequested: false,
        resolveResult,
      };
    });
    const recording = active;
    return {
      result,
      getDurationMs: () => Date.now() - startedAtMs,
      stop() {
        if (active === recording) {
          stop();
        }
      },
    };
  }

  return {
    stop,
    start: () => runExclusive(start),

    async synchronize() {
      const recording = active;
      if (recording?.isStopRequested) {
        await finish('stopped');
      } else if (recording && !isRecordingMode(await readMode(client))) {
        if (active === recording) {
          await finish('interrupted');
        }
      }
    },

    abandon() {
      if (active) {
        active.isStopRequested = true;
        active.resolveResult({
          reason: 'disconnected',
          cameraPath: null,
          captureFps: null,
        });
      }
    },
  };
}
