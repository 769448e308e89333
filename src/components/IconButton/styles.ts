import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius} from 'theme';

export const styles = StyleSheet.create({
  button: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  regular: {width: minTouchSize, height: minTouchSize},
  small: {width: 30, height: 30},
  plain: {},
  card: {backgroundColor: colors.card},
  scrim: {backgroundColor: colors.scrim},
  brand: {backgroundColor: colors.brand},
});
