import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {View} from 'react-native';
import {styles} from './styles';

type Props = {
  title: string;
  detail?: string;
  isOn: boolean;
  isDisabled?: boolean;
  onChange: (isOn: boolean) => void;
};

export function SwitchRow({title, detail, isOn, isDisabled, onChange}: Props) {
  return (
    <Touchable
      role="switch"
      aria-label={title}
      aria-checked={isOn}
      accessibilityHint={detail}
      disabled={isDisabled}
      onPress={() => onChange(!isOn)}
      style={styles.row}>
      <View style={styles.texts}>
        <Text>{title}</Text>
        {detail ? (
          <Text variant="caption" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, isOn && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}
