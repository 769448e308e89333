import type {Size} from 'features/geometry/types';
import {getZoomTransform, type Zoom} from 'features/viewport/zoom';
import type {ReactNode} from 'react';
import Animated, {
  useAnimatedStyle,
  type SharedValue,
} from 'react-native-reanimated';
import {styles} from './styles';

type Props = {zoom: SharedValue<Zoom>; stageSize: Size; children: ReactNode};

export function ZoomLayer({zoom, stageSize, children}: Props) {
  const zoomStyle = useAnimatedStyle(() => ({
    transform: getZoomTransform(zoom.get(), stageSize),
  }));
  return (
    <Animated.View pointerEvents="box-none" style={[styles.fill, zoomStyle]}>
      {children}
    </Animated.View>
  );
}
