import type {KeyPositionName} from 'features/analysis/videoAnalysis';
import {getInitialAlignment, type Alignment} from 'features/compare/alignment';
import {resolveTimeScale} from 'features/compare/timeScales';
import {getFramePosition, pauseAtFrame} from 'features/playback/framePosition';
import {linkPlayers} from 'features/playback/linkPlayers';
import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from 'services/ServicesContext';
import type {Pane} from './usePane';

/**
 * The sync lock. The pane with the larger time scale leads, so that no decoder exceeds the
 * chosen rate. At equal scales the higher frame rate leads, so that a step skips no frame.
 */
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
  // Two views of one swing share a clock, however slow that swing is.
  const timeRatio =
    recordingOffsetMs === undefined
      ? resolveTimeScale(second.timing, first.timing) /
        resolveTimeScale(first.timing, second.timing)
      : 1;
  const isFirstLeading =
    timeRatio === 1
      ? Math.round(first.video.frameRate) >= Math.round(second.video.frameRate)
      : timeRatio < 1;
  const [leader, follower] = isFirstLeading ? [first, second] : [second, first];
  const followerTimeRatio = isFirstLeading ? timeRatio : 1 / timeRatio;
  const followerOffsetMs =
    alignment.timestampsMs[follower.name] -
    alignment.timestampsMs[leader.name] * followerTimeRatio;

  useEffect(() => {
    if (isLocked) {
      return linkPlayers(
        leader.player,
        follower.player,
        followerOffsetMs,
        followerTimeRatio,
      );
    }
  }, [
    isLocked,
    leader.player,
    follower.player,
    followerOffsetMs,
    followerTimeRatio,
  ]);

  function pauseBoth() {
    leader.player.pause();
    follower.player.pause();
  }

  function alignAtCurrentFrames(basis: Alignment['basis']) {
    setAlignment({
      timestampsMs: {
        first: getFramePosition(first.player).timestampMs,
        second: getFramePosition(second.player).timestampMs,
      },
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
    isTimeScaled: timeRatio !== 1,
    leader,
    hasKeyPositions,
    pauseBoth,
    toggleLock,
    jumpToPosition,
  };
}
