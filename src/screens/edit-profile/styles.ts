import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  avatarEditor: {flexDirection: 'row', alignItems: 'center', gap: spacing.lg},
  avatarActions: {flexShrink: 1, gap: spacing.sm},
  years: {flexDirection: 'row', gap: spacing.md},
  yearField: {flex: 1},
});
