import {BrandMark} from 'components/BrandMark';
import {Button} from 'components/Button';
import {Text} from 'components/Text';
import type {LucideIcon} from 'lucide-react-native';
import {ScrollView, useWindowDimensions, View} from 'react-native';
import {styles} from './styles';

const COMPACT_WINDOW_HEIGHT = 700;

export type StateAction = {
  label: string;
  icon?: LucideIcon;
  onPress: () => void;
};

type Props = {
  title: string;
  message?: string;
  icon?: LucideIcon;
  action?: StateAction;
  secondaryAction?: StateAction;
  /** Set inside a list or a scroll view, which then does the scrolling. */
  isInline?: boolean;
};

export function EmptyState({
  title,
  message,
  icon,
  action,
  secondaryAction,
  isInline = false,
}: Props) {
  const isCompact = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT;
  const content = (
    <View style={styles.content}>
      <BrandMark icon={icon} width={isCompact || isInline ? 130 : 200} />
      <View style={styles.texts}>
        <Text role="heading" variant="heading" isCentered>
          {title}
        </Text>
        {message ? (
          <Text tone="muted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>
        {action && <Button {...action} />}
        {secondaryAction && <Button variant="text" {...secondaryAction} />}
      </View>
    </View>
  );
  if (isInline) {
    return content;
  }
  return (
    <ScrollView contentContainerStyle={styles.container}>{content}</ScrollView>
  );
}
