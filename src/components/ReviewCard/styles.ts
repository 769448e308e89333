import {StyleSheet} from 'react-native';
import {colors, radius, screenMargin, spacing} from 'theme';

export const thumbnailSize = 86;

export const styles = StyleSheet.create({
  item: {paddingHorizontal: screenMargin, paddingBottom: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  thumbnail: {
    width: thumbnailSize,
    height: thumbnailSize,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.raised,
  },
  details: {flex: 1, gap: 5},
  byline: {flexDirection: 'row', alignItems: 'center', gap: 6},
  quote: {paddingHorizontal: spacing.xs},
});
