import {useId} from 'react';
import {View} from 'react-native';
import Svg, {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {colors} from 'theme';
import {styles} from './styles';

const gradients = {
  brand: {
    end: {x2: 1, y2: 1},
    stops: [
      {stopColor: colors.brandGradientStart, stopOpacity: 1},
      {stopColor: colors.brandGradientEnd, stopOpacity: 1},
    ],
  },
  brandTint: {
    end: {x2: 1, y2: 1},
    stops: [
      {stopColor: colors.brand, stopOpacity: 0.24},
      {stopColor: colors.brand, stopOpacity: 0},
    ],
  },
  darkTop: {
    end: {x2: 0, y2: 1},
    stops: [
      {stopColor: colors.background, stopOpacity: 0.7},
      {stopColor: colors.background, stopOpacity: 0},
    ],
  },
  darkBottom: {
    end: {x2: 0, y2: 1},
    stops: [
      {stopColor: colors.background, stopOpacity: 0},
      {stopColor: colors.background, stopOpacity: 0.85},
    ],
  },
};

type Props = {variant: keyof typeof gradients; borderRadius?: number};

/** Fills its parent, behind the siblings that follow it. */
export function Gradient({variant, borderRadius = 0}: Props) {
  const gradientId = useId();
  const {end, stops} = gradients[variant];
  return (
    <View aria-hidden style={[styles.fill, {borderRadius}]}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} {...end}>
            {stops.map((stop, index) => (
              <Stop key={index} offset={index} {...stop} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
