import {StyleSheet} from 'react-native';
import {screenMargin, spacing} from 'theme';

export const styles = StyleSheet.create({
  shot: {paddingHorizontal: screenMargin, paddingBottom: spacing.sm},
});
