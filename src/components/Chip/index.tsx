import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {LucideIcon} from 'lucide-react-native';
import {colors, type Tone} from 'theme';
import {styles} from './styles';

type Appearance = {backgroundColor: string; tone: Tone};

const appearances = {
  card: {
    idle: {backgroundColor: colors.card, tone: 'muted'},
    selected: {backgroundColor: colors.brand, tone: 'default'},
  },
  tinted: {
    idle: {backgroundColor: colors.card, tone: 'muted'},
    selected: {backgroundColor: colors.brandSurface, tone: 'brand'},
  },
  scrim: {
    idle: {backgroundColor: colors.scrim, tone: 'default'},
    selected: {backgroundColor: colors.brand, tone: 'default'},
  },
  contrast: {
    idle: {backgroundColor: colors.scrim, tone: 'default'},
    selected: {backgroundColor: colors.text, tone: 'inverse'},
  },
  menu: {
    idle: {backgroundColor: colors.card, tone: 'default'},
    selected: {backgroundColor: colors.brand, tone: 'default'},
  },
} satisfies Record<string, {idle: Appearance; selected: Appearance}>;

type Props = {
  label: string;
  onPress: () => void;
  onLongPress?: () => void;
  variant?: keyof typeof appearances;
  role?: 'button' | 'radio' | 'switch';
  accessibilityLabel?: string;
  icon?: LucideIcon;
  iconTone?: Tone;
  trailingIcon?: LucideIcon;
  isSelected?: boolean;
  isDisabled?: boolean;
  /** Shares the row's width equally with its siblings. */
  isStretched?: boolean;
};

export function Chip({
  label,
  onPress,
  onLongPress,
  variant = 'card',
  role = 'button',
  accessibilityLabel = label,
  icon,
  iconTone,
  trailingIcon,
  isSelected = false,
  isDisabled,
  isStretched,
}: Props) {
  const {backgroundColor, tone} =
    appearances[variant][isSelected ? 'selected' : 'idle'];
  return (
    <Touchable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      disabled={isDisabled}
      hitSlop={{top: 5, bottom: 5}}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={[styles.chip, isStretched && styles.stretched, {backgroundColor}]}>
      {icon && <Icon icon={icon} size={16} tone={iconTone ?? tone} />}
      <Text variant="control" tone={tone} numberOfLines={1}>
        {label}
      </Text>
      {trailingIcon && <Icon icon={trailingIcon} size={16} tone={tone} />}
    </Touchable>
  );
}
