import {getTimestampMs} from 'features/timeline/frameTable';
import type {Player} from './types';

export type FramePosition = {frameIndex: number; timestampMs: number};

export function getFramePosition(player: Player): FramePosition {
  const {frameIndex} = player.getState();
  return {
    frameIndex,
    timestampMs: getTimestampMs(player.frameTable, frameIndex),
  };
}

export function pauseAtFrame(player: Player, frameIndex: number): void {
  player.pause();
  player.seekToFrame(frameIndex);
}

/** A negative `frameCount` steps backwards. */
export function stepFrames(player: Player, frameCount: number): void {
  pauseAtFrame(player, player.getState().frameIndex + frameCount);
}
