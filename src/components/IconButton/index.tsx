import {Icon} from 'components/Icon';
import {Touchable} from 'components/Touchable';
import type {LucideIcon} from 'lucide-react-native';
import type {Tone} from 'theme';
import {styles} from './styles';

type Props = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'card' | 'scrim' | 'brand';
  /** `small` keeps its 44 pt touch target through `hitSlop`. */
  size?: 'regular' | 'small';
  tone?: Tone;
  /** Set on toggles only. A selected button has the brand background. */
  isSelected?: boolean;
  isDisabled?: boolean;
  isFilled?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = 'regular',
  tone,
  isSelected,
  isDisabled,
  isFilled,
}: Props) {
  const isToggle = isSelected !== undefined;
  return (
    <Touchable
      role={isToggle ? 'switch' : 'button'}
      aria-checked={isSelected}
      aria-label={label}
      disabled={isDisabled}
      hitSlop={size === 'small' ? 7 : 0}
      onPress={() => onPress()}
      style={[
        styles.button,
        styles[size],
        styles[isSelected ? 'brand' : variant],
      ]}>
      <Icon
        icon={icon}
        size={size === 'small' ? 16 : 21}
        tone={tone}
        isFilled={isFilled}
      />
    </Touchable>
  );
}
