import {Gradient} from 'components/Gradient';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import type {LucideIcon} from 'lucide-react-native';
import {ActivityIndicator} from 'react-native';
import {radius, toneColors, type Tone} from 'theme';
import {styles} from './styles';

const variantTones = {
  primary: 'default',
  secondary: 'default',
  tinted: 'brand',
  text: 'brand',
} satisfies Record<string, Tone>;

type Props = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof variantTones;
  size?: 'regular' | 'compact';
  icon?: LucideIcon;
  isDisabled?: boolean;
  isLoading?: boolean;
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
}: Props) {
  const tone = variantTones[variant];
  const isCompact = size === 'compact';
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      hitSlop={isCompact ? 4 : 0}
      onPress={() => onPress()}
      style={[styles.button, styles[size], styles[variant]]}>
      {variant === 'primary' && (
        <Gradient variant="brand" borderRadius={radius.pill} />
      )}
      {isLoading && (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={toneColors[tone]}
        />
      )}
      {icon && !isLoading && (
        <Icon icon={icon} tone={tone} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'control' : 'bodyStrong'}
        tone={tone}
        isCentered>
        {label}
      </Text>
    </Touchable>
  );
}
