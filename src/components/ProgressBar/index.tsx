import {View} from 'react-native';
import {Bar} from 'react-native-progress';
import {colors, toneColors, type Tone} from 'theme';

type Props = {
  label: string;
  /** From 0 to 1. Without it the bar is indeterminate. */
  fraction?: number;
  tone?: Tone;
};

export function ProgressBar({label, fraction, tone = 'info'}: Props) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={fraction && Math.round(fraction * 100)}>
      <Bar
        width={null}
        height={4}
        borderWidth={0}
        progress={fraction ?? 0}
        indeterminate={fraction === undefined}
        color={toneColors[tone]}
        unfilledColor={colors.track}
      />
    </View>
  );
}
