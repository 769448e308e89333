import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  tabs: {
    paddingHorizontal: screenMargin,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
  footer: {gap: spacing.md, paddingHorizontal: screenMargin},
});
