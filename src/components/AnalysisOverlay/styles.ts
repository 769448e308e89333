import {StyleSheet} from 'react-native';

import {colors} from 'theme';

/** Wider than a fingertip, so that the user sees where the ring is centred. */
export const RING_SIZE = 84;

export const styles = StyleSheet.create({
  graphics: {...StyleSheet.absoluteFill, pointerEvents: 'none'},
  surface: {position: 'absolute'},
  ring: {
    position: 'absolute',
    left: -RING_SIZE / 2,
    top: -RING_SIZE / 2,
    width: RING_SIZE,
    height: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RING_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.text,
    pointerEvents: 'none',
  },
  horizontalHair: {
    position: 'absolute',
    width: RING_SIZE,
    height: 1,
    backgroundColor: colors.text,
  },
  verticalHair: {
    position: 'absolute',
    width: 1,
    height: RING_SIZE,
    backgroundColor: colors.text,
  },
});
