import type {KeyPositionName} from 'features/analysis/videoAnalysis';
import {getInitialAlignment, type Alignment} from 'features/compare/alignment';
import {pauseAtFrame} from 'features/playback/framePosition';
import {linkPlayers, measureOffsetMs} from 'features/playback/linkPlayers';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import type {Pane} from './usePane';

/** The sync lock. While locked, the pane with the higher frame rate leads, so that a step skips no frame of either. */
export function usePaneSync(
  first: Pane,
  second: Pane,
  recordingOffsetMs?: number,
) {
  const {haptics} = useServices();
  const [isLocked, setIsLocked] = useState(true);
  const [alignment, setAlignment] = useState<Alignment>(() =>
    getInitialAlignment(
      first.video.frameTable,
      second.video.frameTable,
      recordingOffsetMs,
    ),
  );
  const isFirstLeading =
    Math.round(first.video.frameRate) >= Math.round(second.video.frameRate);
  const [leader, follower] = isFirstLeading ? [first, second] : [second, first];
  const followerOffsetMs = isFirstLeading
    ? alignment.offsetMs
    : -alignment.offsetMs;

  useEffect(() => {
    if (isLocked) {
      return linkPlayers(leader.player, follower.player, followerOffsetMs);
    }
  }, [isLocked, leader.player, follower.player, followerOffsetMs]);

  function pauseBoth() {
    leader.player.pause();
    follower.player.pause();
  }

  function alignAtCurrentFrames(basis: Alignment['basis']) {
    setAlignment({
      offsetMs: measureOffsetMs(first.player, second.player),
      basis,
    });
  }

  function jumpToPosition(name: KeyPositionName) {
    // The leader goes first, because its move also moves a locked follower.
    for (const {player, keyPositions} of [leader, follower]) {
      if (keyPositions) {
        pauseAtFrame(player, keyPositions[name].frameIndex);
      }
    }
    alignAtCurrentFrames(name);
  }

  function toggleLock() {
    haptics.trigger('impact');
    pauseBoth();
    if (!isLocked) {
      alignAtCurrentFrames('manual');
    }
    setIsLocked(!isLocked);
  }

  // Key positions load after the videos. They never replace an alignment that the user chose.
  const hasKeyPositions =
    first.keyPositions !== null && second.keyPositions !== null;
  const alignByDefault = useEffectEvent(() => {
    if (isLocked && alignment.basis === 'start') {
      jumpToPosition('impact');
    }
  });
  useEffect(() => {
    if (hasKeyPositions) {
      alignByDefault();
    }
  }, [hasKeyPositions]);

  return {
    isLocked,
    alignmentBasis: alignment.basis,
    leader,
    hasKeyPositions,
    pauseBoth,
    toggleLock,
    jumpToPosition,
  };
}
