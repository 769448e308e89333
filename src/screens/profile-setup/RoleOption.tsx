import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {t} from 'i18n';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import LandPlot from 'lucide-react-native/icons/land-plot';
import {View} from 'react-native';
import {styles} from './styles';

const roleIcons = {learner: LandPlot, coach: GraduationCap};

type Props = {
  role: keyof typeof roleIcons;
  isSelected: boolean;
  onPress: () => void;
};

export function RoleOption({role, isSelected, onPress}: Props) {
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.role, isSelected && styles.selectedRole]}>
      <Icon
        icon={roleIcons[role]}
        size={26}
        tone={isSelected ? 'brand' : 'muted'}
      />
      <View style={styles.roleTexts}>
        <Text variant="subheading">{t(`account.${role}`)}</Text>
        <Text variant="caption" tone="muted">
          {t(`account.${role}Detail`)}
        </Text>
      </View>
      {isSelected && <Icon icon={CircleCheck} tone="brand" />}
    </Touchable>
  );
}
