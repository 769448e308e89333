import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  gridTop: {height: spacing.sm},
  title: {marginTop: spacing.sm, marginBottom: 2},
});
