import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import {AccessibilityInfo, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Toast, {type ToastConfigParams} from 'react-native-toast-message';
import {styles} from './styles';

const appearances = {
  success: {icon: CircleCheck, tone: 'success', durationMs: 2500},
  info: {icon: Info, tone: 'info', durationMs: 4000},
  error: {icon: CircleAlert, tone: 'brand', durationMs: 6000},
} as const;

type ToastKind = keyof typeof appearances;

/** The offset clears the header, so that its buttons stay reachable. */
const HEADER_CLEARANCE = 60;

export function showToast(kind: ToastKind, message: string): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: kind,
    text1: message,
    visibilityTime: appearances[kind].durationMs,
  });
}

function renderToast({type, text1, isVisible}: ToastConfigParams<unknown>) {
  const {icon, tone} = appearances[type as ToastKind];
  return isVisible ? (
    <View testID="toast" style={styles.toast}>
      <Icon icon={icon} tone={tone} />
      <Text variant="control">{text1}</Text>
    </View>
  ) : null;
}

const toastConfig = {
  success: renderToast,
  info: renderToast,
  error: renderToast,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.host}>
      <Toast config={toastConfig} topOffset={insets.top + HEADER_CLEARANCE} />
    </View>
  );
}
