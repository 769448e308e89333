import {FormScrollView} from 'components/FormScrollView';
import type {ReactNode} from 'react';
import {KeyboardAvoidingView, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {styles} from './styles';

type Props = {
  children: ReactNode;
  header?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** `tab` leaves the bottom inset to the tab bar; `fullScreen` has no width limit. */
  variant?: 'stack' | 'tab' | 'fullScreen';
  /** Scrolls the children, with the screen margin around and a gap between them. */
  isScrollable?: boolean;
};

export function Screen({
  children,
  header,
  footer,
  variant = 'stack',
  isScrollable = false,
}: Props) {
  const insets = useSafeAreaInsets();
  const insetStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: variant === 'tab' ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          styles.fill,
          variant !== 'fullScreen' && styles.column,
          insetStyle,
        ]}>
        {header}
        {isScrollable ? (
          <FormScrollView contentContainerStyle={styles.scrollContent}>
            {children}
          </FormScrollView>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </KeyboardAvoidingView>
  );
}
