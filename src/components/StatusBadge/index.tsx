import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {colors} from 'theme';
import {styles} from './styles';

const surfaceColors = {
  muted: colors.raised,
  brand: colors.brandSurface,
  success: colors.successSurface,
  warning: colors.warningSurface,
  info: colors.infoSurface,
};

export type StatusBadgeProps = {
  label: string;
  icon: LucideIcon;
  tone: keyof typeof surfaceColors;
};

export function StatusBadge({label, icon, tone}: StatusBadgeProps) {
  return (
    <View style={[styles.badge, {backgroundColor: surfaceColors[tone]}]}>
      <Icon icon={icon} size={13} tone={tone} />
      <Text variant="captionStrong" tone={tone} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}
