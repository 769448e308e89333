import {StyleSheet} from 'react-native';
import {radius} from 'theme';

export const styles = StyleSheet.create({
  thumbnail: {width: 64, height: 64, borderRadius: radius.md},
});
