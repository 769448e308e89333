import {useEffect} from 'react';
import type {DimensionValue} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import {colors, radius} from 'theme';

type Props = {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  corner?: keyof typeof radius;
};

export function Skeleton({
  width = '100%',
  height,
  aspectRatio,
  corner = 'sm',
}: Props) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, {duration: 800}), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({opacity: opacity.get()}));
  const shapeStyle = {
    width,
    height,
    aspectRatio,
    borderRadius: radius[corner],
    backgroundColor: colors.raised,
  };
  return <Animated.View aria-hidden style={[shapeStyle, pulseStyle]} />;
}
