import {StyleSheet} from 'react-native';

import {spacing} from 'theme';

export const styles = StyleSheet.create({
  stage: {flex: 1, justifyContent: 'center'},
  image: {flex: 1, pointerEvents: 'none'},
  previous: {position: 'absolute', left: spacing.sm},
  next: {position: 'absolute', right: spacing.sm},
});
