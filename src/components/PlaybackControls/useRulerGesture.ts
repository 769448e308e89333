import {pauseAtFrame} from 'features/playback/framePosition';
import {calculateRulerPosition} from 'features/playback/ruler';
import type {Player} from 'features/playback/types';
import {getFrameCount} from 'features/timeline/frameTable';
import {useEffect} from 'react';
import {usePanGesture} from 'react-native-gesture-handler';
import {useDerivedValue, useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {useServices} from 'services/ServicesContext';

type RulerDrag = {startX: number; startFrameIndex: number; position: number};

/** `position` is in frames. It follows the finger during a drag, and the player otherwise. */
export function useRulerGesture(player: Player) {
  const {haptics} = useServices();
  const lastFrameIndex = getFrameCount(player.frameTable) - 1;
  const frameIndex = useSharedValue(player.getState().frameIndex);
  const drag = useSharedValue<RulerDrag | null>(null);
  const position = useDerivedValue(
    () => drag.get()?.position ?? frameIndex.get(),
  );

  useEffect(() => {
    frameIndex.set(player.getState().frameIndex);
    return player.subscribe(state => frameIndex.set(state.frameIndex));
  }, [player, frameIndex]);

  function holdFrame(heldFrameIndex: number) {
    pauseAtFrame(player, heldFrameIndex);
  }

  function stepToFrame(nextFrameIndex: number) {
    pauseAtFrame(player, nextFrameIndex);
    haptics.trigger('selection');
  }

  const followFinger = ({absoluteX}: {absoluteX: number}) => {
    'worklet';
    const current = drag.get();
    if (!current) {
      return;
    }
    const nextPosition = calculateRulerPosition(
      current.startFrameIndex,
      absoluteX - current.startX,
      lastFrameIndex,
    );
    drag.set({...current, position: nextPosition});
    if (Math.round(nextPosition) !== Math.round(current.position)) {
      frameIndex.set(Math.round(nextPosition));
      scheduleOnRN(stepToFrame, Math.round(nextPosition));
    }
  };

  // A pan's translation omits the activation distance, so the distance is measured from onBegin.
  const gesture = usePanGesture({
    testID: 'frame-ruler',
    minDistance: 1,
    maxPointers: 1,
    onBegin: ({absoluteX}) => {
      const startFrameIndex = frameIndex.get();
      drag.set({startX: absoluteX, startFrameIndex, position: startFrameIndex});
      scheduleOnRN(holdFrame, startFrameIndex);
    },
    onActivate: followFinger,
    onUpdate: followFinger,
    onFinalize: () => {
      drag.set(null);
    },
  });

  return {gesture, position, lastFrameIndex};
}
