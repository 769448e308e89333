import {StyleSheet} from 'react-native';

import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  sources: {paddingHorizontal: screenMargin, paddingBottom: spacing.lg},
});
