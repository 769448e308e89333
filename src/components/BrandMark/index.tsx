import {Icon} from 'components/Icon';
import type {LucideIcon} from 'lucide-react-native';
import {View} from 'react-native';
import Svg, {Circle, G, Path} from 'react-native-svg';
import {colors} from 'theme';
import {styles} from './styles';

const ARC_PATH = 'M 128 22 A 63 63 0 1 0 117 143';
const glowStrokeWidths = [26, 20, 15, 10];

type Props = {width?: number; icon?: LucideIcon};

/** The swing arc and ball, with an optional icon at the arc's centre. */
export function BrandMark({width = 200, icon}: Props) {
  const height = width * 0.82;
  return (
    <View aria-hidden style={[styles.mark, {width, height}]}>
      <Svg
        width={width}
        height={height}
        viewBox="0 0 200 164"
        style={styles.drawing}>
        <Circle cx={100} cy={82} r={78} fill={colors.brand} opacity={0.11} />
        <G fill="none" stroke={colors.trace} strokeLinecap="round">
          {glowStrokeWidths.map(strokeWidth => (
            <Path
              key={strokeWidth}
              d={ARC_PATH}
              strokeWidth={strokeWidth}
              opacity={0.045}
            />
          ))}
          <Path d={ARC_PATH} strokeWidth={5.5} />
        </G>
        <Path
          d="M 148 129 L 194 102"
          stroke={colors.textMuted}
          strokeWidth={2.5}
          strokeLinecap="round"
          strokeDasharray="1 8"
        />
        <Circle cx={133} cy={137} r={9} fill={colors.text} />
      </Svg>
      {icon && <Icon icon={icon} size={width * 0.21} />}
    </View>
  );
}
