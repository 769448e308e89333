import {StyleSheet} from 'react-native';

import {screenMargin, spacing} from 'theme';

const HALF_GAP = spacing.md / 2;

export const styles = StyleSheet.create({
  content: {
    paddingHorizontal: screenMargin - HALF_GAP,
    paddingBottom: spacing.xxl,
  },
  cell: {paddingHorizontal: HALF_GAP, paddingBottom: spacing.lg},
  skeleton: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    overflow: 'hidden',
  },
  skeletonCell: {gap: spacing.sm},
});
