import {StyleSheet} from 'react-native';
import {colors, fonts, radius, spacing} from 'theme';

export const styles = StyleSheet.create({
  field: {gap: 6},
  labelRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  input: {
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.card,
    color: colors.text,
  },
  text: {fontFamily: fonts.semiBold, fontSize: 16},
  code: {
    fontFamily: fonts.black,
    fontSize: 28,
    letterSpacing: 6,
    textAlign: 'center',
  },
  multiline: {minHeight: 104, textAlignVertical: 'top'},
  focused: {borderColor: colors.textMuted},
  invalid: {borderColor: colors.brandText},
});
