import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  card: {gap: 2},
  body: {gap: spacing.sm},
  dimmed: {opacity: 0.35},
  badge: {marginTop: spacing.xs, alignItems: 'flex-start'},
  more: {position: 'absolute', top: spacing.sm, right: spacing.sm},
});
