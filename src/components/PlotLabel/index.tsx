import {Text as SvgText} from 'react-native-svg';
import {colors, fonts, typography} from 'theme';

type Props = {
  x: number;
  y: number;
  anchor?: 'start' | 'middle' | 'end';
  text: string;
};

/** An axis label inside an Svg. `y` is its baseline. */
export function PlotLabel({x, y, anchor = 'middle', text}: Props) {
  return (
    <SvgText
      x={x}
      y={y}
      textAnchor={anchor}
      fill={colors.textMuted}
      fontFamily={fonts.semiBold}
      fontSize={typography.caption.fontSize}>
      {text}
    </SvgText>
  );
}
