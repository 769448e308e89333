import {StyleSheet} from 'react-native';
import {colors, maxContentWidth, radius} from 'theme';

export const styles = StyleSheet.create({
  bar: {
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.panel,
  },
  tabs: {
    width: '100%',
    maxWidth: maxContentWidth,
    alignSelf: 'center',
    flexDirection: 'row',
  },
  tab: {
    flex: 1,
    height: 52,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 2,
    paddingBottom: 2,
  },
  captureButton: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    boxShadow: `0 4px 18px ${colors.brandGlow}`,
  },
  badge: {
    position: 'absolute',
    top: -5,
    right: -11,
    width: 19,
    height: 19,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.brand,
  },
});
