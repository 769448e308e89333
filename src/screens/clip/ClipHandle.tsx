import {View} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import {useSharedValue} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';

import {styles} from './styles';

type Props = {
  label: string;
  side: 'start' | 'end';
  frameIndex: number;
  frameCount: number;
  /** Points of the strip per frame. */
  frameWidth: number;
  isSelected: boolean;
  onMove: (frameIndex: number) => void;
};

const ADJUST_ACTIONS = [{name: 'increment'}, {name: 'decrement'}];

export function ClipHandle({
  label,
  side,
  frameIndex,
  frameCount,
  frameWidth,
  isSelected,
  onMove,
}: Props) {
  const dragStart = useSharedValue({x: 0, frameIndex: 0});

  // A pan's translation omits the activation distance, so the distance is measured from onBegin.
  const followFinger = ({absoluteX}: {absoluteX: number}) => {
    'worklet';
    const start = dragStart.get();
    scheduleOnRN(
      onMove,
      start.frameIndex + Math.round((absoluteX - start.x) / frameWidth),
    );
  };
  const gesture = usePanGesture({
    minDistance: 1,
    maxPointers: 1,
    onBegin: ({absoluteX}) => {
      dragStart.set({x: absoluteX, frameIndex});
      scheduleOnRN(onMove, frameIndex);
    },
    onActivate: followFinger,
    onUpdate: followFinger,
  });

  const position =
    side === 'start'
      ? {left: frameIndex * frameWidth}
      : {right: (frameCount - 1 - frameIndex) * frameWidth};
  return (
    <GestureDetector gesture={gesture}>
      <View
        accessible
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={frameCount - 1}
        aria-valuenow={frameIndex}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={({nativeEvent}) =>
          onMove(frameIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        style={[styles.handleTarget, styles[`${side}Target`], position]}>
        <View
          style={[
            styles.handle,
            styles[`${side}Handle`],
            isSelected && styles.selectedHandle,
          ]}>
          <View style={[styles.grip, isSelected && styles.selectedGrip]} />
        </View>
      </View>
    </GestureDetector>
  );
}
