import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  pressed: {opacity: 0.72, transform: [{scale: 0.98}]},
  disabled: {opacity: 0.4},
});
