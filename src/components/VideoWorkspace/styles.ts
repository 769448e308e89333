import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

const INSET = spacing.sm + 2;

const floatingRow = {
  position: 'absolute',
  left: INSET,
  right: INSET,
  alignItems: 'flex-start',
  pointerEvents: 'box-none',
} as const;

export const styles = StyleSheet.create({
  stage: {flex: 1},
  // The right margin leaves room for the tool rail.
  topControls: {...floatingRow, top: INSET, right: 64, gap: spacing.sm},
  bottomControls: {...floatingRow, bottom: INSET, gap: spacing.sm},
});
