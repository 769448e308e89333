import {StyleSheet} from 'react-native';

import {colors, minTouchSize, radius, screenMargin, spacing} from 'theme';

const STRIP_HEIGHT = 56;
const HANDLE_WIDTH = 16;
/** How far a handle's touch target reaches over the selection. */
const TARGET_OVERLAP = minTouchSize - HANDLE_WIDTH - screenMargin;

export const styles = StyleSheet.create({
  fill: {flex: 1},
  saveButton: {marginRight: spacing.sm},
  controls: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
  edges: {paddingHorizontal: screenMargin, paddingTop: spacing.xs},
  transport: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xl,
  },
  strip: {height: STRIP_HEIGHT},
  thumbnails: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: minTouchSize - TARGET_OVERLAP,
    backgroundColor: colors.raised,
  },
  thumbnail: {height: STRIP_HEIGHT},
  selectionRow: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    flexDirection: 'row',
  },
  excluded: {backgroundColor: colors.scrim},
  selection: {
    borderColor: colors.text,
    borderTopWidth: 2,
    borderBottomWidth: 2,
  },
  playhead: {
    position: 'absolute',
    width: 2,
    height: '100%',
    backgroundColor: colors.trace,
  },
  handleTarget: {
    position: 'absolute',
    width: minTouchSize,
    height: STRIP_HEIGHT,
  },
  startTarget: {alignItems: 'flex-end', paddingRight: TARGET_OVERLAP},
  endTarget: {alignItems: 'flex-start', paddingLeft: TARGET_OVERLAP},
  handle: {
    flex: 1,
    width: HANDLE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.text,
  },
  startHandle: {
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
  },
  endHandle: {
    borderTopRightRadius: radius.sm,
    borderBottomRightRadius: radius.sm,
  },
  selectedHandle: {backgroundColor: colors.brand},
  grip: {
    width: 3,
    height: 18,
    borderRadius: radius.pill,
    backgroundColor: colors.textInverse,
  },
  selectedGrip: {backgroundColor: colors.text},
});
