import type {Option} from 'components/ChipRow';
import {Text} from 'components/Text';
import {Touchable} from 'components/Touchable';
import {View} from 'react-native';
import {styles} from './styles';

type Props<Value> = {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  variant?: 'card' | 'scrim';
  isDisabled?: boolean;
};

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  variant = 'card',
  isDisabled,
}: Props<Value>) {
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, styles[variant]]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            aria-selected={isSelected}
            disabled={isDisabled}
            hitSlop={{top: 4, bottom: 4}}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}>
            <Text
              variant="control"
              tone={isSelected || variant === 'scrim' ? 'default' : 'muted'}
              numberOfLines={1}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
