import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  block: {
    gap: spacing.sm,
    paddingHorizontal: screenMargin,
    paddingBottom: spacing.sm,
  },
});
