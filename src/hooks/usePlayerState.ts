import type {Player, PlayerState} from 'features/playback/types';
import {useSyncExternalStore} from 'react';

/** Re-renders the caller only when the selected value changes. Select the frame index in leaf components only. */
export function usePlayerState<Value extends string | number | boolean | null>(
  player: Player,
  select: (state: PlayerState) => Value,
): Value {
  return useSyncExternalStore(player.subscribe, () =>
    select(player.getState()),
  );
}
