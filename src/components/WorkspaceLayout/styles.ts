import {StyleSheet} from 'react-native';
import {maxContentWidth, screenMargin, spacing} from 'theme';

const SIDE_COLUMN_WIDTH = 320;

export const styles = StyleSheet.create({
  portrait: {flex: 1},
  landscape: {flex: 1, flexDirection: 'row'},
  stageColumn: {flex: 1, minHeight: 200},
  railStageColumn: {minHeight: 290},
  stage: {flex: 1},
  portraitControls: {
    flexShrink: 1,
    maxHeight: '55%',
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
  },
  landscapeControls: {width: SIDE_COLUMN_WIDTH},
  landscapeBody: {flex: 1, justifyContent: 'flex-end'},
  portraitBody: {flexShrink: 1},
  timelineHeader: {paddingHorizontal: screenMargin, paddingTop: spacing.sm + 2},
  panel: {flexGrow: 0, flexShrink: 1},
});
