import {StyleSheet} from 'react-native';
import {colors, radius} from 'theme';

export const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.avatar,
  },
});
