import {buildRulerPath} from 'features/playback/ruler';
import type {Player} from 'features/playback/types';
import {useLayoutSize} from 'hooks/useLayoutSize';
import {useId} from 'react';
import {View} from 'react-native';
import {GestureDetector} from 'react-native-gesture-handler';
import Animated, {useAnimatedProps} from 'react-native-reanimated';
import Svg, {Defs, LinearGradient, Path, Stop} from 'react-native-svg';
import {colors} from 'theme';
import {AdjustableFrame} from './AdjustableFrame';
import {RULER_HEIGHT, styles} from './styles';
import {useRulerGesture} from './useRulerGesture';

const AnimatedPath = Animated.createAnimatedComponent(Path);

/** The ticks fade towards both edges. */
const TICK_OPACITIES = [0.06, 0.45, 0.85, 0.45, 0.06];

export function FrameRuler({player}: {player: Player}) {
  const gradientId = useId();
  const [size, onLayout] = useLayoutSize();
  const width = size?.width ?? 0;
  const {gesture, position, lastFrameIndex} = useRulerGesture(player);
  const tickProps = useAnimatedProps(() => ({
    d: buildRulerPath(position.get(), lastFrameIndex, width, RULER_HEIGHT),
  }));

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.ruler}>
        <Svg aria-hidden width="100%" height={RULER_HEIGHT}>
          <Defs>
            <LinearGradient
              id={gradientId}
              gradientUnits="userSpaceOnUse"
              x1={0}
              y1={0}
              x2={width}
              y2={0}>
              {TICK_OPACITIES.map((opacity, index) => (
                <Stop
                  key={index}
                  offset={index / (TICK_OPACITIES.length - 1)}
                  stopColor={colors.text}
                  stopOpacity={opacity}
                />
              ))}
            </LinearGradient>
          </Defs>
          <AnimatedPath
            animatedProps={tickProps}
            stroke={`url(#${gradientId})`}
            strokeWidth={1.5}
            strokeLinecap="round"
          />
        </Svg>
        <View style={styles.playhead} />
        <AdjustableFrame player={player} />
      </View>
    </GestureDetector>
  );
}
