import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  container: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  download: {width: '60%', maxWidth: 280, gap: spacing.md},
});
