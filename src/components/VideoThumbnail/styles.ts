import {StyleSheet} from 'react-native';

import {colors, radius, spacing} from 'theme';

export const CARD_ASPECT_RATIO = 4 / 3;

export const styles = StyleSheet.create({
  frame: {
    width: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.raised,
  },
  card: {aspectRatio: CARD_ASPECT_RATIO, borderRadius: radius.lg},
  tall: {aspectRatio: 0.9, borderRadius: radius.lg},
  square: {aspectRatio: 1, borderRadius: radius.md},
  fill: {height: '100%', borderRadius: radius.lg},
  duration: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
});
