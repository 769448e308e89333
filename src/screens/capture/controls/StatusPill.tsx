import {Text} from 'components/Text';
import {View} from 'react-native';
import {toneColors, type Tone} from 'theme';
import {styles} from './styles';

type Props = {
  label: string;
  dotTone: Tone;
  role?: 'status' | 'timer';
  accessibilityLabel?: string;
};

export function StatusPill({
  label,
  dotTone,
  role = 'status',
  accessibilityLabel = label,
}: Props) {
  return (
    <View
      accessible
      role={role}
      aria-label={accessibilityLabel}
      aria-live={role === 'status' ? 'polite' : 'off'}
      style={styles.pill}>
      <View style={[styles.dot, {backgroundColor: toneColors[dotTone]}]} />
      <Text variant="control" style={styles.pillText}>
        {label}
      </Text>
    </View>
  );
}
