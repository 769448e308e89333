import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  // Clipped and not hidden: Android rasterises only a view that it has drawn.
  container: {
    position: 'absolute',
    width: 1,
    height: 1,
    overflow: 'hidden',
    opacity: 0.01,
    pointerEvents: 'none',
  },
  svg: {position: 'absolute'},
});
