import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import {colors, toneColors, type Tone} from 'theme';

type Props = {icon: LucideIcon; size?: number; tone?: Tone; isFilled?: boolean};

/** A decorative icon. The control that contains it carries the label. */
export function Icon({
  icon: Glyph,
  size = 20,
  tone = 'default',
  isFilled = false,
}: Props) {
  const color = toneColors[tone];
  return (
    <View aria-hidden>
      <Glyph
        size={size}
        color={color}
        fill={isFilled ? color : colors.transparent}
      />
    </View>
  );
}
