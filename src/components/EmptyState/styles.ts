import {StyleSheet} from 'react-native';
import {spacing} from 'theme';

export const styles = StyleSheet.create({
  container: {flexGrow: 1, justifyContent: 'center'},
  content: {
    width: '100%',
    maxWidth: 360,
    alignSelf: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  texts: {gap: spacing.sm},
  actions: {gap: spacing.xs},
});
