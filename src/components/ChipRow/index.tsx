import {Chip} from 'components/Chip';
import {ScrollView, View} from 'react-native';
import {styles} from './styles';

export type Option<Value> = {value: Value; label: string};

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** `scroll` runs edge to edge on one line; `wrap` suits forms. */
  layout?: 'scroll' | 'wrap';
};

export function ChipRow<Value>({
  label,
  options,
  value,
  onChange,
  layout = 'scroll',
}: Props<Value>) {
  const group = (
    <View role="radiogroup" aria-label={label} style={styles[layout]}>
      {options.map(option => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
  if (layout === 'wrap') {
    return group;
  }
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}>
      {group}
    </ScrollView>
  );
}
