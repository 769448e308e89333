import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  field: {paddingHorizontal: screenMargin, paddingBottom: spacing.md},
});
