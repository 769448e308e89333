import {useNavigation} from '@react-navigation/native';
import {Icon} from 'components/Icon';
import {IconButton} from 'components/IconButton';
import {Text} from 'components/Text';
import {t} from 'i18n';
import type {LucideIcon} from 'lucide-react-native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import type {Tone} from 'theme';
import {styles} from './styles';

type Props = {
  title: string;
  subtitle?: string;
  subtitleIcon?: LucideIcon;
  subtitleIconTone?: Tone;
  actions?: ReactNode;
  onBack?: () => void;
};

export function ScreenHeader({
  title,
  subtitle,
  subtitleIcon,
  subtitleIconTone = 'success',
  actions,
  onBack,
}: Props) {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton
        icon={ChevronLeft}
        label={t('common.back')}
        onPress={onBack ?? navigation.goBack}
      />
      <View style={styles.titles}>
        {title ? (
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {title}
          </Text>
        ) : null}
        {subtitle ? (
          <View style={styles.subtitle}>
            {subtitleIcon && (
              <Icon icon={subtitleIcon} size={13} tone={subtitleIconTone} />
            )}
            <Text variant="caption" tone="muted" numberOfLines={1}>
              {subtitle}
            </Text>
          </View>
        ) : null}
      </View>
      {actions}
    </View>
  );
}
