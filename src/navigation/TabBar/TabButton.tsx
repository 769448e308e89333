import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {styles} from './styles';

const MAX_BADGE_COUNT = 99;

type Props = {
  icon: LucideIcon;
  label: string;
  isSelected: boolean;
  badgeCount?: number;
  onPress: () => void;
};

export function TabButton({
  icon,
  label,
  isSelected,
  badgeCount = 0,
  onPress,
}: Props) {
  const tone = isSelected ? 'brand' : 'muted';
  const hasBadge = badgeCount > 0;
  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        hasBadge
          ? t('common.tabs.withBadge', {label, count: badgeCount})
          : label
      }
      onPress={onPress}
      style={styles.tab}>
      <View>
        <Icon icon={icon} size={24} tone={tone} />
        {hasBadge && (
          <View style={styles.badge}>
            <Text variant="tab" allowFontScaling={false} numberOfLines={1}>
              {Math.min(badgeCount, MAX_BADGE_COUNT)}
            </Text>
          </View>
        )}
      </View>
      <Text
        variant="tab"
        tone={tone}
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
    </Touchable>
  );
}
