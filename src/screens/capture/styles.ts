import {StyleSheet, type ViewStyle} from 'react-native';
import {colors, radius, screenMargin, spacing} from 'theme';
import {SHUTTER_BAR_SIZE, TOP_BAR_HEIGHT} from './controls/styles';

const CHIP_ROW_HEIGHT = 42;

const fill = {
  position: 'absolute',
  top: 0,
  right: 0,
  bottom: 0,
  left: 0,
} as const;
const centered = {alignItems: 'center', justifyContent: 'center'} as const;
const shade = {
  position: 'absolute',
  left: 0,
  right: 0,
  pointerEvents: 'none',
} as const;

/** Keeps panes that do not fill the screen clear of the controls. */
export function getPaneMargins(
  isLandscape: boolean,
  hasControls: boolean,
): ViewStyle {
  if (!hasControls) {
    return {marginTop: TOP_BAR_HEIGHT};
  }
  return isLandscape
    ? {marginTop: TOP_BAR_HEIGHT, marginRight: SHUTTER_BAR_SIZE}
    : {
        marginTop: TOP_BAR_HEIGHT + CHIP_ROW_HEIGHT,
        marginBottom: SHUTTER_BAR_SIZE + CHIP_ROW_HEIGHT,
      };
}

export const styles = StyleSheet.create({
  screen: {flex: 1, backgroundColor: colors.background},
  row: {flexDirection: 'row'},
  panes: fill,
  splitPanes: {gap: spacing.sm, padding: spacing.sm, paddingTop: spacing.xs},
  belowChipRow: {paddingTop: CHIP_ROW_HEIGHT},
  pane: {flex: 1},
  splitPane: {
    overflow: 'hidden',
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  topShade: {...shade, top: 0, height: '18%'},
  bottomShade: {...shade, bottom: 0, height: '24%'},
  overlay: {...fill, pointerEvents: 'box-none'},
  overlayColumn: {flex: 1, pointerEvents: 'box-none'},
  chipStack: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    pointerEvents: 'box-none',
  },
  landscapeOptions: {alignItems: 'flex-start', paddingBottom: spacing.md},
  stageOverlay: {
    flex: 1,
    alignSelf: 'stretch',
    margin: spacing.xs,
    pointerEvents: 'box-none',
    ...centered,
  },
  countdown: {
    width: 140,
    height: 140,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
    ...centered,
  },
  replayCard: {
    position: 'absolute',
    borderRadius: radius.lg,
    borderWidth: 2,
    borderColor: colors.text,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  replayHeader: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    left: spacing.sm,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  replayLabel: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  setting: {gap: spacing.sm},
});
