import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  content: {gap: spacing.lg, padding: screenMargin, paddingTop: spacing.sm},
  progress: {paddingHorizontal: screenMargin, paddingTop: spacing.sm},
  status: {alignItems: 'flex-start', gap: spacing.sm},
  battery: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
});
