import {StyleSheet} from 'react-native';
import {colors, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  track: {flexDirection: 'row', padding: spacing.xs, borderRadius: radius.pill},
  card: {backgroundColor: colors.card},
  scrim: {backgroundColor: colors.scrim},
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
  selected: {backgroundColor: colors.brand},
});
