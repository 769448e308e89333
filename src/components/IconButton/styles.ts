import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius} from 'theme';

export const styles = StyleSheet.create({
  button: {
    width: minTouchSize,
    height: minTouchSize,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  plain: {},
  card: {backgroundColor: colors.card},
  scrim: {backgroundColor: colors.scrim},
  brand: {backgroundColor: colors.brand},
});
