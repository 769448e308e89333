import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, spacing} from 'theme';

const BAR_PADDING = 2;

const bar = {borderRadius: radius.xl, backgroundColor: colors.scrim};

export const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    top: spacing.sm + 2,
    right: spacing.sm,
    bottom: 0,
    left: 0,
    flexDirection: 'row-reverse',
    alignItems: 'flex-start',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  rail: {...bar, flexGrow: 0, flexShrink: 0, maxHeight: '100%'},
  railContent: {padding: BAR_PADDING},
  flyout: {...bar, padding: BAR_PADDING, flexDirection: 'row'},
  swatchButton: {
    width: minTouchSize,
    height: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  swatch: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.text,
  },
  unselectedSwatch: {borderColor: colors.transparent},
  selectedSwatch: {width: 28, height: 28},
});
