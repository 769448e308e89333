import {PANE_GAP} from 'features/compare/paneLayout';
import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, spacing} from 'theme';

const INSET = spacing.sm + 2;
/** Keeps a pane's controls clear of the sync pill between two stacked panes. */
const SEAM_INSET = spacing.xl;

const fill = StyleSheet.absoluteFill;

export const styles = StyleSheet.create({
  stage: {flex: 1},
  layer: {...fill, zIndex: 0, gap: PANE_GAP, pointerEvents: 'box-none'},
  besideRail: {paddingRight: minTouchSize + spacing.sm},
  pane: {flex: 1},
  overlaidPane: fill,
  ghostPane: {zIndex: 1},
  paneControls: {
    flex: 1,
    justifyContent: 'space-between',
    padding: INSET,
    pointerEvents: 'box-none',
  },
  upperPaneControls: {paddingBottom: SEAM_INSET},
  // A title at the top would cover the lower golfer's hands.
  lowerPaneControls: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
  },
  titleRow: {flexShrink: 1},
  controlRow: {flexDirection: 'row', pointerEvents: 'box-none'},
  endAligned: {justifyContent: 'flex-end'},
  frameCounter: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.scrim,
  },
  lockedFrameCounter: {
    paddingHorizontal: INSET,
    paddingVertical: 3,
    pointerEvents: 'none',
  },
  frameButton: {
    flexShrink: 1,
    minWidth: spacing.xxl,
    minHeight: minTouchSize,
    alignItems: 'center',
    justifyContent: 'center',
  },
  syncArea: {
    ...fill,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  bottomSyncArea: {justifyContent: 'flex-end', paddingBottom: spacing.xs + 1},
  raisedSyncArea: {paddingBottom: minTouchSize + INSET * 2},
  ghostRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  ghostSlider: {flex: 1, height: minTouchSize},
  ghostValue: {minWidth: 36, textAlign: 'right'},
});
