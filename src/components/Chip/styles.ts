import {StyleSheet} from 'react-native';
import {radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  chip: {
    minHeight: 34,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  stretched: {flex: 1, paddingHorizontal: spacing.xs},
});
