import {Button} from 'components/Button';
import {Card} from 'components/Card';
import type {StateAction} from 'components/EmptyState';
import {Icon} from 'components/Icon';
import {Text} from 'components/Text';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import type {Tone} from 'theme';
import {styles} from './styles';

export type Notice = {
  icon: LucideIcon;
  title: string;
  message: string;
  action?: StateAction;
};

/** A problem or a hint that leaves the rest of the screen usable. */
export function NoticeCard({
  icon,
  title,
  message,
  action,
  tone = 'warning',
}: Notice & {tone?: Tone}) {
  return (
    <Card>
      <View style={styles.row}>
        <Icon icon={icon} tone={tone} />
        <View aria-live="polite" style={styles.texts}>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" tone="muted">
            {message}
          </Text>
        </View>
        {action && (
          <Button
            variant="tinted"
            size="compact"
            label={action.label}
            onPress={action.onPress}
          />
        )}
      </View>
    </Card>
  );
}
