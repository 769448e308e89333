import {FormScrollView} from 'components/FormScrollView';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  StyleSheet,
  View,
} from 'react-native';
import Animated from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from 'theme';
import {styles} from './styles';
import {useSheetTransition} from './useSheetTransition';

export type SheetProps = {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called when the sheet has left the screen. iOS can present another modal only then. */
  onHidden?: () => void;
  /** `list` gives a fixed height and no padding to a virtualised list. */
  variant?: 'content' | 'rows' | 'list';
  children: ReactNode;
};

export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  variant = 'content',
  children,
}: SheetProps) {
  const insets = useSafeAreaInsets();
  const transition = useSheetTransition(isVisible, onHidden);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      visible={transition.isMounted}
      supportedOrientations={['portrait', 'landscape']}
      onShow={transition.markPresented}
      onDismiss={onHidden}
      onRequestClose={onClose}>
      <Animated.View style={[styles.backdrop, transition.backdropStyle]}>
        <Pressable
          role="button"
          aria-label={t('common.close')}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, {paddingTop: insets.top + spacing.xl}]}>
        <Animated.View
          style={[
            styles.sheet,
            variant === 'list' && styles.tallSheet,
            {paddingBottom: insets.bottom},
            transition.sheetStyle,
          ]}>
          <Text
            role="heading"
            variant="subheading"
            numberOfLines={2}
            style={styles.title}>
            {title}
          </Text>
          {variant === 'list' ? (
            <View style={styles.list}>{children}</View>
          ) : (
            <FormScrollView contentContainerStyle={styles[variant]}>
              {children}
            </FormScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}
