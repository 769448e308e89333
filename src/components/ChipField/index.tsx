import {ChipRow, type Option} from 'components/ChipRow';
import {Text} from 'components/Text';
import {View} from 'react-native';
import {styles} from './styles';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
};

/** A labelled single choice in a form. */
export function ChipField<Value>(props: Props<Value>) {
  return (
    <View style={styles.field}>
      <Text variant="label" tone="muted">
        {props.label}
      </Text>
      <ChipRow layout="wrap" {...props} />
    </View>
  );
}
