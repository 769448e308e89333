import {useEffect, useEffectEvent, useRef, useState} from 'react';

import {
  type ClipEdge,
  getInitialClipRange,
  moveClipEdge,
} from 'features/clip/clipRange';
import {pauseAtFrame} from 'features/playback/framePosition';
import type {Player, PlayerState} from 'features/playback/types';

/**
 * While paused, the player shows the selected edge, and moving the player moves
 * that edge. Playing previews the range, then returns to the edge.
 */
export function useClipRange(
  player: Player,
  maxDurationMs: number | undefined,
) {
  const {frameTable} = player;
  const [range, setRange] = useState(() =>
    getInitialClipRange(frameTable, maxDurationMs),
  );
  const [edge, setEdge] = useState<ClipEdge>('startFrameIndex');
  // The player reports a seek before React has rendered the newly selected edge.
  const currentEdge = useRef(edge);

  const followPlayer = useEffectEvent(
    (state: PlayerState, previous: PlayerState) => {
      const movedEdge = currentEdge.current;
      if (state.isPlaying && !previous.isPlaying) {
        player.seekToFrame(range.startFrameIndex);
      } else if (state.isPlaying && state.frameIndex >= range.endFrameIndex) {
        player.pause();
      } else if (!state.isPlaying && previous.isPlaying) {
        player.seekToFrame(range[movedEdge]);
      } else if (!state.isPlaying && state.frameIndex !== previous.frameIndex) {
        setRange(current =>
          moveClipEdge(
            frameTable,
            current,
            movedEdge,
            state.frameIndex,
            maxDurationMs,
          ),
        );
      }
    },
  );
  useEffect(
    () => player.subscribe((state, previous) => followPlayer(state, previous)),
    [player],
  );

  function moveEdge(movedEdge: ClipEdge, frameIndex: number) {
    player.pause();
    currentEdge.current = movedEdge;
    setEdge(movedEdge);
    pauseAtFrame(player, frameIndex);
  }

  return {
    range,
    edge,
    moveEdge,
    selectEdge: (selected: ClipEdge) => moveEdge(selected, range[selected]),
  };
}
