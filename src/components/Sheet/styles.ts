import {StyleSheet} from 'react-native';
import {colors, radius, screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    backgroundColor: colors.scrim,
  },
  container: {flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none'},
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    backgroundColor: colors.panel,
    borderColor: colors.outline,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
  },
  tallSheet: {height: '90%'},
  title: {
    flexShrink: 0,
    paddingHorizontal: screenMargin,
    paddingTop: 20,
    paddingBottom: spacing.md,
  },
  content: {gap: spacing.md, padding: screenMargin, paddingTop: 0},
  rows: {paddingBottom: spacing.md},
  list: {flex: 1},
});
