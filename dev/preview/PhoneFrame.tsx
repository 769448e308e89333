import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import BatteryFull from 'lucide-react-native/icons/battery-full';
import Wifi from 'lucide-react-native/icons/wifi';
import {useMemo, type ReactNode} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const MIN_NOTCHED_PHONE_LENGTH = 800;

function getPhoneInsets(width: number, height: number): EdgeInsets {
  const hasNotch = Math.max(width, height) >= MIN_NOTCHED_PHONE_LENGTH;
  if (width > height) {
    const side = hasNotch ? 47 : 0;
    return {top: 0, bottom: hasNotch ? 21 : 0, left: side, right: side};
  }
  return {
    top: hasNotch ? 47 : 20,
    bottom: hasNotch ? 34 : 0,
    left: 0,
    right: 0,
  };
}

/** Supplies the safe area and the status bar of a phone with the window's size. */
export function PhoneFrame({children}: {children: ReactNode}) {
  const {width, height} = useWindowDimensions();
  const frame = useMemo(() => ({x: 0, y: 0, width, height}), [width, height]);
  const insets = useMemo(() => getPhoneInsets(width, height), [width, height]);
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        {children}
        <View aria-hidden style={[styles.statusBar, {height: insets.top}]}>
          <Text variant="bodyStrong" style={styles.clock}>
            9:41
          </Text>
          <Icon icon={Wifi} size={16} />
          <Icon icon={BatteryFull} size={20} />
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({
  statusBar: {
    position: 'absolute',
    width: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 32,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
  clock: {flex: 1},
});
