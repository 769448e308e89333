import {StyleSheet} from 'react-native';
import {colors, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  panel: {
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.sm,
  },
  buttonRow: {flexDirection: 'row', gap: spacing.sm},
  buttonCell: {flexGrow: 1, flexShrink: 1},
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  markedFrames: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  markedFrameList: {flexGrow: 0, flexShrink: 1},
  markedFrame: {
    width: 72,
    height: 64,
    marginRight: spacing.xs,
    overflow: 'hidden',
    borderRadius: radius.md,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.card,
  },
  currentMarkedFrame: {borderColor: colors.brandText},
  markedFrameCount: {width: 80, flexShrink: 0},
});
