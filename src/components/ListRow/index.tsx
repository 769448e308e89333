import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import type {LucideIcon} from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type {ReactNode} from 'react';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {
  title: string;
  detail?: string;
  value?: string;
  icon?: LucideIcon;
  leading?: ReactNode;
  /** Controls beside the row, outside its pressable area. */
  trailing?: ReactNode;
  hasChevron?: boolean;
  isSelected?: boolean;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  detail,
  value,
  icon,
  leading,
  trailing,
  hasChevron,
  isSelected,
  isDestructive,
  isDisabled,
  onPress,
}: Props) {
  const tone = isDestructive ? 'brand' : 'default';
  const content = (
    <>
      {leading}
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text tone={tone} numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {value ? (
        <Text variant="detail" tone="muted" numberOfLines={1}>
          {value}
        </Text>
      ) : null}
      {isSelected && <Icon icon={Check} tone="brand" />}
      {hasChevron && <Icon icon={ChevronRight} size={18} tone="muted" />}
    </>
  );
  return (
    <View style={styles.row}>
      {onPress ? (
        <Touchable
          role={isSelected === undefined ? 'button' : 'radio'}
          aria-checked={isSelected}
          disabled={isDisabled}
          onPress={() => onPress()}
          style={styles.content}>
          {content}
        </Touchable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
