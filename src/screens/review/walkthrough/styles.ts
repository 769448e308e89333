import {StyleSheet} from 'react-native';
import {colors, minTouchSize, radius, spacing} from 'theme';

export const waveformHeight = 24;

export const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  body: {flex: 1, gap: 2},
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  time: {flexShrink: 0},
  waveform: {
    height: waveformHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  bar: {
    flex: 1,
    maxWidth: 3,
    marginRight: 1,
    borderRadius: radius.pill,
    backgroundColor: colors.outlineStrong,
  },
  playedBar: {backgroundColor: colors.brandText},
  slider: {
    position: 'absolute',
    top: (waveformHeight - minTouchSize) / 2,
    width: '100%',
    height: minTouchSize,
  },
});
