import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: screenMargin,
    paddingVertical: spacing.sm,
  },
  texts: {flex: 1, gap: spacing.sm},
});
