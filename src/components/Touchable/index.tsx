import {
  Pressable,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {styles} from './styles';

type Props = Omit<PressableProps, 'style'> & {style?: StyleProp<ViewStyle>};

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({style, disabled, role = 'button', ...props}: Props) {
  return (
    <Pressable
      role={role}
      disabled={disabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}
