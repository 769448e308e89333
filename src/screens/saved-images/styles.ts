import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  title: {marginTop: spacing.sm, marginBottom: 2},
});
