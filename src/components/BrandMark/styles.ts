import {StyleSheet} from 'react-native';

export const styles = StyleSheet.create({
  mark: {alignSelf: 'center', alignItems: 'center', justifyContent: 'center'},
  drawing: {position: 'absolute'},
});
