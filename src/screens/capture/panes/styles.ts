import {StyleSheet} from 'react-native';
import {colors, spacing} from 'theme';

const centered = {alignItems: 'center', justifyContent: 'center'} as const;

export const styles = StyleSheet.create({
  pane: {flex: 1},
  centeredPane: {flex: 1, overflow: 'hidden', ...centered},
  paneLabel: {position: 'absolute', top: spacing.sm, right: spacing.sm},
  picturePlaceholder: {
    flex: 1,
    paddingHorizontal: 64,
    backgroundColor: colors.card,
    ...centered,
  },
  notice: {flexGrow: 1, gap: spacing.sm, padding: spacing.md, ...centered},
  compactNotice: {flex: 1},
  noticeActions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.sm,
  },
  ballTouchArea: {position: 'absolute', ...centered},
  ballFrame: {borderWidth: 2, borderColor: colors.text, borderStyle: 'dashed'},
  ballFrameFound: {
    borderColor: colors.success,
    borderStyle: 'solid',
    boxShadow: `0 0 10px ${colors.success}`,
  },
});
