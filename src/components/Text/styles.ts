import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  text: {flexShrink: 1, fontVariant: ['tabular-nums']},
  centered: {textAlign: 'center'},
});
