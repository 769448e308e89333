import type {FrameDrawing} from 'features/drawing/types';
import type {PlayerState} from 'features/playback/types';
import {
  MAX_WALKTHROUGH_SIZE_BYTES,
  type DrawingEvent,
  type PlaybackEvent,
  type Walkthrough,
} from './walkthrough';
import {createWaveform} from './waveform';

/** Changes within this interval are merged, since the replay updates no more often. */
const MERGE_INTERVAL_MS = 40;

/** While the video plays, its true position is recorded this often. */
const ANCHOR_INTERVAL_MS = 500;

export type EventRecorder = {
  recordPlayerState(timeMs: number, state: PlayerState): void;
  recordDrawing(timeMs: number, drawing: FrameDrawing): void;
  recordLevel(level: number): void;
  isFull(): boolean;
  getWalkthrough(): Walkthrough;
};

function createPlaybackEvent(
  timeMs: number,
  {frameIndex, isPlaying, rate}: PlayerState,
): PlaybackEvent {
  return {timeMs: Math.round(timeMs), frameIndex, isPlaying, rate};
}

/** Times are positions in the audio, and must not decrease. */
export function createEventRecorder(
  initialState: PlayerState,
  initialDrawings: readonly FrameDrawing[],
): EventRecorder {
  const playbackEvents = [createPlaybackEvent(0, initialState)];
  const drawingEvents: DrawingEvent[] = initialDrawings.map(drawing => ({
    timeMs: 0,
    drawing,
  }));
  const levels: number[] = [];
  let previousFrameIndex = initialState.frameIndex;
  let sizeBytes = JSON.stringify(drawingEvents).length;

  function appendEvent<Event>(events: Event[], event: Event): void {
    events.push(event);
    sizeBytes += JSON.stringify(event).length + 1;
  }

  return {
    recordPlayerState(timeMs, state) {
      const lastEvent = playbackEvents[playbackEvents.length - 1];
      const elapsedMs = timeMs - lastEvent.timeMs;
      const isSteadyPlayback =
        state.isPlaying &&
        lastEvent.isPlaying &&
        state.rate === lastEvent.rate &&
        state.frameIndex >= previousFrameIndex;
      previousFrameIndex = state.frameIndex;

      if (isSteadyPlayback && elapsedMs < ANCHOR_INTERVAL_MS) {
        return;
      }
      if (elapsedMs < MERGE_INTERVAL_MS) {
        Object.assign(lastEvent, createPlaybackEvent(lastEvent.timeMs, state));
      } else {
        appendEvent(playbackEvents, createPlaybackEvent(timeMs, state));
      }
    },
    recordDrawing: (timeMs, drawing) =>
      appendEvent(drawingEvents, {timeMs: Math.round(timeMs), drawing}),
    recordLevel: level => levels.push(level),
    isFull: () => sizeBytes >= MAX_WALKTHROUGH_SIZE_BYTES,
    getWalkthrough: () => ({
      version: 1,
      waveform: createWaveform(levels),
      playbackEvents,
      drawingEvents,
    }),
  };
}
